import { isoDate } from '@campus/core/api/schemas';
import { dateAt, type IsoDate } from '@campus/core/campus-time';
import { findCalendarEntry, hasRemainingClasses } from '@campus/core/features/schedule/class-days';
import { getInitialDate } from '@campus/core/features/schedule/next-class';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { useCampus, useNow, usePreference, useZoneNote } from '../../data';
import { Loaded, useGo, useSetParams } from '../../shell';
import { EmptyState, IconButton, Screen } from '../../ui';
import { useSchedule } from './queries';
import { Timetable } from './timetable';
import { scheduleViewPreference } from './view-preference';

export function ScheduleScreen(params: { date?: string }): ReactNode {
  const { zone } = useCampus();
  const now = useNow();
  const query = useSchedule();
  const [view] = usePreference(scheduleViewPreference);
  const zoneNote = useZoneNote();
  const go = useGo();
  const setParams = useSetParams<'Schedule'>();

  const today = dateAt(zone, now);
  const initialDate = query.data ? getInitialDate(query.data, now, zone) : today;
  const date = isoDate.safeParse(params.date).data ?? initialDate;
  const term = query.data && findCalendarEntry(query.data, 'term', date);

  // `initialDate` stays out of the params, so a screen left open overnight advances with it.
  const selectDate = (selected: IsoDate): void =>
    setParams({ date: selected === initialDate ? undefined : selected });

  return (
    <Screen
      refreshable
      wide={view === 'week'}
      subtitle={[term?.name, zoneNote].filter(Boolean).join(' · ')}
      actions={
        <IconButton
          label="Add classes to my calendar"
          icon={CalendarPlus}
          onPress={() => go('CalendarSubscription')}
        />
      }
    >
      <Loaded query={query}>
        {(schedule) =>
          hasRemainingClasses(schedule, today) ? (
            <Timetable schedule={schedule} date={date} onSelectDate={selectDate} />
          ) : (
            <EmptyState
              icon={CalendarCheck}
              message="No classes this term"
              detail="Classes appear here once the registrar lists you in them."
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
