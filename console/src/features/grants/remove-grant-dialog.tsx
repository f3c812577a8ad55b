import { type Grant, removeGrant } from '@campus/core/features/grants/contract';
import { Button, Dialog, DialogActions, DialogContent, DialogTitle } from '@mui/material';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../data/use-api';

export function RemoveGrantDialog({ grant, onClose }: { grant: Grant; onClose: () => void }): ReactNode {
  const removal = useApiMutation(removeGrant, { done: `${grant.name} no longer has access.` });
  return (
    <Dialog open onClose={onClose} fullWidth maxWidth="xs">
      <DialogTitle>Remove {grant.name}?</DialogTitle>
      <DialogContent>They lose access to the console at once. What they published stays.</DialogContent>
      <DialogActions sx={{ flexWrap: 'wrap', px: 3, pb: 2 }}>
        <Button onClick={onClose}>Cancel</Button>
        <Button
          variant="contained"
          color="error"
          disabled={removal.isPending}
          onClick={() => removal.mutate({ id: grant.id }, { onSettled: onClose })}
        >
          Remove access
        </Button>
      </DialogActions>
    </Dialog>
  );
}
