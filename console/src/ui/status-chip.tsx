import { alpha, Chip } from '@mui/material';
import type { ReactNode } from 'react';

export type Tone = 'success' | 'warning' | 'error' | 'info' | 'neutral';

export function StatusChip({ tone, label }: { tone: Tone; label: string }): ReactNode {
  return (
    <Chip
      size="small"
      component="span"
      label={label}
      sx={({ palette }) => {
        const color = tone === 'neutral' ? palette.text.secondary : palette[tone].main;
        return { color, bgcolor: alpha(color, 0.1), fontWeight: 600, fontSize: '0.75rem' };
      }}
    />
  );
}
