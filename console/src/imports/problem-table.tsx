import type { ImportReport } from '@campus/core/content/import-report';
import { Alert } from '@mui/material';
import type { ReactNode } from 'react';
import { Panel } from '../ui/panel';
import { PlainTable } from '../ui/plain-table';
import { StatusChip } from '../ui/status-chip';

export function ProblemTable({ problems, problemCount }: ImportReport): ReactNode {
  const hasSkippedRows = problems.some(({ advisory }) => !advisory);
  return (
    <>
      <Alert severity={hasSkippedRows ? 'warning' : 'info'}>
        {problemCount === 1
          ? 'One thing needs a look.'
          : `${problemCount.toLocaleString()} things need a look.`}
        {hasSkippedRows && ' A row that is left out changes nothing: its record stays as it was.'}
        {problemCount > problems.length && ` The first ${problems.length.toLocaleString()} are listed.`}
      </Alert>
      <Panel flush>
        <PlainTable
          label="Problems"
          maxHeight="22rem"
          headings={['Line', 'Column', 'What is wrong', 'Result']}
          rows={problems.map(({ line, column, cause, advisory }) => [
            line,
            column,
            cause,
            <StatusChip tone={advisory ? 'neutral' : 'warning'} label={advisory ? 'Noted' : 'Left out'} />,
          ])}
        />
      </Panel>
    </>
  );
}
