import { createRoot } from 'react-dom/client';
import { createBrowserRouter, RouterProvider } from 'react-router-dom';
import { features } from './features';
import { EmailCodeSignIn } from './features/grants/email-code-sign-in';
import { session } from './session/session';
import { Console } from './shell/console';

const signInResult = await session.start();
if (signInResult?.note) history.replaceState(null, '', signInResult.note);

const pages = features.flatMap((feature) => feature.pages);
const router = createBrowserRouter(
  [
    {
      path: '*',
      element: (
        <Console
          pages={pages}
          signInOutcome={signInResult?.outcome}
          alternativeSignIn={<EmailCodeSignIn />}
        />
      ),
    },
  ],
  { basename: '/console' },
);
const root = document.getElementById('root');
if (root) createRoot(root).render(<RouterProvider router={router} />);
