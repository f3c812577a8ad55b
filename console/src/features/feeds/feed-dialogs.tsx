import { type Feed, removeFeed, updateFeed } from '@campus/core/features/feeds/contract';
import type { FeedKind } from '@campus/core/features/feeds/kinds';
import { Checkbox, FormControlLabel, Stack, Typography } from '@mui/material';
import { type ReactNode, useState } from 'react';
import { useApiMutation } from '../../data/use-api';
import { FormDialog } from '../../ui/form-dialog';
import { FeedInputs } from './feed-inputs';

interface FeedDialogProps {
  feed: Feed;
  onClose: () => void;
}

export function EditFeedDialog({ feed: { id, name, url }, onClose }: FeedDialogProps): ReactNode {
  const [values, setValues] = useState({ name, url });
  const update = useApiMutation(updateFeed, { done: 'Saved.' });
  return (
    <FormDialog
      title="Edit feed"
      submitLabel="Save"
      isPending={update.isPending}
      onSubmit={() => update.mutate({ id, ...values }, { onSuccess: onClose })}
      onClose={onClose}
    >
      <Stack spacing={2} sx={{ pt: 1 }}>
        <FeedInputs
          values={values}
          error={update.error}
          onChange={(changes) => setValues({ ...values, ...changes })}
        />
      </Stack>
    </FormDialog>
  );
}

const deletableContent: Partial<Record<FeedKind, string>> = {
  news: 'articles',
  events: 'upcoming events',
  athletics: 'upcoming games',
};

export function RemoveFeedDialog({ feed: { id, name, kind }, onClose }: FeedDialogProps): ReactNode {
  const [deletesContent, setDeletesContent] = useState(false);
  const removal = useApiMutation(removeFeed, { done: 'Feed removed.' });
  return (
    <FormDialog
      title={`Remove ${name}?`}
      submitLabel="Remove feed"
      destructive
      isPending={removal.isPending}
      onSubmit={() => removal.mutate({ id, content: deletesContent ? 'delete' : 'keep' })}
      onClose={onClose}
    >
      <Typography>
        The app stops following it. What it has already brought in stays, and gets no more updates.
      </Typography>
      {deletableContent[kind] && (
        <FormControlLabel
          label={`Delete its ${deletableContent[kind]} too`}
          control={
            <Checkbox checked={deletesContent} onChange={(_event, checked) => setDeletesContent(checked)} />
          }
        />
      )}
    </FormDialog>
  );
}
