// Part of the service worker: it passes a tap on one of its notifications to the page.
self.addEventListener('notificationclick', (event) => {
  const path = event.notification.data;
  event.notification.close();
  event.waitUntil(
    self.clients.matchAll({ type: 'window' }).then(([page]) => {
      if (!page) return self.clients.openWindow(`/app${path}`);
      page.postMessage({ tapped: path });
      return page.focus();
    }),
  );
});
