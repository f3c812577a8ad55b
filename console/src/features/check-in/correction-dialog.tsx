import { correction } from '@campus/core/features/check-in/desk-contract';
import { Button, Dialog, DialogActions, DialogContent, DialogTitle, TextField } from '@mui/material';
import { type ReactNode, type SyntheticEvent, useState } from 'react';

interface CorrectionDialogProps {
  title: string;
  submitLabel: string;
  isPending: boolean;
  onSubmit: (reason: string) => void;
  onClose: () => void;
  children: ReactNode;
}

/** Asks for the reason that is recorded with a credit or a reversal. */
export function CorrectionDialog({
  title,
  submitLabel,
  isPending,
  onSubmit,
  onClose,
  children,
}: CorrectionDialogProps): ReactNode {
  const [reason, setReason] = useState('');
  const [reasonError, setReasonError] = useState<string>();

  function submitForm(event: SyntheticEvent): void {
    event.preventDefault();
    const { data, error } = correction.shape.reason.safeParse(reason);
    setReasonError(error?.issues[0]?.message);
    if (data) onSubmit(data);
  }

  return (
    <Dialog open onClose={onClose} fullWidth maxWidth="sm">
      <form onSubmit={submitForm}>
        <DialogTitle>{title}</DialogTitle>
        <DialogContent>
          {children}
          <TextField
            label="Reason"
            value={reason}
            onChange={({ target }) => setReason(target.value)}
            error={!!reasonError}
            helperText={
              reasonError ?? 'It is recorded with your name. The student can read it in their data.'
            }
            fullWidth
            sx={{ mt: 2 }}
          />
        </DialogContent>
        <DialogActions>
          <Button onClick={onClose}>Cancel</Button>
          <Button type="submit" variant="contained" loading={isPending}>
            {submitLabel}
          </Button>
        </DialogActions>
      </form>
    </Dialog>
  );
}
