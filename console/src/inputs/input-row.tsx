import { Box } from '@mui/material';
import type { ReactNode } from 'react';

/** Sets inputs side by side, where there is room. */
export function InputRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <Box
      sx={{
        display: 'grid',
        columnGap: 2,
        alignItems: 'start',
        gridTemplateColumns: 'repeat(auto-fit, minmax(min(14rem, 100%), 1fr))',
      }}
    >
      {children}
    </Box>
  );
}
