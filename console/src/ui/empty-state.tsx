import { Stack, type SvgIcon, Typography } from '@mui/material';
import type { ReactNode } from 'react';

interface Props {
  icon: typeof SvgIcon;
  title: string;
  action?: ReactNode;
  children?: ReactNode;
}

export function EmptyState({ icon: Icon, title, action, children }: Props): ReactNode {
  return (
    <Stack spacing={1} useFlexGap sx={{ alignItems: 'center', textAlign: 'center', px: 2, py: 7 }}>
      <Icon
        sx={{
          fontSize: 56,
          p: 1.75,
          mb: 0.5,
          borderRadius: '50%',
          bgcolor: 'action.hover',
          color: 'text.secondary',
        }}
      />
      <Typography sx={{ fontWeight: 600 }}>{title}</Typography>
      {children && (
        <Typography variant="body2" sx={{ maxWidth: '26rem', mb: 1, color: 'text.secondary' }}>
          {children}
        </Typography>
      )}
      {action}
    </Stack>
  );
}
