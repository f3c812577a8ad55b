import AddIcon from '@mui/icons-material/Add';
import RemoveIcon from '@mui/icons-material/Close';
import type { Closure } from '@campus/core/features/buildings/contract';
import { Box, Button, IconButton, TextField } from '@mui/material';
import type { ReactNode } from 'react';
import { type FieldErrors, useController } from 'react-hook-form';
import { InputGroup } from '../../inputs/input-group';
import type { InputProps } from '../../inputs/input-props';

interface ClosureRowProps {
  label: string;
  closure: Closure;
  errors: FieldErrors<Closure> | undefined;
  onChange: (closure: Closure) => void;
  onRemove: () => void;
}

function ClosureRow({ label, closure, errors, onChange, onRemove }: ClosureRowProps): ReactNode {
  const dateProps = { type: 'date', slotProps: { inputLabel: { shrink: true } }, sx: { width: '10.5rem' } };
  // A one-day closure stays one day long when its first day changes.
  const setFirstDay = (from: string): void =>
    onChange({ ...closure, from, to: closure.to === closure.from ? from : closure.to });
  return (
    <Box
      role="group"
      aria-label={label}
      sx={{ display: 'flex', flexWrap: 'wrap', alignItems: 'start', columnGap: 1 }}
    >
      <TextField
        {...dateProps}
        label="First day"
        value={closure.from}
        onChange={(event) => setFirstDay(event.target.value)}
        error={!!errors?.from}
        helperText={errors?.from?.message}
      />
      <TextField
        {...dateProps}
        label="Last day"
        value={closure.to}
        onChange={(event) => onChange({ ...closure, to: event.target.value })}
        error={!!errors?.to}
        helperText={errors?.to?.message}
      />
      <TextField
        label="Reason"
        value={closure.reason}
        onChange={(event) => onChange({ ...closure, reason: event.target.value })}
        error={!!errors?.reason}
        helperText={errors?.reason?.message}
        sx={{ flex: '1 1 8rem' }}
      />
      <IconButton aria-label={`Remove ${label.toLowerCase()}`} onClick={onRemove} sx={{ mt: 1.25 }}>
        <RemoveIcon fontSize="small" />
      </IconButton>
    </Box>
  );
}

export function ClosuresInput({ source, label }: InputProps): ReactNode {
  const { field, fieldState } = useController({ name: source });
  const closures = (field.value as Closure[] | null) ?? [];
  const errors = fieldState.error as FieldErrors<Closure>[] | undefined;
  return (
    <InputGroup label={label} hint="Holidays and other days when it doesn't open.">
      {closures.map((closure, index) => (
        <ClosureRow
          key={index}
          label={`Closure ${index + 1}`}
          closure={closure}
          errors={errors?.[index]}
          onChange={(changed) => field.onChange(closures.with(index, changed))}
          onRemove={() => field.onChange(closures.toSpliced(index, 1))}
        />
      ))}
      <Button
        size="small"
        variant="outlined"
        startIcon={<AddIcon />}
        onClick={() => field.onChange([...closures, { from: '', to: '', reason: '' }])}
        sx={{ mt: 0.5 }}
      >
        Add a closure
      </Button>
    </InputGroup>
  );
}
