import { changedFields } from '@campus/core/content/changed-fields';
import type { Revision, Values } from '@campus/core/content/entry';
import { shapeOf } from '@campus/core/content/fill-blanks';
import { Box, ListItem, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { useCampus } from '../../data/use-campus';
import { StatusChip } from '../../ui/status-chip';
import { FieldValue } from '../field-value';
import { statusLooks } from '../status';
import { useContentType } from '../use-content-type';

const getValues = ({ fields, publishAt, expireAt }: Revision): Values => ({
  ...fields,
  showFrom: publishAt,
  hideAfter: expireAt,
});

interface Props {
  revision: Revision;
  before: Revision | undefined;
  children: ReactNode;
}

/** Who made a version and when, and what it changed. */
export function RevisionRow({ revision, before, children }: Props): ReactNode {
  const { when } = useCampus();
  const type = useContentType();
  const values = getValues(revision);
  const changedNames = changedFields(before ? getValues(before) : {}, values);
  // jsonb orders keys by length, so the schema supplies the display order.
  const orderedNames = Object.keys({ ...(type && shapeOf(type.fields)), ...values });
  return (
    <ListItem
      disableGutters
      sx={{ display: 'block', py: 2, '& + &': { borderTop: 1, borderColor: 'divider' } }}
    >
      <Box sx={{ display: 'flex', flexWrap: 'wrap', alignItems: 'center', gap: 1.5 }}>
        <Box sx={{ mr: 'auto' }}>
          <Typography sx={{ fontWeight: 600 }}>{revision.updatedBy}</Typography>
          <Typography variant="body2" sx={{ color: 'text.secondary' }}>
            Version {revision.version} · {when(revision.updatedAt)}
          </Typography>
        </Box>
        <StatusChip {...statusLooks[revision.status]} />
        {children}
      </Box>
      {orderedNames
        .filter((name) => changedNames.includes(name))
        .map((name) => (
          <FieldValue key={name} name={name} value={values[name]} />
        ))}
    </ListItem>
  );
}
