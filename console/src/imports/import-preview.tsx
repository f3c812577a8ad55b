import type { ImportReport } from '@campus/core/content/import-report';
import { Alert, AlertTitle, Box, Stack, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { ProblemTable } from './problem-table';

interface TallyProps {
  label: string;
  color?: string;
  count: number;
  examples?: string[];
}

function Tally({ label, color, count, examples = [] }: TallyProps): ReactNode {
  return (
    <Box
      role="group"
      aria-label={label}
      sx={{ p: 2, border: 1, borderColor: 'divider', borderRadius: 1, minWidth: 0 }}
    >
      <Typography
        sx={{
          fontSize: '1.75rem',
          fontWeight: 700,
          lineHeight: 1.2,
          color: count > 0 ? color : 'text.secondary',
        }}
      >
        {count.toLocaleString()}
      </Typography>
      <Typography variant="body2" sx={{ fontWeight: 600 }}>
        {label}
      </Typography>
      {examples.length > 0 && (
        <Box
          component="ul"
          tabIndex={0}
          aria-label={`${label} records`}
          sx={{
            m: 0,
            mt: 1,
            p: 0,
            maxHeight: '9.5rem',
            overflowY: 'auto',
            listStyle: 'none',
            typography: 'body2',
            color: 'text.secondary',
            overflowWrap: 'anywhere',
            '& li': { py: 0.25 },
          }}
        >
          {examples.map((name, index) => (
            <li key={index}>{name}</li>
          ))}
          {count > examples.length && <li>and {(count - examples.length).toLocaleString()} more</li>}
        </Box>
      )}
    </Box>
  );
}

/** What a file or a feed adds, changes and removes, and each row that it can't use. */
export function ImportPreview({ report }: { report: ImportReport }): ReactNode {
  const { changes, refusal } = report;
  return (
    <Stack spacing={2}>
      {refusal && (
        <Alert severity="error" sx={{ overflowWrap: 'anywhere' }}>
          <AlertTitle>This can't be used, so nothing was changed</AlertTitle>
          {refusal}
        </Alert>
      )}
      {changes && (
        <Box
          sx={{
            display: 'grid',
            gap: 1.5,
            gridTemplateColumns: 'repeat(auto-fit, minmax(min(7.5rem, 100%), 1fr))',
          }}
        >
          <Tally label="Added" color="success.main" {...changes.added} />
          <Tally label="Changed" color="info.main" {...changes.changed} />
          <Tally label="Removed" color="error.main" {...changes.removed} />
          <Tally label="The same" count={changes.unchanged} />
        </Box>
      )}
      {report.problemCount > 0 && <ProblemTable {...report} />}
    </Stack>
  );
}
