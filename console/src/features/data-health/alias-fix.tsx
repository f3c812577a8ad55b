import type { ContentType } from '@campus/core/content/content-type';
import { type Candidate, createAliasEndpoints } from '@campus/core/features/data-health/contract';
import { Autocomplete, Box, Button, TextField } from '@mui/material';
import { keepPreviousData } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useApiMutation, useApiQuery } from '../../data/use-api';

interface Props {
  text: string;
  type: ContentType;
  singular: string;
}

/** Preselects the record most similar to `text`, so that one click adds `text` to its aliases. */
export function AliasFix({ text, type, singular }: Props): ReactNode {
  const endpoints = createAliasEndpoints(type);
  const [search, setSearch] = useState('');
  // Undefined until the editor selects or clears a record.
  const [manualSelection, setManualSelection] = useState<Candidate | null>();
  const suggestion = useApiQuery(endpoints.suggest, { text }).data?.items.find(({ likely }) => likely);
  const optionsQuery = useApiQuery(
    endpoints.suggest,
    { text: search || text },
    { placeholderData: keepPreviousData },
  );
  const selection = manualSelection === undefined ? (suggestion ?? null) : manualSelection;
  const addMutation = useApiMutation(endpoints.add, { done: `"${text}" now means ${selection?.name}.` });

  return (
    <Box sx={{ display: 'flex', flex: '0 1 24rem', gap: 1, alignItems: 'center' }}>
      <Autocomplete
        options={optionsQuery.data?.items ?? []}
        filterOptions={(options) => options}
        getOptionKey={({ id }) => id}
        getOptionLabel={({ name }) => name}
        isOptionEqualToValue={(a, b) => a.id === b.id}
        value={selection}
        onChange={(_event, candidate) => setManualSelection(candidate)}
        onInputChange={(_event, value, reason) => setSearch(reason === 'input' ? value.trim() : '')}
        renderInput={(input) => (
          <TextField {...input} size="small" margin="none" label={`Which ${singular}?`} />
        )}
      />
      <Button
        variant="contained"
        disabled={!selection}
        loading={addMutation.isPending}
        aria-label={`Match ${text}`}
        sx={{ flexShrink: 0 }}
        onClick={() => selection && addMutation.mutate({ id: selection.id, text })}
      >
        Match
      </Button>
    </Box>
  );
}
