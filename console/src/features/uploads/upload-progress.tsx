import { Box, LinearProgress, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { Panel } from '../../ui/panel';

export function UploadProgress({ rowCount }: { rowCount: number | null }): ReactNode {
  return (
    <Box sx={{ position: 'sticky', bottom: 16, zIndex: 3 }}>
      <Panel>
        <Typography sx={{ mb: 1.5 }}>
          <span role="status">Reading the file. The app keeps working meanwhile.</span>{' '}
          {rowCount ? `${rowCount.toLocaleString()} rows so far.` : ''}
        </Typography>
        <LinearProgress aria-label="Reading the file" />
      </Panel>
    </Box>
  );
}
