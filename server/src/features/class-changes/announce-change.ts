import { randomUUID } from 'node:crypto';
import type { CampusFormat } from '@campus/core/campus-format';
import type { PlannedMeeting } from '@campus/core/features/schedule/class-days';
import { describeDifference, describePlace } from '@campus/core/features/schedule/wording';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import type { Viewer } from '../../http/gate';
import { announceTo } from '../announcements/announce';

function wordingOf(
  { course, usual, change }: PlannedMeeting,
  format: CampusFormat,
): [title: string, body: string] {
  const day = format.date(usual.date);
  const subject = `The ${format.clockTime(usual.startTime)} class`;
  if (!change)
    return [
      `${course.code} is back to normal on ${day}`,
      `${subject} meets as usual: ${describePlace(usual)}.`,
    ];
  if (!change.movedTo)
    return [`${course.code} is cancelled on ${day}`, `${subject} won't meet. ${change.note}`];
  return [
    `${course.code} has moved on ${day}`,
    `${subject} moves to ${describeDifference(change.movedTo, usual, format)}. ${change.note}`,
  ];
}

/** Tells everyone else in the class how the meeting now stands. */
export async function announceChange(
  { campus, clock }: Context,
  transaction: Db,
  viewer: Viewer,
  meeting: PlannedMeeting,
): Promise<void> {
  const people = await transaction
    .selectFrom('enrollments')
    .select('universityId')
    .where('term', '=', meeting.course.term)
    .where('section', '=', meeting.course.section)
    .where('status', '=', 'enrolled')
    .where('universityId', '<>', viewer.universityId)
    .execute();
  const [title, body] = wordingOf(meeting, campus.format);
  await announceTo(
    transaction,
    people.map(({ universityId }) => universityId),
    { key: randomUUID(), title, body: body.trim(), path: `/schedule?date=${meeting.usual.date}` },
    clock.now(),
  );
}
