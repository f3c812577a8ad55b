import { Box, ListItemButton, Stack, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { FilterLiveSearch, useListContext } from 'react-admin';
import type { Filter } from '../filters';

function FilterGroup({ name, label, choices }: Filter): ReactNode {
  const list = useListContext();
  const chosen = list.filterValues as Record<string, string>;
  return (
    <div role="group" aria-label={label}>
      <Typography variant="overline" component="div" sx={{ px: 1.25 }}>
        {label}
      </Typography>
      <Box sx={{ display: 'flex', flexWrap: 'wrap', flexDirection: { md: 'column' } }}>
        {Object.entries({ '': 'All', ...choices }).map(([value, text]) => {
          const selected = (chosen[name] ?? '') === value;
          return (
            <ListItemButton
              key={value}
              dense
              selected={selected}
              aria-pressed={selected}
              sx={{ flexGrow: 0 }}
              onClick={() => list.setFilters({ ...chosen, [name]: value })}
            >
              {text}
            </ListItemButton>
          );
        })}
      </Box>
    </div>
  );
}

export function FilterRail({ filters }: { filters: Filter[] }): ReactNode {
  return (
    <Stack role="search" spacing={{ xs: 1, md: 2 }} useFlexGap>
      <FilterLiveSearch variant="outlined" margin="none" />
      {filters.map((filter) => (
        <FilterGroup key={filter.name} {...filter} />
      ))}
    </Stack>
  );
}
