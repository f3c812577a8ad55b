import { createElement } from 'react';
import { App } from './src/app';
import { mount, webHost } from './src/device/web/mount';

// The service worker fetches the whole app, so it waits until the first screen has had the network.
const INSTALL_AFTER_MS = 3000;

function installLater(): void {
  setTimeout(
    () => void navigator.serviceWorker?.register('/app/sw.js').catch(console.warn),
    INSTALL_AFTER_MS,
  );
}

mount(createElement(App, { ...webHost, onReady: installLater }));
