import { getConfig } from '@campus/core/features/config/contract';
import { formatMatchCount } from '@campus/core/plural';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactNode, useCallback, useDeferredValue, useState } from 'react';
import { useOnline, usePublic, useVerdict, useZoneNote } from '../../data';
import { useFeatures } from '../../shell';
import { Banner, EmptyState, Screen, SearchField, Skeleton, Status } from '../../ui';
import { MIN_QUERY_LENGTH, type OnCount, ProviderResults } from './provider-results';

/** Undefined while there is no hit yet and a provider is still loading. */
function sumHitCounts(counts: (number | undefined)[]): number | undefined {
  const total = counts.reduce((sum: number, count = 0) => sum + count, 0);
  return total === 0 && counts.includes(undefined) ? undefined : total;
}

function describeHitCount(hitCount: number | undefined): string {
  return hitCount === undefined ? 'Searching…' : formatMatchCount(hitCount, 'result');
}

export function SearchScreen(): ReactNode {
  const verdict = useVerdict();
  const providers = useFeatures()
    .flatMap(({ search = [] }) => search)
    .filter((provider) => verdict(provider) === 'open');
  const [input, setInput] = useState('');
  const query = useDeferredValue(input.trim());
  const [counts, setCounts] = useState<Record<string, number | undefined>>({});
  const onCount: OnCount = useCallback(
    (title, count) => setCounts((previous) => ({ ...previous, [title]: count })),
    [],
  );
  const online = useOnline();
  const serverUnreachable = !!usePublic(getConfig, {}).error;
  const hasQuery = query.length >= MIN_QUERY_LENGTH;
  const hitCount = sumHitCounts(providers.map(({ title }) => counts[title]));

  return (
    <Screen subtitle={useZoneNote()}>
      <SearchField label="Search campus" value={input} onChange={setInput} autoFocus />
      {(!online || serverUnreachable) && (
        <Banner tone="muted" icon={WifiOff} message="You're offline, so people are left out." />
      )}
      {/* Always mounted: screen readers announce only changes to an existing live region. */}
      <Status message={hasQuery ? describeHitCount(hitCount) : ''} />
      {!hasQuery && (
        <EmptyState
          icon={Search}
          message="Find anything on campus"
          detail="Buildings, people, events, news, resources and shuttle stops."
        />
      )}
      {hasQuery && hitCount === undefined && <Skeleton rows={2} />}
      {hasQuery && hitCount === 0 && (
        <EmptyState
          icon={SearchX}
          message="Nothing matches that"
          detail="Check the spelling, or try fewer words."
        />
      )}
      {providers.map((provider) => (
        <ProviderResults key={provider.title} provider={provider} query={query} onCount={onCount} />
      ))}
    </Screen>
  );
}
