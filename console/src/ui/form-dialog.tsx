import { Button, Dialog, DialogActions, DialogContent, DialogTitle } from '@mui/material';
import type { ReactNode, SyntheticEvent } from 'react';

export interface FormDialogProps {
  title: string;
  submitLabel: string;
  /** Marks a removal. */
  destructive?: boolean;
  isPending?: boolean;
  onSubmit: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** A click on the backdrop doesn't close it, since that would discard what was typed. */
export function FormDialog({
  title,
  submitLabel,
  destructive,
  isPending,
  onSubmit,
  onClose,
  children,
}: FormDialogProps): ReactNode {
  function handleSubmit(event: SyntheticEvent): void {
    event.preventDefault();
    // React bubbles events through portals, so this would also submit an enclosing form.
    event.stopPropagation();
    onSubmit();
  }

  return (
    <Dialog open fullWidth onClose={(_event, reason) => reason !== 'backdropClick' && onClose()}>
      <form onSubmit={handleSubmit}>
        <DialogTitle>{title}</DialogTitle>
        <DialogContent>{children}</DialogContent>
        <DialogActions sx={{ flexWrap: 'wrap', px: 3, pb: 2 }}>
          <Button onClick={onClose}>Cancel</Button>
          <Button
            type="submit"
            variant="contained"
            color={destructive ? 'error' : 'primary'}
            loading={isPending}
          >
            {submitLabel}
          </Button>
        </DialogActions>
      </form>
    </Dialog>
  );
}
