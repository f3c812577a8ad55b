import { Box, Paper, Typography } from '@mui/material';
import { type ReactNode, useId } from 'react';

interface Props {
  title?: string;
  actions?: ReactNode;
  /** Its content, such as a table, runs to the edges. */
  flush?: boolean;
  children: ReactNode;
}

export function Panel({ title, actions, flush, children }: Props): ReactNode {
  const headingId = useId();
  return (
    <Paper
      component="section"
      variant="outlined"
      aria-labelledby={title && headingId}
      sx={{ minWidth: 0, borderRadius: 1.5, overflow: 'clip' }}
    >
      {title && (
        <Box
          sx={{ display: 'flex', flexWrap: 'wrap', gap: 1, alignItems: 'center', px: 2.5, pt: 2, pb: 1.5 }}
        >
          <Typography variant="h2" id={headingId} sx={{ mr: 'auto' }}>
            {title}
          </Typography>
          {actions}
        </Box>
      )}
      <Box sx={flush ? undefined : { p: 2.5, pt: title ? 0 : 2.5 }}>{children}</Box>
    </Paper>
  );
}
