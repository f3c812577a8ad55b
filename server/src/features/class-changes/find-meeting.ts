import { ApiError } from '@campus/core/api/errors';
import type { MeetingKey } from '@campus/core/features/class-changes/contract';
import { isChangeable } from '@campus/core/features/class-changes/rules';
import { type PlannedMeeting, listPlannedMeetings } from '@campus/core/features/schedule/class-days';
import type { Schedule } from '@campus/core/features/schedule/contract';
import type { Context } from '../../context';
import type { Viewer } from '../../http/gate';
import { readSchedule } from '../schedule/read-schedule';

/** The meeting, if the registrar lists the viewer as its instructor and it can still be changed. */
export async function findOwnMeeting(
  context: Context,
  viewer: Viewer,
  { courseId, date, startTime }: MeetingKey,
): Promise<PlannedMeeting & { schedule: Schedule }> {
  const schedule = await readSchedule(context, viewer.universityId);
  const course = schedule.courses.find(({ id, role }) => id === courseId && role === 'instructor');
  if (!course) throw new ApiError('forbidden', 'Only its instructor can change a class.');
  const meeting = listPlannedMeetings(schedule, course, date).find(
    ({ usual }) => usual.startTime === startTime,
  );
  if (!meeting) throw new ApiError('not_found', "The class doesn't meet at that time.");
  if (!isChangeable(meeting, context.clock.now(), context.campus.zone))
    throw new ApiError('refused', 'That class is already over.');
  return { ...meeting, schedule };
}
