import { fieldLabel } from '@campus/core/content/field-text';
import { Alert, AlertTitle } from '@mui/material';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';

export function FaultSummary(): ReactNode {
  const faults = Object.entries(useFormState().errors);
  if (faults.length === 0) return null;
  return (
    <Alert severity="error">
      <AlertTitle>Not saved yet</AlertTitle>
      {faults.map(([name, fault]) => (
        <div key={name}>
          {fieldLabel(name)}:{' '}
          {typeof fault?.message === 'string' ? fault.message : 'Check what is marked below'}
        </div>
      ))}
    </Alert>
  );
}
