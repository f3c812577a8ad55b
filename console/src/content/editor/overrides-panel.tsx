import { changedFields } from '@campus/core/content/changed-fields';
import type { Values } from '@campus/core/content/entry';
import { fieldLabel } from '@campus/core/content/field-text';
import { Box, Button, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Panel } from '../../ui/panel';
import { FieldValue } from '../field-value';

export function OverridesPanel({
  imported,
  onChange,
}: {
  imported: Values;
  onChange: (values: Values) => void;
}): ReactNode {
  const values: Values = useWatch();
  const { publishAt, expireAt, ...fields } = values;
  return (
    <Panel title="From a file or feed">
      <Typography variant="body2" sx={{ color: 'text.secondary' }}>
        A field that you change stays as you left it. The others go on following the source.
      </Typography>
      {changedFields(imported, fields).map((name) => (
        <Box key={name} sx={{ mt: 1.5, pt: 1, borderTop: 1, borderColor: 'divider' }}>
          <Typography variant="overline" component="div">
            Changed here. The source says
          </Typography>
          <FieldValue name={name} value={imported[name]} />
          <Button
            size="small"
            variant="outlined"
            aria-label={`Follow the source for ${fieldLabel(name)}`}
            sx={{ mt: 1 }}
            onClick={() => onChange({ ...values, [name]: imported[name] ?? null })}
          >
            Follow the source
          </Button>
        </Box>
      ))}
    </Panel>
  );
}
