import { correction } from '@campus/core/features/check-in/desk-contract';
import { TextField } from '@mui/material';
import { type ReactNode, useState } from 'react';
import { FormDialog, type FormDialogProps } from '../../ui/form-dialog';

interface CorrectionDialogProps extends Omit<FormDialogProps, 'onSubmit'> {
  onSubmit: (reason: string) => void;
}

/** Asks for the reason that is recorded with a credit or a reversal. */
export function CorrectionDialog({ onSubmit, children, ...dialog }: CorrectionDialogProps): ReactNode {
  const [reason, setReason] = useState('');
  const [reasonError, setReasonError] = useState<string>();

  function submitReason(): void {
    const { data, error } = correction.shape.reason.safeParse(reason);
    setReasonError(error?.issues[0]?.message);
    if (data) onSubmit(data);
  }

  return (
    <FormDialog {...dialog} onSubmit={submitReason}>
      {children}
      <TextField
        label="Reason"
        value={reason}
        onChange={({ target }) => setReason(target.value)}
        error={!!reasonError}
        helperText={reasonError ?? 'It is recorded with your name. The student can read it in their data.'}
        fullWidth
        sx={{ mt: 2 }}
      />
    </FormDialog>
  );
}
