import { addFeed, previewFeed } from '@campus/core/features/feeds/contract';
import type { FeedKind } from '@campus/core/features/feeds/kinds';
import { Box, Button, FormControlLabel, Radio, RadioGroup, Stack } from '@mui/material';
import { type FormEvent, type ReactNode, useState } from 'react';
import { useApiMutation } from '../../data/use-api';
import { ImportPreview } from '../../imports/import-preview';
import { RemovalConfirmation } from '../../imports/removal-confirmation';
import { Panel } from '../../ui/panel';
import { FeedInputs } from './feed-inputs';
import { kindLabels } from './kind-labels';

export function AddFeedPanel({ kinds, onClose }: { kinds: FeedKind[]; onClose: () => void }): ReactNode {
  const [values, setValues] = useState({ kind: kinds[0] ?? 'news', name: '', url: '' });
  const [confirmRemoval, setConfirmRemoval] = useState(false);
  const preview = useApiMutation(previewFeed);
  const addition = useApiMutation(addFeed, { done: 'Feed added. Its content is in the app.' });
  const report = preview.data;

  function changeValues(changes: Partial<typeof values>): void {
    setValues({ ...values, ...changes });
    // A preview describes one kind and address.
    if (!('name' in changes)) {
      preview.reset();
      setConfirmRemoval(false);
    }
    addition.reset();
  }

  function handleSubmit(event: FormEvent): void {
    event.preventDefault();
    if (report?.changes) addition.mutate({ ...values, confirmRemoval }, { onSuccess: onClose });
    else preview.mutate(values);
  }

  return (
    <Panel title="New feed">
      <Stack component="form" noValidate spacing={2} onSubmit={handleSubmit}>
        <RadioGroup
          row
          aria-label="Kind of feed"
          value={values.kind}
          onChange={(_event, kind) => changeValues({ kind: kind as FeedKind })}
        >
          {kinds.map((kind) => (
            <FormControlLabel key={kind} value={kind} label={kindLabels[kind]} control={<Radio />} />
          ))}
        </RadioGroup>
        <FeedInputs values={values} error={addition.error ?? preview.error} onChange={changeValues} />
        <div role="status">{report && <ImportPreview report={report} />}</div>
        {report?.largeRemoval && (
          <RemovalConfirmation source="feed" confirmed={confirmRemoval} onChange={setConfirmRemoval} />
        )}
        <Box sx={{ display: 'flex', gap: 1 }}>
          <Button
            type="submit"
            variant="contained"
            disabled={report?.largeRemoval && !confirmRemoval}
            loading={preview.isPending || addition.isPending}
          >
            {report?.changes ? 'Add feed' : 'Preview'}
          </Button>
          <Button onClick={onClose}>Cancel</Button>
        </Box>
      </Stack>
    </Panel>
  );
}
