import type { PastCheckIn } from '@campus/core/features/check-in/contract';
import { type DeskStudent, reverseCheckIn } from '@campus/core/features/check-in/desk-contract';
import { formatPoints } from '@campus/core/features/check-in/rules';
import { Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../data/use-api';
import { CorrectionDialog } from './correction-dialog';

interface ReversalDialogProps {
  student: DeskStudent;
  checkIn: PastCheckIn;
  onClose: () => void;
}

export function ReversalDialog({ student, checkIn, onClose }: ReversalDialogProps): ReactNode {
  const reversal = useApiMutation(reverseCheckIn, { done: 'The check-in is reversed.' });
  const target = { userId: student.userId, gameId: checkIn.athleticEventId };
  return (
    <CorrectionDialog
      title="Reverse this check-in?"
      submitLabel="Reverse"
      isPending={reversal.isPending}
      onSubmit={(reason) => reversal.mutate({ ...target, reason }, { onSuccess: onClose })}
      onClose={onClose}
    >
      <Typography>
        {student.displayName} loses the {formatPoints(checkIn.points)} from {checkIn.title}.
      </Typography>
    </CorrectionDialog>
  );
}
