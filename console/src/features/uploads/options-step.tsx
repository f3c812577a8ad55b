import type { Upload, UploadKind, UploadOptions } from '@campus/core/features/uploads/contract';
import { Box, Button, Checkbox, FormControlLabel, TextField, Typography } from '@mui/material';
import { type ReactNode, useState } from 'react';
import { InputRow } from '../../inputs/input-row';
import { Panel } from '../../ui/panel';
import { ColumnMatcher } from './column-matcher';

interface Props {
  kind: UploadKind;
  upload: Upload;
  disabled: boolean;
  onCheck: (options: UploadOptions) => void;
}

export function hasOptions(kind: UploadKind, upload: Upload): boolean {
  return upload.table !== null || kind.asks.length > 0;
}

export function OptionsStep({ kind, upload, disabled, onCheck }: Props): ReactNode {
  const [options, setOptions] = useState(upload.options);
  const updateOptions = (changes: UploadOptions): void => setOptions({ ...options, ...changes });
  const unmappedColumns = kind.columns.filter(
    ({ field, needed }) => upload.table && needed && !options.columns?.[field],
  );
  const renderDateInput = (name: 'from' | 'to', label: string): ReactNode => (
    <TextField
      type="date"
      label={label}
      value={options[name] ?? ''}
      onChange={({ target }) => updateOptions({ [name]: target.value || undefined })}
      slotProps={{ inputLabel: { shrink: true } }}
    />
  );

  return (
    <>
      {upload.table && (
        <ColumnMatcher
          columns={kind.columns}
          headers={upload.table.headers}
          mapping={options.columns ?? {}}
          onChange={(columns) => updateOptions({ columns })}
        />
      )}
      {kind.asks.includes('dates') && (
        <Panel title="Dates, if you need them">
          <Typography variant="body2" sx={{ mb: 1.5, color: 'text.secondary' }}>
            {upload.table
              ? "Only for a file with no dates of its own: give the term's first and last day."
              : 'Left empty, the file is read for the months around today.'}
          </Typography>
          <InputRow>
            {renderDateInput('from', 'First day')}
            {renderDateInput('to', 'Last day')}
          </InputRow>
        </Panel>
      )}
      {kind.asks.includes('staffOnly') && (
        <Panel title="Students stay out">
          <Typography variant="body2" sx={{ color: 'text.secondary' }}>
            Anyone can read the directory. A file that doesn't say who is a student is refused, unless you
            tick this.
          </Typography>
          <FormControlLabel
            label="This file holds no students"
            control={
              <Checkbox
                checked={options.staffOnly ?? false}
                onChange={(_event, staffOnly) => updateOptions({ staffOnly })}
              />
            }
          />
        </Panel>
      )}
      <Box sx={{ display: 'flex', flexWrap: 'wrap', alignItems: 'center', gap: 2 }}>
        <Button
          variant="contained"
          disabled={disabled || unmappedColumns.length > 0}
          onClick={() => onCheck(options)}
        >
          Show what would change
        </Button>
        {unmappedColumns.length > 0 && (
          <Typography variant="body2" color="error">
            First choose a column for {unmappedColumns.map(({ header }) => header).join(', ')}.
          </Typography>
        )}
      </Box>
    </>
  );
}
