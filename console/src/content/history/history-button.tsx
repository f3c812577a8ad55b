import HistoryIcon from '@mui/icons-material/History';
import { Button, Dialog, DialogActions, DialogContent, DialogTitle, List } from '@mui/material';
import { type ReactNode, useState } from 'react';
import { useApiMutation, useApiQuery } from '../../data/use-api';
import { QueryView } from '../../ui/query-view';
import type { Resource } from '../definition';
import { RevisionRow } from './revision-row';

export function HistoryButton({ endpoints, id }: Pick<Resource, 'endpoints'> & { id: string }): ReactNode {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const history = useApiQuery(endpoints.history, { id }, { enabled: open });
  const restoring = useApiMutation(endpoints.restore, { done: 'That version is restored.' });

  return (
    <>
      <Button variant="outlined" startIcon={<HistoryIcon />} onClick={() => setOpen(true)}>
        History
      </Button>
      <Dialog open={open} onClose={close} fullWidth>
        <DialogTitle>History</DialogTitle>
        <DialogContent dividers tabIndex={0} sx={{ py: 0 }}>
          <QueryView query={history}>
            {({ items }) => (
              <List disablePadding>
                {items.map((revision, index) => (
                  <RevisionRow key={revision.version} revision={revision} before={items[index + 1]}>
                    {index > 0 && revision.status !== 'deleted' && (
                      <Button
                        size="small"
                        variant="outlined"
                        aria-label={`Restore version ${revision.version}`}
                        disabled={restoring.isPending}
                        onClick={() =>
                          restoring.mutate({ id, version: revision.version }, { onSuccess: close })
                        }
                      >
                        Restore
                      </Button>
                    )}
                  </RevisionRow>
                ))}
              </List>
            )}
          </QueryView>
        </DialogContent>
        <DialogActions>
          <Button onClick={close}>Close</Button>
        </DialogActions>
      </Dialog>
    </>
  );
}
