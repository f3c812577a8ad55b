import type { RichText } from '@campus/core/rich-text';
import { Box, FormHelperText, Skeleton, Typography } from '@mui/material';
import { lazy, type ReactNode, Suspense } from 'react';
import { useInput } from 'react-admin';
import type { InputProps } from './input-props';

const TextEditor = lazy(async () => ({ default: (await import('./rich-text/text-editor')).TextEditor }));

export function RichTextInput({ source, label, helperText }: InputProps): ReactNode {
  const { field, fieldState } = useInput({ source });
  return (
    <Box sx={{ mb: 1 }}>
      <Typography variant="overline" component="div">
        {label}
      </Typography>
      <Suspense fallback={<Skeleton variant="rounded" height={240} />}>
        <TextEditor label={label} initial={(field.value || []) as RichText} onChange={field.onChange} />
      </Suspense>
      <FormHelperText error={fieldState.invalid} sx={{ mx: 1.75 }}>
        {fieldState.error?.message ?? helperText ?? ' '}
      </FormHelperText>
    </Box>
  );
}
