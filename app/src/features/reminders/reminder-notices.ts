import type { CampusFormat } from '@campus/core/campus-format';
import type { Reminder } from '@campus/core/features/reminders/contract';
import { isCancelled } from '@campus/core/features/reminders/rules';
import type { ScheduledNotice } from '../../device/device';

export function buildNotices(reminders: readonly Reminder[], format: CampusFormat): ScheduledNotice[] {
  return reminders
    .filter((reminder) => !isCancelled(reminder))
    .map(({ id, routeName, stopId, stopName, departsAt, leadMinutes, notifyAt }) => ({
      id: `reminder-${id}`,
      channel: 'shuttles',
      title: `${routeName} leaves in ${leadMinutes} minutes`,
      body: `${format.time(Date.parse(departsAt))} from ${stopName}`,
      path: `/shuttles/stops/${encodeURIComponent(stopId)}`,
      at: Date.parse(notifyAt),
    }));
}
