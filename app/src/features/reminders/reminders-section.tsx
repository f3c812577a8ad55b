import { dateAt } from '@campus/core/campus-time';
import type { Reminder } from '@campus/core/features/reminders/contract';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useCampus, useNow, usePreference, useRuntime } from '../../data';
import { NotificationBanner, useGo } from '../../shell';
import { Banner, Card, IconButton, Row, Section, Text, toast } from '../../ui';
import { deleteReminders, reminderWarnings } from './reminder-store';
import { useReminders } from './use-reminders';

function ReminderRow({ reminder }: { reminder: Reminder }): ReactNode {
  const runtime = useRuntime();
  const { zone, format } = useCampus();
  const now = useNow();
  const go = useGo();
  const title = `${format.time(Date.parse(reminder.departsAt))} ${reminder.routeName}`;
  const notifyAt = Date.parse(reminder.notifyAt);
  const notifyDate = dateAt(zone, notifyAt);
  const daySuffix = notifyDate > dateAt(zone, now) ? ` · ${format.day(notifyDate, now)}` : '';

  function deleteReminder(): void {
    void deleteReminders(runtime, [reminder.id]);
    toast.success('Reminder deleted');
  }

  return (
    <Row
      title={title}
      detail={`From ${reminder.stopName}`}
      icon={BellRing}
      onPress={() => go('Stop', { id: reminder.stopId })}
      action={
        <IconButton
          label={`Delete reminder for ${title}`}
          icon={Trash}
          tone="muted"
          onPress={deleteReminder}
        />
      }
    >
      <Text kind="detail" tone="brand" bold>
        {`${reminder.status === 'sent' ? 'Alert was' : 'Alert'} at ${format.time(notifyAt)}${daySuffix}`}
      </Text>
    </Row>
  );
}

export function RemindersSection(): ReactNode {
  const reminders = useReminders();
  const [warnings, setWarnings] = usePreference(reminderWarnings);
  if (reminders.length === 0 && warnings.length === 0) return null;
  return (
    <Section title="Reminders">
      {warnings.map((message) => (
        <Banner
          key={message}
          tone="warning"
          message={message}
          action={{
            label: 'Dismiss',
            onPress: () => setWarnings(warnings.filter((other) => other !== message)),
          }}
        />
      ))}
      {reminders.length > 0 && (
        <>
          <NotificationBanner />
          <Card>
            {reminders.map((reminder) => (
              <ReminderRow key={reminder.id} reminder={reminder} />
            ))}
          </Card>
        </>
      )}
    </Section>
  );
}
