import PictureIcon from '@mui/icons-material/ImageOutlined';
import { Avatar, Box, Button, FormHelperText, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { TextInput, useInput } from 'react-admin';
import { useFormContext } from 'react-hook-form';
import { FileButton } from '../ui/file-button';
import type { InputProps } from './input-props';
import { PICTURE_TYPES, usePictureUpload } from './use-picture-upload';

export function PictureInput({
  source,
  altSource,
  label,
  helperText,
}: InputProps & { altSource: string }): ReactNode {
  const { field, fieldState } = useInput({ source });
  const { setValue } = useFormContext();
  const upload = usePictureUpload(field.onChange);
  const url = field.value as string;
  function remove(): void {
    field.onChange(null);
    setValue(altSource, null);
  }

  return (
    <Box role="group" aria-label={label} sx={{ display: 'flex', flexWrap: 'wrap', gap: 2, mt: 1, mb: 2.5 }}>
      <Avatar
        variant="rounded"
        src={url || undefined}
        alt=""
        sx={{ width: 168, height: 112, bgcolor: 'action.hover', color: 'text.secondary' }}
      >
        <PictureIcon />
      </Avatar>
      <Box sx={{ flex: '1 1 14rem', minWidth: 0 }}>
        <Typography variant="overline" component="div">
          {label}
        </Typography>
        <Box sx={{ display: 'flex', flexWrap: 'wrap', gap: 1, mb: 1 }}>
          <FileButton
            variant="outlined"
            size="small"
            accept={PICTURE_TYPES}
            loading={upload.isPending}
            onFile={upload.mutate}
          >
            {url ? 'Replace picture' : 'Choose a picture'}
          </FileButton>
          {url && (
            <Button size="small" color="secondary" onClick={remove}>
              Remove
            </Button>
          )}
        </Box>
        {url && (
          <TextInput
            source={altSource}
            label="Describe the picture"
            helperText="Read aloud to people who can't see it."
          />
        )}
        {(fieldState.error || !url) && (
          <FormHelperText error={fieldState.invalid}>
            {fieldState.error?.message ??
              helperText ??
              'It is resized for phones, and its camera and location details are removed.'}
          </FormHelperText>
        )}
      </Box>
    </Box>
  );
}
