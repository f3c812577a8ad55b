import { dateAt } from '@campus/core/campus-time';
import Clock from 'lucide-react-native/icons/clock';
import Search from 'lucide-react-native/icons/search';
import Siren from 'lucide-react-native/icons/siren';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { useCampus, useNow, useZoneNote } from '../../data';
import { useIsFirstLaunch, usePersona } from '../../session';
import { useGo } from '../../shell';
import { Banner, Button, EmptyState, IconButton, Screen, useIsWide } from '../../ui';
import { WelcomeScreen } from '../welcome/welcome-screen';
import { CampusSkyline } from './campus-skyline';
import { CardColumns } from './card-columns';
import { useHomeCards } from './use-home-cards';

function HomeActions(): ReactNode {
  const { emergencyNumbers } = useCampus().campus;
  const go = useGo();
  return (
    <>
      <IconButton label="Search" icon={Search} onPress={() => go('Search')} />
      {emergencyNumbers.length > 0 && (
        <IconButton label="Emergency numbers" icon={Siren} tone="danger" onPress={() => go('Emergency')} />
      )}
    </>
  );
}

function Dashboard(): ReactNode {
  const { campus, zone, format } = useCampus();
  const zoneNote = useZoneNote();
  const shownCards = useHomeCards().cards.flatMap(({ card, shown }) => (shown ? card : []));
  const wide = useIsWide();
  const go = useGo();
  return (
    <Screen
      barTitle={usePersona() === 'alumni' ? `${campus.shortName} Alumni` : campus.shortName}
      title="Today"
      subtitle={format.date(dateAt(zone, useNow()), 'long')}
      illustration={<CampusSkyline />}
      actions={<HomeActions />}
      wide={wide}
      refreshable
    >
      {zoneNote && <Banner tone="muted" icon={Clock} message={zoneNote} />}
      <CardColumns cards={shownCards} columnCount={wide ? 2 : 1} />
      {shownCards.length === 0 && <EmptyState icon={SlidersHorizontal} message="You've hidden every card" />}
      <Button kind="plain" label="Edit Home" icon={SlidersHorizontal} onPress={() => go('EditHome')} />
    </Screen>
  );
}

export function HomeScreen(): ReactNode {
  return useIsFirstLaunch() ? <WelcomeScreen /> : <Dashboard />;
}
