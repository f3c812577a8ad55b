import { addDays, dateAt, type IsoDate, mondayOf } from '@campus/core/campus-time';
import {
  type ClassSession,
  getClassDay,
  listClassDays,
  listUntimedCourses,
} from '@campus/core/features/schedule/class-days';
import type { Schedule } from '@campus/core/features/schedule/contract';
import type { ReactNode } from 'react';
import { useCampus, useNow, usePreference } from '../../data';
import { NotificationBanner, useGo } from '../../shell';
import { type Option, Segments } from '../../ui';
import { classRemindersPreference } from './class-reminders';
import { DayList } from './day-list';
import { DayStrip } from './day-strip';
import { ExceptionBanner } from './exception-banner';
import { ReminderSettings } from './reminder-settings';
import { UntimedCourses } from './untimed-courses';
import { scheduleViewPreference } from './view-preference';
import { WeekGrid } from './week-grid';
import { WeekPager } from './week-pager';

const viewOptions: Option<'day' | 'week'>[] = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
];

interface TimetableProps {
  schedule: Schedule;
  date: IsoDate;
  onSelectDate: (date: IsoDate) => void;
}

export function Timetable({ schedule, date, onSelectDate }: TimetableProps): ReactNode {
  const { zone } = useCampus();
  const today = dateAt(zone, useNow());
  const [view, setView] = usePreference(scheduleViewPreference);
  const [hasReminders] = usePreference(classRemindersPreference);
  const go = useGo();
  const day = getClassDay(schedule, date, zone);
  const week = listClassDays(schedule, mondayOf(date), addDays(mondayOf(date), 6), zone);
  const visibleDays = view === 'day' ? [day] : week;
  const exceptions = [...new Set(visibleDays.flatMap(({ exception }) => exception ?? []))];

  /** A session with no building opens in the day list, which shows all of its details. */
  function openSession(session: ClassSession): void {
    if (session.buildingId) return go('Building', { id: session.buildingId });
    onSelectDate(session.date);
    setView('day');
  }

  return (
    <>
      <Segments label="View" options={viewOptions} value={view} onChange={setView} />
      <WeekPager date={date} today={today} onChange={onSelectDate} />
      {view === 'day' && <DayStrip week={week} selectedDate={date} today={today} onChange={onSelectDate} />}
      {exceptions.map((exception) => (
        <ExceptionBanner key={exception.id} exception={exception} />
      ))}
      {view === 'day' ? (
        <DayList key={date} schedule={schedule} day={day} onSelectDate={onSelectDate} />
      ) : (
        <WeekGrid week={week} onPress={openSession} />
      )}
      <UntimedCourses courses={listUntimedCourses(schedule, date)} />
      <ReminderSettings />
      {hasReminders && <NotificationBanner />}
    </>
  );
}
