import { Box, Paper, Stack, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { useCampus } from '../data/use-campus';
import { CampusMark } from './campus-mark';

/** The frame of what is shown before an editor is let in. */
export function Doorway({ children }: { children: ReactNode }): ReactNode {
  return (
    <Box component="main" sx={{ display: 'grid', placeItems: 'center', minHeight: '100dvh', p: 2 }}>
      <Paper
        variant="outlined"
        sx={{ width: '100%', maxWidth: '26rem', p: { xs: 3, sm: 5 }, borderRadius: 2 }}
      >
        <Stack spacing={2.5} useFlexGap>
          <CampusMark size={48} />
          <div>
            <Typography variant="h1">Editors' console</Typography>
            <Typography sx={{ color: 'text.secondary' }}>{useCampus().config.campus.name}</Typography>
          </div>
          {children}
        </Stack>
      </Paper>
    </Box>
  );
}
