import { selectHomeItems } from '@campus/core/audience';
import { listHeadlines } from '@campus/core/features/news/contract';
import Newspaper from 'lucide-react-native/icons/newspaper';
import type { ReactNode } from 'react';
import { usePublic } from '../../data';
import { usePersona } from '../../session';
import { Loaded, useGo } from '../../shell';
import { Card, EmptyState } from '../../ui';
import { HeadlineRow } from './headline-row';

const MAX_ROWS = 3;

export function NewsCard(): ReactNode {
  const query = usePublic(listHeadlines, {});
  const headlines = selectHomeItems(query.data?.items ?? [], usePersona(), MAX_ROWS);
  const go = useGo();
  return (
    <Card title="News" icon={Newspaper} onPress={() => go('News')}>
      <Loaded query={query}>
        {() =>
          headlines.length === 0 ? (
            <EmptyState icon={Newspaper} message="No news yet" />
          ) : (
            headlines.map((headline) => <HeadlineRow key={headline.id} headline={headline} />)
          )
        }
      </Loaded>
    </Card>
  );
}
