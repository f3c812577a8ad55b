import { Alert, AlertTitle, Checkbox, FormControlLabel } from '@mui/material';
import type { ReactNode } from 'react';

interface Props {
  source: 'file' | 'feed';
  confirmed: boolean;
  onChange: (confirmed: boolean) => void;
}

export function RemovalConfirmation({ source, confirmed, onChange }: Props): ReactNode {
  return (
    <Alert severity="warning">
      <AlertTitle>This removes a large part of what is there</AlertTitle>
      <div>An export that was cut short looks just like this.</div>
      <FormControlLabel
        label={`The ${source} is complete. Remove them.`}
        control={<Checkbox checked={confirmed} onChange={(_event, checked) => onChange(checked)} />}
      />
    </Alert>
  );
}
