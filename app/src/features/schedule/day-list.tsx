import { HOUR, instantOf, type IsoDate } from '@campus/core/campus-time';
import { isChangeable } from '@campus/core/features/class-changes/rules';
import { type ClassDay, type ClassSession, isActiveSession } from '@campus/core/features/schedule/class-days';
import type { Schedule } from '@campus/core/features/schedule/contract';
import { planWalkFromPreviousSession } from '@campus/core/features/schedule/leave-by';
import { findNextClass } from '@campus/core/features/schedule/next-class';
import { describeWalk, formatCountdown } from '@campus/core/features/schedule/wording';
import Coffee from 'lucide-react-native/icons/coffee';
import Footprints from 'lucide-react-native/icons/footprints';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { useCampus, useNow } from '../../data';
import { Card, EmptyState, IconButton } from '../../ui';
import { ChangeClassSheet } from '../class-changes/change-class-sheet';
import { type BadgeProps, SessionRow } from './session-row';
import { useWalkMinutes } from './use-walk-minutes';

interface DayListProps {
  schedule: Schedule;
  day: ClassDay;
  onSelectDate: (date: IsoDate) => void;
}

function EmptyDay({ schedule, day, onSelectDate }: DayListProps): ReactNode {
  const { zone, format } = useCampus();
  const nextDay = findNextClass(schedule, instantOf(zone, day.date), zone)?.day;
  return (
    <EmptyState
      icon={Coffee}
      message={`No classes on ${format.date(day.date, 'weekday')}`}
      action={
        nextDay && {
          label: `Next class: ${format.date(nextDay.date)}`,
          onPress: () => onSelectDate(nextDay.date),
        }
      }
    />
  );
}

export function DayList(props: DayListProps): ReactNode {
  const { schedule, day } = props;
  const { zone } = useCampus();
  const now = useNow();
  const getWalkMinutes = useWalkMinutes();
  const [editedSession, setEditedSession] = useState<ClassSession>();
  const hasStudentRole = schedule.courses.some(({ role }) => role === 'student');

  function getBadges(session: ClassSession): BadgeProps[] {
    const badges: BadgeProps[] = [];
    if (hasStudentRole && session.course.role === 'instructor')
      badges.push({ label: 'Teaching', tone: 'muted' });
    if (!isActiveSession(session) || session.startsAt <= now) return badges;
    if (session.startsAt <= now + HOUR)
      badges.push({ label: `Starts ${formatCountdown(session.startsAt, now)}` });
    const plan = planWalkFromPreviousSession(day, session, getWalkMinutes);
    if (plan && plan.shortGapMinutes !== null)
      badges.push({ label: describeWalk(plan), tone: 'warning', icon: Footprints });
    return badges;
  }

  if (day.sessions.length === 0) return <EmptyDay {...props} />;
  return (
    <>
      <Card>
        {day.sessions.map((session) => (
          <SessionRow
            key={session.id}
            session={session}
            showsDetails
            extraBadges={getBadges(session)}
            action={
              session.course.role === 'instructor' &&
              isChangeable(session, now, zone) && (
                <IconButton
                  kind="tinted"
                  label={`Cancel or move ${session.course.code}`}
                  icon={Pencil}
                  onPress={() => setEditedSession(session)}
                />
              )
            }
          />
        ))}
      </Card>
      {editedSession && (
        <ChangeClassSheet
          schedule={schedule}
          session={editedSession}
          onClose={() => setEditedSession(undefined)}
        />
      )}
    </>
  );
}
