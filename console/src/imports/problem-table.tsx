import type { ImportReport } from '@campus/core/content/import-report';
import { Alert, Table, TableBody, TableCell, TableContainer, TableHead, TableRow } from '@mui/material';
import type { ReactNode } from 'react';
import { StatusChip } from '../ui/status-chip';

export function ProblemTable({ problems, problemCount }: ImportReport): ReactNode {
  const leftOut = problems.some(({ advisory }) => !advisory);
  return (
    <>
      <Alert severity={leftOut ? 'warning' : 'info'}>
        {problemCount === 1
          ? 'One thing needs a look.'
          : `${problemCount.toLocaleString()} things need a look.`}
        {leftOut && ' A row that is left out changes nothing: its record stays as it was.'}
        {problemCount > problems.length && ` The first ${problems.length.toLocaleString()} are listed.`}
      </Alert>
      <TableContainer
        tabIndex={0}
        role="group"
        aria-label="Problems"
        sx={{ maxHeight: '22rem', border: 1, borderColor: 'divider', borderRadius: 1 }}
      >
        <Table size="small" stickyHeader>
          <TableHead>
            <TableRow>
              {['Line', 'Column', 'What is wrong', 'Result'].map((heading) => (
                <TableCell key={heading}>{heading}</TableCell>
              ))}
            </TableRow>
          </TableHead>
          <TableBody>
            {problems.map(({ line, column, cause, advisory }, index) => (
              <TableRow key={index}>
                <TableCell>{line}</TableCell>
                <TableCell>{column}</TableCell>
                <TableCell>{cause}</TableCell>
                <TableCell>
                  <StatusChip
                    tone={advisory ? 'neutral' : 'warning'}
                    label={advisory ? 'Noted' : 'Left out'}
                  />
                </TableCell>
              </TableRow>
            ))}
          </TableBody>
        </Table>
      </TableContainer>
    </>
  );
}
