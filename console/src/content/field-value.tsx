import { fieldLabel, formatField } from '@campus/core/content/field-text';
import { shorten } from '@campus/core/rich-text';
import { Box, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { useCampus } from '../data/use-campus';
import { useContentType } from './use-content-type';

const MAX_TEXT_LENGTH = 240;

export function FieldValue({ name, value }: { name: string; value: unknown }): ReactNode {
  const { zone } = useCampus();
  const type = useContentType();
  const text = shorten(String(formatField(type ?? {}, name, value, zone)), MAX_TEXT_LENGTH);
  return (
    <Typography variant="body2" sx={{ mt: 0.5, overflowWrap: 'anywhere' }}>
      <Box component="span" sx={{ fontWeight: 600 }}>
        {fieldLabel(name)}:
      </Box>{' '}
      {text || <i>empty</i>}
    </Typography>
  );
}
