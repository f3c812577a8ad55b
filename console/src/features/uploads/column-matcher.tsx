import { assignHeader } from '@campus/core/features/uploads/column-mapping';
import type { ColumnMapping, UploadedTable, UploadKind } from '@campus/core/features/uploads/contract';
import { TextField, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { Panel } from '../../ui/panel';
import { PlainTable } from '../../ui/plain-table';

interface Props {
  columns: UploadKind['columns'];
  headers: UploadedTable['headers'];
  mapping: ColumnMapping;
  onChange: (mapping: ColumnMapping) => void;
}

export function ColumnMatcher({ columns, headers, mapping, onChange }: Props): ReactNode {
  const rows = columns.map(({ field, header, needed }) => [
    <Typography variant="body2" sx={{ fontWeight: 600 }}>
      {header}{' '}
      {needed && (
        <Typography component="span" variant="caption" sx={{ ml: 0.5, color: 'text.secondary' }}>
          Required
        </Typography>
      )}
    </Typography>,
    <TextField
      select
      margin="none"
      value={mapping[field] ?? ''}
      error={needed && !mapping[field]}
      onChange={({ target }) => onChange(assignHeader(mapping, field, target.value))}
      slotProps={{ select: { native: true }, htmlInput: { 'aria-label': `Column for ${header}` } }}
      sx={{ width: '16rem' }}
    >
      <option value="">{needed ? 'Choose a column' : 'Not in this file'}</option>
      {headers.map(({ name }) => (
        <option key={name} value={name}>
          {name}
        </option>
      ))}
    </TextField>,
    <Typography variant="body2" sx={{ color: 'text.secondary' }}>
      {headers.find(({ name }) => name === mapping[field])?.sample}
    </Typography>,
  ]);
  return (
    <Panel
      flush
      title="Which column holds what?"
      actions={
        <Typography variant="body2" sx={{ color: 'text.secondary' }}>
          Your choices are remembered for the next file.
        </Typography>
      }
    >
      <PlainTable label="Columns" headings={['In the app', 'In your file', 'For example']} rows={rows} />
    </Panel>
  );
}
