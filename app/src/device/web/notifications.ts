import { MINUTE } from '@campus/core/campus-time';
import type { DeviceNotifications, Notice, NotificationStatus, ScheduledNotice } from '../device';

const tapListeners = new Set<(path: string) => void>();
const onShow = new Set<Notification>();
let pending: readonly ScheduledNotice[] = [];
let timer: ReturnType<typeof setTimeout> | undefined;

const reportTap = (path: string): void => tapListeners.forEach((listener) => listener(path));

navigator.serviceWorker?.addEventListener('message', ({ data }: MessageEvent<{ tapped?: string }>) => {
  if (data.tapped) reportTap(data.tapped);
});

function status(): NotificationStatus {
  // Safari on an iPhone has no notifications until the app is added to the home screen.
  const permission = 'Notification' in window ? Notification.permission : 'denied';
  return { permission: permission === 'default' ? 'unasked' : permission, timing: 'while-open' };
}

async function show({ id, title, body, path }: Notice): Promise<void> {
  if (status().permission !== 'granted') return;
  // The tag keeps two open tabs from alerting twice.
  const options = { body, tag: id, data: path, icon: '/icons/192.png' };
  try {
    const notification = new Notification(title, options);
    onShow.add(notification);
    notification.onclose = () => onShow.delete(notification);
    notification.onclick = () => {
      focus();
      reportTap(path);
    };
  } catch {
    // Phones' browsers let only the service worker notify.
    await (await navigator.serviceWorker.getRegistration())?.showNotification(title, options);
  }
}

function showDue(): void {
  const now = Date.now();
  for (const notice of pending) if (notice.at <= now) void show(notice);
  pending = pending.filter(({ at }) => at > now);
  clearTimeout(timer);
  // A timer stands still while the computer sleeps, so none is set for long.
  if (pending.length > 0) timer = setTimeout(showDue, Math.min(MINUTE, ...pending.map(({ at }) => at - now)));
}

export const notifications: DeviceNotifications = {
  status: () => Promise.resolve(status()),
  async askPermission() {
    if (status().permission === 'unasked') await Notification.requestPermission();
    return status();
  },
  show,
  schedule(notices) {
    // A new plan leaves out what is due this instant, which must still be shown.
    showDue();
    pending = notices;
    showDue();
    return Promise.resolve();
  },
  async clear() {
    pending = [];
    const registration = await navigator.serviceWorker?.getRegistration();
    for (const shown of [...onShow, ...((await registration?.getNotifications()) ?? [])]) shown.close();
  },
  onTap(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};
