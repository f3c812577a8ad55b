import { Avatar } from '@mui/material';
import type { ReactNode } from 'react';
import { useCampus } from '../data/use-campus';

export function CampusMark({ size }: { size: number }): ReactNode {
  const [initial] = useCampus().config.campus.shortName;
  return (
    <Avatar
      aria-hidden
      variant="rounded"
      sx={{ width: size, height: size, fontSize: size / 2, fontWeight: 700, bgcolor: 'text.primary' }}
    >
      {initial}
    </Avatar>
  );
}
