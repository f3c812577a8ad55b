import { ApiError } from '@campus/core/api/errors';
import { changeClass, undoClassChange } from '@campus/core/features/class-changes/contract';
import { endAfterMove, validateMove, isOver } from '@campus/core/features/class-changes/rules';
import { describeDifference } from '@campus/core/features/schedule/wording';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { route, type Route } from '../../http/route';
import { slotOf, timetableOf } from '../schedule/timetable';
import { announceChange } from './announce-change';
import { findOwnMeeting } from './find-meeting';

export function classChangeRoutes(context: Context): Route[] {
  const { db, campus, clock, changes } = context;
  return [
    route(changeClass, async ({ viewer, input: { note, moveTo, ...key } }) => {
      const { schedule, ...meeting } = await findOwnMeeting(context, viewer, key);
      const { course, usual } = meeting;
      const moveError = moveTo && validateMove(schedule, usual, moveTo, clock.now(), campus.zone);
      if (moveError)
        throw new ApiError('refused', moveError.message, { [moveError.field]: moveError.message });
      const movedTo = moveTo && { ...moveTo, endTime: endAfterMove(usual, moveTo.startTime) };
      const slot = movedTo && slotOf(movedTo, (await timetableOf(context)).placeOf);
      if (slot && !describeDifference(slot, usual, campus.format))
        throw new ApiError('refused', 'Choose another room, day or time.');

      const change = { date: key.date, startTime: key.startTime, note };
      await db.transaction().execute(async (transaction) => {
        // A request that is sent twice changes nothing the second time, and so tells no one.
        const saved = await transaction
          .insertInto('classChanges')
          .values({ term: course.term, section: course.section, ...change, movedTo })
          .onConflict((conflict) =>
            conflict
              .columns(['term', 'section', 'date', 'startTime'])
              .doUpdateSet({ note, movedTo })
              .where(sql<boolean>`class_changes is distinct from excluded`),
          )
          .returning('date')
          .executeTakeFirst();
        if (saved)
          await announceChange(context, transaction, viewer, {
            ...meeting,
            change: { ...change, movedTo: slot },
          });
      });
      await changes.caughtUp();
      return {};
    }),

    route(undoClassChange, async ({ viewer, input }) => {
      const meeting = await findOwnMeeting(context, viewer, input);
      if (isOver(meeting.usual, clock.now(), campus.zone))
        throw new ApiError('refused', 'Its usual time has passed. Move or cancel the class instead.');
      const { term, section } = meeting.course;
      await db.transaction().execute(async (transaction) => {
        const undone = await transaction
          .deleteFrom('classChanges')
          .where((row) => row.and({ term, section, date: input.date, startTime: input.startTime }))
          .returning('date')
          .executeTakeFirst();
        if (undone) await announceChange(context, transaction, viewer, { ...meeting, change: undefined });
      });
      await changes.caughtUp();
      return {};
    }),
  ];
}
