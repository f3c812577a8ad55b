import type { Entry } from '@campus/core/content/entry';
import type { Action } from '@campus/core/features/editing/contract';
import { Box, Button, Checkbox, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { useListContext } from 'react-admin';
import type { Resource } from '../definition';
import { useAction } from '../use-action';

const labels: Record<Action, string> = {
  publish: 'Publish',
  unpublish: 'Unpublish',
  delete: 'Delete',
  undelete: 'Bring back',
};

export function SelectionBar({ resource, entries }: { resource: Resource; entries: Entry[] }): ReactNode {
  const { selectedIds, onSelect, total = 0 } = useListContext<Entry>();
  const acting = useAction(resource);
  // A tick outlives a change of page or filter, but an action touches only rows that can be seen.
  const ids = entries.map(({ id }) => id).filter((id) => selectedIds?.includes(id));
  const offered: Action[] =
    entries[0]?.status === 'deleted' ? ['undelete'] : ['publish', 'unpublish', 'delete'];

  return (
    <Box sx={{ display: 'flex', flexWrap: 'wrap', alignItems: 'center', gap: 1, pl: 1, pr: 2, py: 0.75 }}>
      <Checkbox
        size="small"
        checked={ids.length === entries.length}
        onChange={(_event, all) => onSelect(all ? entries.map(({ id }) => id) : [])}
        slotProps={{ input: { 'aria-label': 'Select all on this page' } }}
      />
      <Typography role="status" variant="body2" sx={{ mr: 'auto', color: 'text.secondary' }}>
        {ids.length > 0 ? `${ids.length} selected` : `${total.toLocaleString()} in all`}
      </Typography>
      {ids.length > 0 &&
        offered.map((action) => (
          <Button
            key={action}
            size="small"
            variant="outlined"
            color={action === 'delete' ? 'error' : 'primary'}
            disabled={acting.isPending}
            onClick={() => acting.mutate({ ids, action }, { onSuccess: () => onSelect([]) })}
          >
            {labels[action]}
          </Button>
        ))}
    </Box>
  );
}
