import { MINUTE } from '@campus/core/campus-time';
import { isCancelled } from '@campus/core/features/reminders/rules';
import { getTimetable } from '@campus/core/features/shuttles/contract';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useCampus, usePublic, useRuntime } from '../../data';
import { useSession } from '../../session';
import { useScheduledNotices } from '../../shell';
import { toast } from '../../ui';
import { buildNotices } from './reminder-notices';
import { cancelDroppedReminders, type SyncContext, syncWithAccount } from './sync-reminders';
import { useStoredReminders } from './use-reminders';

const RETRY_INTERVAL = MINUTE;

/** Schedules the reminders' notifications, syncs them with the account and checks them against the timetable. */
export function RemindersBackground(): null {
  const runtime = useRuntime();
  const { format } = useCampus();
  const { status, profile } = useSession();
  const reminders = useStoredReminders();
  const context = useMemo((): SyncContext => ({ runtime, format, alertUser: toast.info }), [runtime, format]);

  useScheduledNotices('shuttles', buildNotices(reminders, format));

  // As a query, the sync also reruns on reconnect, on foregrounding and on pull to refresh.
  useQuery({
    queryKey: [
      'reminder-sync',
      profile?.id,
      reminders.map((reminder) => [reminder.id, isCancelled(reminder)]),
    ],
    queryFn: () => syncWithAccount(context).then(() => null),
    enabled: status === 'signed-in',
    gcTime: 0,
    refetchInterval: ({ state }) => (state.error ? RETRY_INTERVAL : false),
  });

  const timetable = usePublic(getTimetable, {}, { enabled: reminders.length > 0 }).data;
  useEffect(() => {
    if (timetable) cancelDroppedReminders(context, timetable).catch(console.warn);
  }, [context, timetable, reminders]);

  return null;
}
