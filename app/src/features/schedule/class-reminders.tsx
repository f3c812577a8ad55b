import { campusFormat } from '@campus/core/campus-format';
import { HOUR, MINUTE } from '@campus/core/campus-time';
import { listBuildings } from '@campus/core/features/buildings/contract';
import { getConfig } from '@campus/core/features/config/contract';
import { getMySchedule, type Schedule } from '@campus/core/features/schedule/contract';
import { findNextClass } from '@campus/core/features/schedule/next-class';
import { DEFAULT_LEAD_MINUTES, planClassReminders } from '@campus/core/features/schedule/reminders';
import { type ReactNode, useMemo } from 'react';
import * as z from 'zod/mini';
import { preference, type Runtime, useCampus, useNow, usePreference } from '../../data';
import { useScheduledNotices } from '../../shell';
import { loadWalker } from '../map/use-walk';
import { useSchedule } from './queries';
import { useWalkFromDevice } from './use-walk-from-device';
import { createWalkLookup, useWalkMinutes } from './use-walk-minutes';

/** A position taken longer than this before a class doesn't predict where the walk will start. */
const POSITION_WINDOW_MS = HOUR;

export const classRemindersPreference = preference('class-reminders', z.boolean(), false, 'personal');

function EnabledReminders({ schedule }: { schedule: Schedule }): null {
  const { zone, format } = useCampus();
  const now = useNow();
  const getWalkMinutes = useWalkMinutes();
  const next = useMemo(() => findNextClass(schedule, now, zone), [schedule, now, zone]);
  const imminent = next && next.session.startsAt <= now + POSITION_WINDOW_MS ? next : undefined;
  const plan = useWalkFromDevice(imminent, {
    enabled: !!imminent,
    // A position taken during the walk would postpone a reminder that has already fired, and repeat it.
    pollUntil: imminent && imminent.session.startsAt - DEFAULT_LEAD_MINUTES * MINUTE,
  });
  const nextWalk = imminent && plan && { sessionId: imminent.session.id, plan };
  useScheduledNotices(
    'classes',
    planClassReminders(schedule, { now, zone, format, getWalkMinutes, nextWalk }),
  );
  return null;
}

function DisabledReminders(): null {
  useScheduledNotices('classes', []);
  return null;
}

/** Keeps the device's pending class notifications in sync with the schedule while the app is open. */
export function ClassReminders(): ReactNode {
  const [isEnabled] = usePreference(classRemindersPreference);
  const schedule = useSchedule().data;
  if (!isEnabled) return <DisabledReminders />;
  return schedule && <EnabledReminders schedule={schedule} />;
}

/** The background task's equivalent of `ClassReminders`. It doesn't read the device's position. */
export async function syncClassReminders(runtime: Runtime): Promise<void> {
  const { preferences, read, notices, device } = runtime;
  if (!preferences.get(classRemindersPreference)) return;
  const [{ campus, zone }, schedule, buildings, walker] = await Promise.all([
    read(getConfig, {}),
    read(getMySchedule, {}),
    read(listBuildings, {}),
    loadWalker(runtime),
  ]);
  // A sign-out during the reads clears the preference, and must leave no notification scheduled.
  if (!preferences.get(classRemindersPreference)) return;
  const reminders = planClassReminders(schedule, {
    now: device.now(),
    zone,
    format: campusFormat(zone, campus.locale, campus.currency),
    getWalkMinutes: createWalkLookup(buildings.items, walker),
  });
  await notices.set('classes', reminders);
}
