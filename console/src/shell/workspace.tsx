import LostIcon from '@mui/icons-material/SearchOffOutlined';
import { Button, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { AdminUI, Resource } from 'react-admin';
import { session, useSession } from '../session/session';
import { useEditor } from '../session/use-editor';
import { EmptyState } from '../ui/empty-state';
import { PageFrame } from '../ui/page-frame';
import { Doorway } from './doorway';
import { Layout } from './layout';
import { usePages } from './use-pages';

function NoAccess(): ReactNode {
  const universityId = useSession().profile?.universityId;
  return (
    <Doorway>
      <Typography>
        You are signed in as {useEditor().name}, who has no areas to edit. Ask one of the app's admins for
        access.{universityId && ` They will need your university id, ${universityId}.`}
      </Typography>
      <Button variant="outlined" onClick={() => void session.signOut()}>
        Sign out
      </Button>
    </Doorway>
  );
}

function NoSuchPage(): ReactNode {
  return (
    <PageFrame title="Not available">
      <EmptyState icon={LostIcon} title="This page isn't among yours">
        The address may be wrong, or it may belong to an area that you don't edit. An admin can give you
        access.
      </EmptyState>
    </PageFrame>
  );
}

export function Workspace(): ReactNode {
  const pages = usePages();
  if (pages.length === 0) return <NoAccess />;
  return (
    <AdminUI
      disableTelemetry
      loginPage={false}
      authCallbackPage={false}
      layout={Layout}
      catchAll={NoSuchPage}
      dashboard={pages.find(({ path }) => !path)?.Component}
    >
      {pages
        .filter(({ path }) => path)
        .map(({ path, Component, content }) => (
          <Resource key={path} name={path} list={Component} edit={content?.Editor} create={content?.Editor} />
        ))}
    </AdminUI>
  );
}
