import { fieldLabel, fieldText } from '@campus/core/content/field-text';
import { shorten } from '@campus/core/rich-text';
import { Box, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { useCampus } from '../data/use-campus';

export function FieldValue({ name, value }: { name: string; value: unknown }): ReactNode {
  const text = shorten(fieldText(value, useCampus().zone), 240);
  return (
    <Typography variant="body2" sx={{ mt: 0.5, overflowWrap: 'anywhere' }}>
      <Box component="span" sx={{ fontWeight: 600 }}>
        {fieldLabel(name)}:
      </Box>{' '}
      {text || <i>empty</i>}
    </Typography>
  );
}
