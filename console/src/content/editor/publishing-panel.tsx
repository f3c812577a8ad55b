import type { Entry } from '@campus/core/content/entry';
import { Box, Button } from '@mui/material';
import { type ReactNode, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { CampusTimeInput } from '../../inputs/campus-time-input';
import { Panel } from '../../ui/panel';
import { StatusChip } from '../../ui/status-chip';
import { statusLooks } from '../status';

export function PublishingPanel({ entry }: { entry: Entry | undefined }): ReactNode {
  const { isSubmitting } = useFormState();
  const [openedAt] = useState(Date.now);
  const later = Date.parse(useWatch<{ publishAt: string }, 'publishAt'>({ name: 'publishAt' })) > openedAt;
  const isOut = entry && !entry.draft && entry.status !== 'deleted';
  // Enter presses the first button, so that one never changes whether the record shows.
  const buttons = isOut
    ? { publish: 'Save', draft: 'Unpublish' }
    : { draft: 'Save draft', publish: later ? 'Schedule' : 'Publish' };

  return (
    <Panel title="Publishing" actions={entry && <StatusChip {...statusLooks[entry.status]} />}>
      <CampusTimeInput source="publishAt" label="Show from" helperText="Leave empty to show it at once." />
      <CampusTimeInput source="expireAt" label="Hide after" helperText="Leave empty to keep it up." />
      <Box sx={{ display: 'flex', flexWrap: 'wrap', gap: 1, mt: 2 }}>
        {Object.entries(buttons).map(([value, label]) => (
          <Button
            key={value}
            type="submit"
            value={value}
            variant={value === 'publish' ? 'contained' : 'outlined'}
            disabled={isSubmitting}
            sx={{ flex: '1 0 7rem' }}
          >
            {label}
          </Button>
        ))}
      </Box>
    </Panel>
  );
}
