import { dateAt } from '@campus/core/campus-time';
import Search from 'lucide-react-native/icons/search';
import Siren from 'lucide-react-native/icons/siren';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { useCampus, useNow, useZoneNote } from '../../data';
import { useIsFirstLaunch, usePersona } from '../../session';
import { CrashBoundary, useGo } from '../../shell';
import { Button, Card, IconButton, Screen, Text } from '../../ui';
import { WelcomeScreen } from '../welcome/welcome-screen';
import { useHomeCards } from './use-home-cards';

function Today(): ReactNode {
  const { campus, zone, format } = useCampus();
  const zoneNote = useZoneNote();
  const { cards } = useHomeCards();
  const go = useGo();
  return (
    <Screen
      barTitle={campus.shortName}
      title={usePersona() === 'alumni' ? 'Welcome back' : 'Today'}
      subtitle={format.date(dateAt(zone, useNow()), 'long')}
      refreshable
      actions={
        <>
          <IconButton label="Search" icon={Search} onPress={() => go('Search')} />
          {campus.emergencyNumbers.length > 0 && (
            <IconButton
              label="Emergency numbers"
              icon={Siren}
              tone="danger"
              onPress={() => go('Emergency')}
            />
          )}
        </>
      }
    >
      {zoneNote && (
        <Text kind="detail" tone="muted">
          {zoneNote}
        </Text>
      )}
      {cards
        .filter(({ shown }) => shown)
        .map(({ card }) => (
          <CrashBoundary key={card.id} name={`${card.id}-card`} Frame={Card}>
            <card.Card />
          </CrashBoundary>
        ))}
      <Button kind="plain" label="Edit Home" icon={SlidersHorizontal} onPress={() => go('EditHome')} />
    </Screen>
  );
}

export function HomeScreen(): ReactNode {
  return useIsFirstLaunch() ? <WelcomeScreen /> : <Today />;
}
