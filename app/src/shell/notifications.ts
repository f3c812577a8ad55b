import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useRuntime } from '../data';
import type { ScheduledChannel } from '../data/notices';
import type { NotificationStatus, ScheduledNotice } from '../device/device';

const queryKey = ['notification-status'];

interface NotificationAccess {
  /** Undefined for the moment that it takes to ask the device. */
  status: NotificationStatus | undefined;
  ask: () => Promise<NotificationStatus>;
}

export function useNotificationStatus(): NotificationAccess {
  const { device, client } = useRuntime();
  // Someone who comes back from the system's settings may have changed it.
  const { data } = useQuery({ queryKey, queryFn: () => device.notifications.status(), staleTime: 0 });
  const ask = useCallback(async () => {
    const status = await device.notifications.askPermission();
    client.setQueryData(queryKey, status);
    return status;
  }, [device, client]);
  return { status: data, ask };
}

/** Keeps one channel's pending notices in step with a list. */
export function useScheduledNotices(channel: ScheduledChannel, notices: readonly ScheduledNotice[]): void {
  const planner = useRuntime().notices;
  const { status } = useNotificationStatus();
  // Compared as text, so that callers need not memoise their lists.
  const serializedNotices = JSON.stringify(notices);
  useEffect(() => {
    if (status) void planner.set(channel, JSON.parse(serializedNotices) as ScheduledNotice[]);
  }, [planner, channel, serializedNotices, status]);
}
