import { dateAt } from '@campus/core/campus-time';
import { leadChoices, type Refusal } from '@campus/core/features/reminders/contract';
import { getNotifyTime, isForDeparture, refusalMessages } from '@campus/core/features/reminders/rules';
import type { ShuttleStop } from '@campus/core/features/shuttles/contract';
import type { Departure } from '@campus/core/features/shuttles/departures';
import { getRouteName } from '@campus/core/features/shuttles/route-name';
import { describeHeadsign, formatDepartureTime } from '@campus/core/features/shuttles/wording';
import { type ReactNode, useState } from 'react';
import * as z from 'zod/mini';
import { preference, useCampus, useNow, usePreference, useRuntime } from '../../data';
import { NotificationBanner, useNotificationStatus } from '../../shell';
import { Banner, Button, Card, ChoiceRows, Sheet, Text } from '../../ui';
import { addReminder, deleteReminders } from './reminder-store';
import { useReminders } from './use-reminders';

const lastLeadMinutes = preference('reminder-lead-minutes', z.literal(leadChoices), 10);

export interface ReminderTarget {
  departure: Departure;
  stop: ShuttleStop;
}

/** Sets the reminder for one departure, or shows the one that is set. */
export function ReminderSheet({
  departure,
  stop,
  onClose,
}: ReminderTarget & { onClose: () => void }): ReactNode {
  const runtime = useRuntime();
  const { zone, format } = useCampus();
  const now = useNow();
  const notifications = useNotificationStatus();
  const reminder = useReminders().find((candidate) => isForDeparture(candidate, departure));
  const [leadMinutes, setLeadMinutes] = usePreference(lastLeadMinutes);
  const [refusal, setRefusal] = useState<Refusal['reason']>();

  async function saveReminder(): Promise<void> {
    const reason = addReminder(runtime, departure, stop.name, leadMinutes);
    setRefusal(reason);
    if (!reason && notifications.status?.permission === 'unasked') await notifications.ask();
  }

  const leadOptions = leadChoices.map((minutes) => {
    const notifyAt = getNotifyTime(departure.departsAt, minutes);
    const detail = notifyAt > now ? `At ${format.time(notifyAt)}` : 'Already past';
    return { value: minutes, label: `${minutes} minutes before`, detail };
  });
  const origin = `${format.day(dateAt(zone, departure.departsAt), now)} from ${stop.name}`;

  return (
    <Sheet
      open
      title={`${formatDepartureTime(departure, format)} ${getRouteName(departure.route)}`}
      subtitle={[origin, describeHeadsign(departure.headsign)].filter(Boolean).join(' · ')}
      onClose={onClose}
    >
      {departure.approximate && (
        <Text kind="detail">This time is approximate, so get there a little early.</Text>
      )}
      {reminder ? (
        <>
          <Banner
            tone="success"
            title={`Reminder set for ${format.time(Date.parse(reminder.notifyAt))}`}
            message={`That's ${reminder.leadMinutes} minutes before the bus leaves.`}
          />
          <NotificationBanner />
        </>
      ) : (
        <Card>
          <ChoiceRows
            label="Remind me"
            options={leadOptions}
            value={leadMinutes}
            onChange={(minutes) => {
              setLeadMinutes(minutes);
              setRefusal(undefined);
            }}
          />
        </Card>
      )}
      {refusal && <Banner tone="danger" message={refusalMessages[refusal]} />}
      {reminder && (
        <Button
          kind="danger"
          label="Delete reminder"
          onPress={() => deleteReminders(runtime, [reminder.id])}
        />
      )}
      {/* One element for both states, so it keeps the focus, and a double tap cannot land on Delete. */}
      <Button label={reminder ? 'Done' : 'Save reminder'} onPress={reminder ? onClose : saveReminder} />
    </Sheet>
  );
}
