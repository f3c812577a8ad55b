import { dateAt } from '@campus/core/campus-time';
import type { Game } from '@campus/core/features/athletics/contract';
import {
  listSports,
  selectPlayedGames,
  selectUpcomingGames,
} from '@campus/core/features/athletics/game-lists';
import { type Headline, listNews } from '@campus/core/features/news/contract';
import Medal from 'lucide-react-native/icons/medal';
import Trophy from 'lucide-react-native/icons/trophy';
import { type ReactNode, useState } from 'react';
import { type Query, useCampus, useNow, usePublic, useZoneNote } from '../../data';
import { useForPersona, useSession } from '../../session';
import { LastUpdated, Loaded, type Screens, useGo, useSetParams } from '../../shell';
import { Chips, EmptyState, IconButton, ListScreen, Segments } from '../../ui';
import { HeadlineRow } from '../news/headline-row';
import { GameRow } from './game-row';
import { useGames } from './queries';

const tabs = [
  { value: 'upcoming', label: 'Upcoming', emptyMessage: 'No upcoming games' },
  { value: 'results', label: 'Results', emptyMessage: 'No results yet' },
  { value: 'updates', label: 'Updates', emptyMessage: 'No updates yet' },
] as const;

const ALL_SPORTS = '';

interface SportChipsProps {
  sports: string[];
  value: string;
  onChange: (sport: string) => void;
}

function SportChips({ sports, value, onChange }: SportChipsProps): ReactNode {
  const options = [
    { value: ALL_SPORTS, label: 'All sports' },
    ...sports.map((sport) => ({ value: sport, label: sport })),
  ];
  return <Chips label="Sport" options={options} value={value} onChange={onChange} />;
}

export function AthleticsScreen(params: Screens['Athletics']): ReactNode {
  const { zone, format } = useCampus();
  const now = useNow();
  const go = useGo();
  const setParams = useSetParams<'Athletics'>();
  const isStudent = useSession().can('student');
  const [selectedSport, setSelectedSport] = useState(ALL_SPORTS);
  const tab = tabs.find(({ value }) => value === params.tab) ?? tabs[0];
  const showsUpdates = tab.value === 'updates';

  const { query: gamesQuery, games } = useGames();
  const newsQuery = usePublic(listNews, { tag: 'athletics' });
  const articles = useForPersona(newsQuery.data?.items);
  const query: Query<unknown> = showsUpdates ? newsQuery : gamesQuery;

  const tabGames = (tab.value === 'results' ? selectPlayedGames : selectUpcomingGames)(games, zone, now);
  const sports = listSports(tabGames);
  const sport = sports.includes(selectedSport) ? selectedSport : ALL_SPORTS;
  const items = showsUpdates
    ? articles
    : tabGames.filter((game) => sport === ALL_SPORTS || game.sport === sport);

  return (
    <ListScreen<Game | Headline>
      refreshable
      subtitle={useZoneNote()}
      actions={isStudent && <IconButton label="Points" icon={Medal} onPress={() => go('Points')} />}
      header={
        <>
          <Segments
            label="Athletics"
            options={tabs}
            value={tab.value}
            onChange={(value) => setParams({ tab: value })}
          />
          {!showsUpdates && sports.length > 1 && (
            <SportChips sports={sports} value={sport} onChange={setSelectedSport} />
          )}
          {items.length > 0 && <LastUpdated query={query} />}
        </>
      }
      items={items}
      keyOf={({ id }) => id}
      headingOf={(item) =>
        'startsAt' in item ? format.date(dateAt(zone, Date.parse(item.startsAt)), 'monthYear') : undefined
      }
      renderItem={(item) =>
        'startsAt' in item ? <GameRow game={item} showDay /> : <HeadlineRow headline={item} />
      }
      empty={<Loaded query={query}>{() => <EmptyState icon={Trophy} message={tab.emptyMessage} />}</Loaded>}
    />
  );
}
