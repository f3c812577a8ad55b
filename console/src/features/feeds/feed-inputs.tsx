import { ApiError } from '@campus/core/api/errors';
import type { Feed } from '@campus/core/features/feeds/contract';
import { TextField } from '@mui/material';
import type { ReactNode } from 'react';

type FeedValues = Pick<Feed, 'name' | 'url'>;

interface FeedInputsProps {
  values: FeedValues;
  /** The last request's error. Its field messages are shown under the inputs. */
  error: Error | null;
  onChange: (changes: Partial<FeedValues>) => void;
}

export function FeedInputs({ values, error, onChange }: FeedInputsProps): ReactNode {
  const fieldErrors = error instanceof ApiError ? error.fields : undefined;
  return (
    <>
      <TextField
        autoFocus
        fullWidth
        label="Address"
        type="url"
        value={values.url}
        onChange={({ target }) => onChange({ url: target.value })}
        error={!!fieldErrors?.url}
        helperText={fieldErrors?.url ?? 'It starts with https:// or webcal://'}
      />
      <TextField
        fullWidth
        label="Name"
        value={values.name}
        onChange={({ target }) => onChange({ name: target.value })}
        error={!!fieldErrors?.name}
        helperText={fieldErrors?.name ?? 'Only editors see it.'}
      />
    </>
  );
}
