import { creditCheckIn, type DeskStudent, getAttendance } from '@campus/core/features/check-in/desk-contract';
import { findCheckIn } from '@campus/core/features/check-in/rules';
import { TextField } from '@mui/material';
import { type ReactNode, useState } from 'react';
import { useApiMutation, useApiQuery } from '../../data/use-api';
import { useCampus } from '../../data/use-campus';
import { QueryView } from '../../ui/query-view';
import { CorrectionDialog } from './correction-dialog';
import { usePastYear } from './use-past-year';

export function CreditDialog({ student, onClose }: { student: DeskStudent; onClose: () => void }): ReactNode {
  const { when } = useCampus();
  const gamesQuery = useApiQuery(getAttendance, usePastYear());
  const credit = useApiMutation(creditCheckIn, { done: `${student.displayName} is credited.` });
  const [selectedGameId, setSelectedGameId] = useState<string>();
  const games =
    gamesQuery.data?.items.filter((game) => game.pointsAwarded !== null && !findCheckIn(student, game.id)) ??
    [];
  // The newest game is nearly always the one that is meant.
  const gameId = selectedGameId ?? games[0]?.id ?? '';

  return (
    <CorrectionDialog
      title={`Credit ${student.displayName}`}
      submitLabel="Credit"
      isPending={credit.isPending}
      onSubmit={(reason) => credit.mutate({ userId: student.userId, gameId, reason }, { onSuccess: onClose })}
      onClose={onClose}
    >
      <QueryView query={gamesQuery}>
        {() => (
          <TextField
            select
            label="Game"
            value={gameId}
            onChange={({ target }) => setSelectedGameId(target.value)}
            helperText={
              games.length === 0 && 'There is no game left to credit. Its check-in must have opened.'
            }
            slotProps={{
              select: { native: true },
              inputLabel: { shrink: true },
              htmlInput: { required: true },
            }}
            fullWidth
          >
            {games.map(({ id, title, startsAt }) => (
              <option key={id} value={id}>
                {title} · {when(startsAt)}
              </option>
            ))}
          </TextField>
        )}
      </QueryView>
    </CorrectionDialog>
  );
}
