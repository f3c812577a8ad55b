import { changedFields } from '@campus/core/content/changed-fields';
import type { Entry, Values } from '@campus/core/content/entry';
import { Alert, AlertTitle, Button } from '@mui/material';
import type { ReactNode } from 'react';
import type { UnsavedWork } from '../../session/unsaved-work';
import { FieldValue } from '../field-value';

interface Props {
  work: UnsavedWork;
  entry: Entry | undefined;
  saved: Values;
  onDiscard: () => void;
}

/** Says that the form holds earlier typing, and what someone else has saved since. */
export function UnsavedNotice({ work, entry, saved, onDiscard }: Props): ReactNode {
  const discard = (
    <Button color="inherit" size="small" onClick={onDiscard} sx={{ whiteSpace: 'nowrap' }}>
      Discard mine
    </Button>
  );
  if (!entry || entry.version === work.version)
    return (
      <Alert severity="info" action={discard}>
        Your unsaved changes are back as you left them.
      </Alert>
    );

  const contested = changedFields(work.base, saved).filter((name) => name in work.changes);
  return (
    <Alert severity="warning" action={discard}>
      <AlertTitle>{entry.updatedBy} saved a newer version</AlertTitle>
      Your changes are below, on top of theirs, and are not saved yet.{' '}
      {contested.length > 0
        ? 'Saving now replaces this of theirs:'
        : "They don't overlap, so saving keeps both."}
      {contested.map((name) => (
        <FieldValue key={name} name={name} value={saved[name]} />
      ))}
    </Alert>
  );
}
