import type { Endpoint } from '@campus/core/api/endpoint';
import type { SignInOutcome } from '@campus/core/features/accounts/sign-in-flow';
import { getConfig } from '@campus/core/features/config/contract';
import { getEditor } from '@campus/core/features/grants/contract';
import { type ReactNode, useMemo } from 'react';
import { AdminContext, defaultI18nProvider, memoryStore } from 'react-admin';
import { CssBaseline } from '@mui/material';
import { queryClient } from '../data/api';
import { contentProvider } from '../data/content-provider';
import { useApiQuery } from '../data/use-api';
import { useSession } from '../session/session';
import { QueryView } from '../ui/query-view';
import { darkTheme, lightTheme } from '../ui/theme';
import type { Page } from './feature';
import { SignInPage } from './sign-in-page';
import { PagesContext } from './use-pages';
import { Workspace } from './workspace';

const store = memoryStore();

/** Waits for a reply that every page needs. Once there is one, a failed refresh is for the page to report. */
function After({ endpoint, children }: { endpoint: Endpoint; children: ReactNode }): ReactNode {
  const query = useApiQuery(endpoint, {});
  return query.data ? children : <QueryView query={query}>{() => null}</QueryView>;
}

interface Props {
  pages: Page[];
  signInOutcome?: SignInOutcome;
  alternativeSignIn: ReactNode;
}

export function Console({ pages, signInOutcome, alternativeSignIn }: Props): ReactNode {
  const { status, profile } = useSession();
  const dataProvider = useMemo(
    () => contentProvider(pages.flatMap(({ content }) => content?.type ?? [])),
    [pages],
  );
  return (
    <AdminContext
      dataProvider={dataProvider}
      queryClient={queryClient}
      store={store}
      i18nProvider={defaultI18nProvider}
      lightTheme={lightTheme}
      darkTheme={darkTheme}
    >
      <CssBaseline enableColorScheme />
      <PagesContext value={pages}>
        <After endpoint={getConfig}>
          {status === 'signed-in' ? (
            <After key={profile.id} endpoint={getEditor}>
              <Workspace />
            </After>
          ) : (
            <SignInPage lastOutcome={signInOutcome}>{alternativeSignIn}</SignInPage>
          )}
        </After>
      </PagesContext>
    </AdminContext>
  );
}
