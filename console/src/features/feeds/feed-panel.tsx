import { type Feed, syncFeedNow, updateFeed } from '@campus/core/features/feeds/contract';
import type { FeedStatus } from '@campus/core/features/feeds/rules';
import SyncIcon from '@mui/icons-material/Sync';
import { Alert, Box, Button, Stack, Typography } from '@mui/material';
import { type ReactNode, useState } from 'react';
import { useApiMutation } from '../../data/use-api';
import { useCampus } from '../../data/use-campus';
import { ProblemTable } from '../../imports/problem-table';
import { Panel } from '../../ui/panel';
import { StatusChip, type Tone } from '../../ui/status-chip';
import { EditFeedDialog, RemoveFeedDialog } from './feed-dialogs';
import { kindLabels } from './kind-labels';

const statusChips: Record<FeedStatus, { label: string; tone: Tone }> = {
  healthy: { label: 'Up to date', tone: 'success' },
  failing: { label: 'Failing', tone: 'error' },
  stale: { label: 'Nothing new', tone: 'warning' },
  paused: { label: 'Paused', tone: 'neutral' },
};

function FeedTimes({ feed }: { feed: Feed }): ReactNode {
  const { when } = useCampus();
  const times = {
    'Last synced': feed.succeededAt ? when(feed.succeededAt) : 'Never',
    'Last new content': when(feed.changedAt),
    'Next sync': feed.status === 'paused' ? 'When resumed' : when(feed.nextSyncAt),
    [`Saved by ${feed.updatedBy}`]: when(feed.updatedAt),
  };
  return (
    <Box component="dl" sx={{ display: 'flex', flexWrap: 'wrap', columnGap: 5, rowGap: 1 }}>
      {Object.entries(times).map(([label, time]) => (
        <div key={label}>
          <Typography component="dt" variant="body2" sx={{ color: 'text.secondary' }}>
            {label}
          </Typography>
          <Typography component="dd" variant="body2" sx={{ fontWeight: 600 }}>
            {time}
          </Typography>
        </div>
      ))}
    </Box>
  );
}

function describeSync({ error, report }: Feed): string {
  if (error !== null || !report?.changes) return "The feed couldn't be synced.";
  const { added, changed, removed } = report.changes;
  return `Synced: ${added.count} added, ${changed.count} changed, ${removed.count} removed.`;
}

export function FeedPanel({ feed }: { feed: Feed }): ReactNode {
  const { id, name, kind, url, status, error, report } = feed;
  const isPaused = status === 'paused';
  const sync = useApiMutation(syncFeedNow, { done: describeSync });
  const update = useApiMutation(updateFeed);
  const [dialog, setDialog] = useState<'edit' | 'remove'>();
  return (
    <Panel title={name} actions={<StatusChip {...statusChips[status]} />}>
      <Stack spacing={2}>
        <Typography variant="body2" sx={{ color: 'text.secondary', overflowWrap: 'anywhere' }}>
          {kindLabels[kind]} · {url}
        </Typography>
        {error && <Alert severity="error">{error} The app still shows the last good content.</Alert>}
        <FeedTimes feed={feed} />
        {report && report.problemCount > 0 && <ProblemTable {...report} />}
        <Box sx={{ display: 'flex', flexWrap: 'wrap', gap: 1 }}>
          {error && report?.refusal && report.largeRemoval && (
            <Button
              variant="contained"
              color="error"
              disabled={sync.isPending}
              onClick={() => sync.mutate({ id, confirmRemoval: true })}
            >
              Confirm the removal
            </Button>
          )}
          <Button
            variant="outlined"
            startIcon={<SyncIcon />}
            loading={sync.isPending}
            onClick={() => sync.mutate({ id })}
          >
            Sync now
          </Button>
          <Button onClick={() => update.mutate({ id, paused: !isPaused })}>
            {isPaused ? 'Resume' : 'Pause'}
          </Button>
          <Button onClick={() => setDialog('edit')}>Edit</Button>
          <Button color="error" sx={{ ml: 'auto' }} onClick={() => setDialog('remove')}>
            Remove
          </Button>
        </Box>
      </Stack>
      {dialog === 'edit' && <EditFeedDialog feed={feed} onClose={() => setDialog(undefined)} />}
      {dialog === 'remove' && <RemoveFeedDialog feed={feed} onClose={() => setDialog(undefined)} />}
    </Panel>
  );
}
