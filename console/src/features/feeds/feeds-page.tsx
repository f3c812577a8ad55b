import { grantsAllow } from '@campus/core/access';
import { listFeeds } from '@campus/core/features/feeds/contract';
import { feedKinds } from '@campus/core/features/feeds/kinds';
import AddIcon from '@mui/icons-material/Add';
import FeedIcon from '@mui/icons-material/RssFeed';
import { Button } from '@mui/material';
import { type ReactNode, useState } from 'react';
import { useApiQuery } from '../../data/use-api';
import { useEditor } from '../../session/use-editor';
import { EmptyState } from '../../ui/empty-state';
import { PageFrame } from '../../ui/page-frame';
import { Panel } from '../../ui/panel';
import { QueryView } from '../../ui/query-view';
import { AddFeedPanel } from './add-feed-panel';
import { FeedPanel } from './feed-panel';

const POLL_INTERVAL_MS = 30_000;

export function FeedsPage(): ReactNode {
  const editor = useEditor();
  const kinds = feedKinds.filter((kind) => grantsAllow(editor, `editor:${kind}`));
  const query = useApiQuery(listFeeds, {}, { refetchInterval: POLL_INTERVAL_MS });
  const [isAdding, setAdding] = useState(false);
  return (
    <PageFrame
      title="Feeds"
      description="Paste an address once, and the app follows it. Your own edits to an article or an event are kept."
      actions={
        kinds.length > 0 && (
          <Button variant="contained" startIcon={<AddIcon />} onClick={() => setAdding(true)}>
            New feed
          </Button>
        )
      }
    >
      {isAdding && <AddFeedPanel kinds={kinds} onClose={() => setAdding(false)} />}
      <QueryView query={query}>
        {({ items }) => items.map((feed) => <FeedPanel key={feed.id} feed={feed} />)}
      </QueryView>
      {query.data?.items.length === 0 && !isAdding && (
        <Panel>
          <EmptyState icon={FeedIcon} title={kinds.length > 0 ? 'No feeds yet' : 'Your areas have no feeds'}>
            Feeds bring in news, events, games and the shuttle timetable. Look on your site for a link called
            RSS, iCal or Subscribe.
          </EmptyState>
        </Panel>
      )}
    </PageFrame>
  );
}
