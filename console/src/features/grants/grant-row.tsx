import type { Grant } from '@campus/core/features/grants/contract';
import { Box, Button, ListItem, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { useCampus } from '../../data/use-campus';
import { StatusChip } from '../../ui/status-chip';
import { describeAccess } from './describe-access';

interface Props {
  grant: Grant;
  onEdit: () => void;
  onRemove: () => void;
}

const column = { flex: '1 1 14rem', minWidth: 0, overflowWrap: 'anywhere' } as const;

export function GrantRow({ grant, onEdit, onRemove }: Props): ReactNode {
  const { when } = useCampus();
  const { name, login, kind, signedInAt } = grant;
  return (
    <ListItem sx={{ flexWrap: 'wrap', gap: 1.5, px: 2.5, py: 1.5, borderTop: 1, borderColor: 'divider' }}>
      <Box sx={column}>
        <Typography sx={{ display: 'flex', flexWrap: 'wrap', columnGap: 1, fontWeight: 600 }}>
          {name}
          {kind === 'outside' && <StatusChip tone="neutral" label="Outside" />}
        </Typography>
        <Typography variant="body2" sx={{ color: 'text.secondary' }}>
          {login}
        </Typography>
      </Box>
      <Box sx={column}>
        <Typography>{describeAccess(grant)}</Typography>
        <Typography variant="body2" sx={{ color: 'text.secondary' }}>
          {signedInAt ? `Last signed in: ${when(signedInAt)}` : 'Has not signed in yet'}
        </Typography>
      </Box>
      <Box sx={{ display: 'flex', flexWrap: 'wrap', gap: 1 }}>
        <Button size="small" variant="outlined" aria-label={`Change ${name}`} onClick={onEdit}>
          Change
        </Button>
        <Button size="small" variant="outlined" aria-label={`Remove ${name}`} onClick={onRemove}>
          Remove
        </Button>
      </Box>
    </ListItem>
  );
}
