import { memo, type ReactNode, useLayoutEffect, useState } from 'react';
import { useDevice } from '../../data';
import { useLazy, useOpenPath } from '../../shell';
import type { SearchHit, SearchProvider, UseSearch } from '../../shell/feature';
import { Button, Card, Divider, Row } from '../../ui';

export const MIN_QUERY_LENGTH = 2;
const COLLAPSED_HIT_COUNT = 3;
const MAX_HITS = 20;

/** The count is undefined while a provider is still looking. */
export type OnCount = (title: string, count: number | undefined) => void;

interface ResultsProps {
  provider: SearchProvider;
  query: string;
  onCount: OnCount;
}

const HitRow = memo(function HitRow(hit: SearchHit): ReactNode {
  const openPath = useOpenPath();
  const { links } = useDevice();
  return (
    <Row
      title={hit.title}
      detail={hit.detail}
      lines={2}
      external={'url' in hit}
      onPress={() => ('url' in hit ? links.openPage(hit.url) : openPath(hit.path))}
    />
  );
});

function Hits({
  provider: { title, icon },
  query,
  onCount,
  useSearch,
}: ResultsProps & { useSearch: UseSearch }): ReactNode {
  const hits = useSearch(query)?.slice(0, MAX_HITS);
  const [expandedFor, setExpandedFor] = useState<string>();
  const count = hits?.length;
  useLayoutEffect(() => onCount(title, count), [onCount, title, count]);
  if (!hits?.length) return null;

  const shown = expandedFor === query ? hits : hits.slice(0, COLLAPSED_HIT_COUNT);
  const more = `Show ${hits.length - shown.length} more`;
  return (
    <Card title={title} icon={icon}>
      {shown.map((hit) => (
        <HitRow key={hit.id} {...hit} />
      ))}
      {shown.length < hits.length && (
        <>
          <Divider />
          <Button
            kind="plain"
            small
            label={more}
            spokenLabel={`${more} in ${title}`}
            onPress={() => setExpandedFor(query)}
          />
        </>
      )}
    </Card>
  );
}

const findNothing: UseSearch = () => [];

export const ProviderResults = memo(function ProviderResults(props: ResultsProps): ReactNode {
  const { data, error } = useLazy(`search ${props.provider.title}`, props.provider);
  if (props.query.length < MIN_QUERY_LENGTH) return null;
  if (data) return <Hits {...props} useSearch={data.loaded} />;
  return error && <Hits key="failed" {...props} useSearch={findNothing} />;
});
