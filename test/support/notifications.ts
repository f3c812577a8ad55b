import type { BrowserContext } from '@playwright/test';

export interface ShownNotification {
  title: string;
  body: string | undefined;
  /** The page's clock, as an ISO instant. */
  shownAt: string;
}

/** Grants the notification permission, and appends each notification that a page shows to the returned array. */
export async function recordNotifications(context: BrowserContext) {
  const notifications: ShownNotification[] = [];
  await context.grantPermissions(['notifications']);
  await context.exposeFunction('reportNotification', (shown: ShownNotification) => notifications.push(shown));
  await context.addInitScript(() => {
    window.Notification = class extends Notification {
      constructor(title: string, options?: NotificationOptions) {
        super(title, options);
        Reflect.get(
          window,
          'reportNotification',
        )({ title, body: options?.body, shownAt: new Date().toISOString() });
      }
    };
  });
  return notifications;
}
