import { campusFormat } from '@campus/core/campus-format';
import { getConfig } from '@campus/core/features/config/contract';
import { getTimetable } from '@campus/core/features/shuttles/contract';
import type { Runtime } from '../../data';
import { buildNotices } from './reminder-notices';
import { readReminders } from './reminder-store';
import { cancelDroppedReminders, type SyncContext, syncWithAccount } from './sync-reminders';

/** The background task's counterpart of `RemindersBackground`. */
export async function syncInBackground(runtime: Runtime): Promise<void> {
  const { zone, campus } = await runtime.read(getConfig, {});
  const format = campusFormat(zone, campus.locale, campus.currency);
  const context: SyncContext = {
    runtime,
    format,
    alertUser: (message) =>
      runtime.device.notifications.show({
        id: `reminder-warning ${message}`,
        channel: 'shuttles',
        title: 'Shuttle reminder removed',
        body: message,
        path: '/shuttles',
      }),
  };
  // A failed request, such as with an expired session, must not skip the steps after it.
  await syncWithAccount(context).catch(console.warn);
  await runtime
    .read(getTimetable, {})
    .then((timetable) => cancelDroppedReminders(context, timetable))
    .catch(console.warn);
  await runtime.notices.set('shuttles', buildNotices(readReminders(runtime), format));
}
