import { type Feed, removeFeed, updateFeed } from '@campus/core/features/feeds/contract';
import type { FeedKind } from '@campus/core/features/feeds/kinds';
import {
  Button,
  Checkbox,
  Dialog,
  DialogActions,
  DialogContent,
  DialogTitle,
  FormControlLabel,
  Stack,
  Typography,
} from '@mui/material';
import { type FormEvent, type ReactNode, useState } from 'react';
import { useApiMutation } from '../../data/use-api';
import { FeedInputs } from './feed-inputs';

interface FeedDialogProps {
  feed: Feed;
  onClose: () => void;
}

export function EditFeedDialog({ feed: { id, name, url }, onClose }: FeedDialogProps): ReactNode {
  const [values, setValues] = useState({ name, url });
  const update = useApiMutation(updateFeed, { done: 'Saved.' });

  function handleSubmit(event: FormEvent): void {
    event.preventDefault();
    update.mutate({ id, ...values }, { onSuccess: onClose });
  }

  return (
    <Dialog open fullWidth onClose={onClose}>
      <form noValidate onSubmit={handleSubmit}>
        <DialogTitle>Edit feed</DialogTitle>
        <DialogContent>
          <Stack spacing={2} sx={{ pt: 1 }}>
            <FeedInputs
              values={values}
              error={update.error}
              onChange={(changes) => setValues({ ...values, ...changes })}
            />
          </Stack>
        </DialogContent>
        <DialogActions>
          <Button onClick={onClose}>Cancel</Button>
          <Button type="submit" variant="contained" loading={update.isPending}>
            Save
          </Button>
        </DialogActions>
      </form>
    </Dialog>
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
    <Dialog open fullWidth onClose={onClose}>
      <DialogTitle>Remove {name}?</DialogTitle>
      <DialogContent>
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
      </DialogContent>
      <DialogActions>
        <Button onClick={onClose}>Cancel</Button>
        <Button
          variant="contained"
          color="error"
          loading={removal.isPending}
          onClick={() => removal.mutate({ id, content: deletesContent ? 'delete' : 'keep' })}
        >
          Remove feed
        </Button>
      </DialogActions>
    </Dialog>
  );
}
