import { Box, Typography } from '@mui/material';
import type { ReactNode } from 'react';

interface Props {
  label: string;
  hint: string;
  children: ReactNode;
}

/** Several controls that edit one value, under one label. */
export function InputGroup({ label, hint, children }: Props): ReactNode {
  return (
    <Box role="group" aria-label={label} sx={{ mt: 1, mb: 2 }}>
      <Typography variant="overline" component="div">
        {label}
      </Typography>
      <Typography variant="body2" sx={{ color: 'text.secondary', mb: 1 }}>
        {hint}
      </Typography>
      {children}
    </Box>
  );
}
