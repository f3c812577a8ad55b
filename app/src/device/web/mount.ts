import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { webMap } from './map-view';
import './page.css';
import { subscribeToErrors } from './uncaught-errors';
import { webDevice } from './web-device';

/** What a browser hands to the App. */
export const webHost = { device: webDevice, map: webMap, subscribeToErrors, reload: () => location.reload() };

export function mount(app: ReactNode): void {
  createRoot(document.getElementById('root') as HTMLElement).render(app);
}
