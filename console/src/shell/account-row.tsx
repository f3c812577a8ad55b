import { Button, Stack, Typography } from '@mui/material';
import { type ReactNode, useState } from 'react';
import { Confirm } from 'react-admin';
import { session } from '../session/session';
import { hasUnsavedWork } from '../session/unsaved-work';
import { useEditor } from '../session/use-editor';

export function AccountRow(): ReactNode {
  const [asking, setAsking] = useState(false);
  const signOut = (): void => void session.signOut();
  return (
    <Stack
      direction="row"
      sx={{ alignItems: 'center', pl: 2.75, pr: 1.5, py: 1.25, borderTop: 1, borderColor: 'divider' }}
    >
      <Typography variant="body2" noWrap sx={{ flex: 1, fontWeight: 600 }}>
        {useEditor().name}
      </Typography>
      <Button size="small" color="secondary" onClick={() => (hasUnsavedWork() ? setAsking(true) : signOut())}>
        Sign out
      </Button>
      <Confirm
        isOpen={asking}
        title={<>Sign out and lose your changes?</>}
        content={<>You have changes that are not saved. Signing out erases them from this browser.</>}
        onConfirm={signOut}
        onClose={() => setAsking(false)}
      />
    </Stack>
  );
}
