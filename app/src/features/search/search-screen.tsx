import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactNode, useCallback, useDeferredValue, useState } from 'react';
import { useOnline, useVerdict } from '../../data';
import { useFeatures } from '../../shell';
import { Banner, EmptyState, Screen, SearchField, Skeleton, Status } from '../../ui';
import { type OnCount, ProviderResults, SHORTEST_QUERY } from './provider-results';

function Summary({ counts }: { counts: (number | undefined)[] }): ReactNode {
  const total = counts.reduce((sum: number, count = 0) => sum + count, 0);
  const searching = total === 0 && counts.includes(undefined);
  return (
    <>
      <Status message={searching ? 'Searching…' : `${total || 'No'} ${total === 1 ? 'result' : 'results'}`} />
      {searching ? (
        <Skeleton rows={2} />
      ) : (
        total === 0 && (
          <EmptyState
            icon={SearchX}
            message="Nothing matches that"
            detail="Check the spelling, or try fewer words."
          />
        )
      )}
    </>
  );
}

export function SearchScreen(): ReactNode {
  const verdict = useVerdict();
  const providers = useFeatures()
    .flatMap(({ search = [] }) => search)
    .filter((provider) => verdict(provider) === 'open');
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());
  const [counts, setCounts] = useState<Record<string, number | undefined>>({});
  const onCount: OnCount = useCallback(
    (title, count) => setCounts((known) => ({ ...known, [title]: count })),
    [],
  );

  return (
    <Screen>
      <SearchField label="Search campus" value={typed} onChange={setTyped} autoFocus />
      {!useOnline() && (
        <Banner tone="muted" icon={WifiOff} message="You're offline, so people are left out." />
      )}
      {query.length < SHORTEST_QUERY ? (
        <EmptyState
          icon={Search}
          message="Find anything on campus"
          detail="Buildings, people, events, news, resources and shuttle stops."
        />
      ) : (
        <Summary counts={providers.map(({ title }) => counts[title])} />
      )}
      {providers.map((provider) => (
        <ProviderResults key={provider.title} provider={provider} query={query} onCount={onCount} />
      ))}
    </Screen>
  );
}
