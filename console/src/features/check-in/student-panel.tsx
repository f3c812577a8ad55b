import type { PastCheckIn } from '@campus/core/features/check-in/contract';
import type { DeskStudent } from '@campus/core/features/check-in/desk-contract';
import { formatPoints } from '@campus/core/features/check-in/rules';
import { Button, Typography } from '@mui/material';
import { type ReactNode, useState } from 'react';
import { useCampus } from '../../data/use-campus';
import { Panel } from '../../ui/panel';
import { PlainTable } from '../../ui/plain-table';
import { CreditDialog } from './credit-dialog';
import { ReversalDialog } from './reversal-dialog';

export function StudentPanel({ student }: { student: DeskStudent }): ReactNode {
  const { when } = useCampus();
  const [isCrediting, setCrediting] = useState(false);
  const [checkInToReverse, setCheckInToReverse] = useState<PastCheckIn>();
  const creditButton = (
    <Button variant="outlined" onClick={() => setCrediting(true)}>
      Credit a game
    </Button>
  );
  return (
    <Panel title={student.displayName} actions={creditButton} flush>
      <Typography sx={{ px: 2.5, pb: 2, mt: -2, color: 'text.secondary' }}>
        {[student.universityId, `${formatPoints(student.total)} in all`].filter(Boolean).join(' · ')}
      </Typography>
      {student.checkIns.length > 0 && (
        <PlainTable
          label="Check-ins"
          headings={['Game', 'Checked in', 'Points', 'Action']}
          maxHeight="20rem"
          rows={student.checkIns.map((checkIn) => [
            checkIn.title,
            when(checkIn.checkedInAt),
            checkIn.points,
            <Button
              key="reverse"
              size="small"
              aria-label={`Reverse ${checkIn.title}`}
              onClick={() => setCheckInToReverse(checkIn)}
            >
              Reverse
            </Button>,
          ])}
        />
      )}
      {isCrediting && <CreditDialog student={student} onClose={() => setCrediting(false)} />}
      {checkInToReverse && (
        <ReversalDialog
          student={student}
          checkIn={checkInToReverse}
          onClose={() => setCheckInToReverse(undefined)}
        />
      )}
    </Panel>
  );
}
