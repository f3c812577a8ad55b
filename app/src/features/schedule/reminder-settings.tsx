import { DEFAULT_LEAD_MINUTES } from '@campus/core/features/schedule/reminders';
import type { ReactNode } from 'react';
import { usePreference } from '../../data';
import { useNotificationStatus } from '../../shell';
import { Card, Section, SwitchRow } from '../../ui';
import { classRemindersPreference } from './class-reminders';

export function ReminderSettings(): ReactNode {
  const [isEnabled, setIsEnabled] = usePreference(classRemindersPreference);
  const { ask: requestPermission } = useNotificationStatus();

  async function toggleReminders(enabled: boolean): Promise<void> {
    setIsEnabled(enabled);
    if (enabled) await requestPermission();
  }

  return (
    <Section title="Class reminders">
      <Card>
        <SwitchRow
          title="Remind me when to leave"
          detail={`In time for the walk, or ${DEFAULT_LEAD_MINUTES} minutes ahead when it isn't known`}
          value={isEnabled}
          onChange={toggleReminders}
        />
      </Card>
    </Section>
  );
}
