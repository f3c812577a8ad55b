import { createRoot } from 'react-dom/client';
import { createBrowserRouter, RouterProvider } from 'react-router-dom';
import { features } from './features';
import { session } from './session/session';
import { Console } from './shell/console';

const signInResult = await session.start();
if (signInResult?.note) history.replaceState(null, '', signInResult.note);

const pages = features.flatMap((feature) => feature.pages);
const router = createBrowserRouter(
  [{ path: '*', element: <Console pages={pages} signInOutcome={signInResult?.outcome} /> }],
  { basename: '/console' },
);
const root = document.getElementById('root');
if (root) createRoot(root).render(<RouterProvider router={router} />);
