import { getMySchedule } from '@campus/core/features/schedule/contract';
import type { AppFeature } from '../../shell/feature';
import { ClassReminders, syncClassReminders } from './class-reminders';
import { ClassesCard } from './classes-card';

declare module '../../shell/feature' {
  interface Screens {
    Schedule: { date?: string };
  }
}

export const schedule: AppFeature = {
  screens: {
    Schedule: {
      path: 'schedule',
      title: 'Schedule',
      access: 'member',
      load: async () => (await import('./schedule-screen')).ScheduleScreen,
    },
  },
  cards: [{ id: 'classes', title: 'Classes', access: 'member', Card: ClassesCard }],
  offline: [getMySchedule],
  keptUntilSignOut: [getMySchedule],
  notificationSettings: {
    access: 'member',
    load: async () => (await import('./reminder-settings')).ReminderSettings,
  },
  Background: ClassReminders,
  backgroundWork: syncClassReminders,
};
