import type { Entry } from '@campus/core/content/entry';
import { Avatar, Box, Checkbox, Link, ListItem, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { useListContext } from 'react-admin';
import { Link as RouterLink } from 'react-router-dom';
import { useCampus } from '../../data/use-campus';
import { readUnsavedWork, workKey } from '../../session/unsaved-work';
import { StatusChip } from '../../ui/status-chip';
import type { Resource } from '../definition';
import { statusLooks } from '../status';

export function EntryRow({ resource, entry }: { resource: Resource; entry: Entry }): ReactNode {
  const { type, icon: Icon } = resource;
  const { id, fields, status } = entry;
  const { selectedIds, onToggleItem } = useListContext<Entry>();
  const { title, details, picture, badge } = resource.row({ ...fields, id }, useCampus());

  return (
    <ListItem
      sx={{
        flexWrap: 'wrap',
        gap: 1,
        pl: 1,
        py: 1.25,
        borderTop: 1,
        borderColor: 'divider',
        '&:hover': { bgcolor: 'action.hover' },
      }}
    >
      <Checkbox
        size="small"
        checked={selectedIds?.includes(id) ?? false}
        onChange={() => onToggleItem(id)}
        slotProps={{ input: { 'aria-label': `Select ${title}` } }}
        sx={{ zIndex: 1 }}
      />
      {picture !== undefined && (
        <Avatar
          variant="rounded"
          src={picture ?? undefined}
          alt=""
          sx={{ width: 56, height: 42, mr: 0.75, bgcolor: 'action.hover', color: 'text.secondary' }}
        >
          <Icon fontSize="small" />
        </Avatar>
      )}
      <Box sx={{ flex: '1 1 8rem', minWidth: 0, mr: 1 }}>
        <Link
          component={RouterLink}
          to={`/${type.name}/${id}`}
          underline="none"
          sx={{
            fontWeight: 600,
            overflowWrap: 'anywhere',
            '&::after': { content: '""', position: 'absolute', inset: 0 },
          }}
        >
          {title}
        </Link>
        <Typography variant="body2" noWrap sx={{ color: 'text.secondary' }}>
          {details.filter(Boolean).join(' · ')}
        </Typography>
      </Box>
      {readUnsavedWork(workKey(type.name, id)) && <StatusChip tone="neutral" label="Unsaved changes" />}
      {badge && <StatusChip {...badge} />}
      <StatusChip {...statusLooks[status]} />
    </ListItem>
  );
}
