import { listTermSummaries, searchSections } from '@campus/core/features/schedule/console-contract';
import { academicCalendarContent } from '@campus/core/features/schedule/content';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { announceClosures } from './announce-closures';
import { findSections } from './find-sections';
import { scheduleFindings } from './findings';
import { academicCalendarImport, academicDateKey } from './imports/academic-calendar';
import { classesImport } from './imports/classes';
import { enrollmentsImport } from './imports/enrollments';
import { myScheduleRoute } from './read-schedule';
import { summarizeTerms } from './summarize-terms';
import { createSchedule } from './tables';

export const schedule: Feature = {
  migrations: { '0600-schedule': { up: createSchedule } },
  routes: (context) => [
    myScheduleRoute(context),
    route(listTermSummaries, async () => ({ items: await summarizeTerms(context) })),
    route(searchSections, ({ input }) => findSections(context.db, input.term, input.search)),
  ],
  content: [
    {
      type: academicCalendarContent,
      keyOf: academicDateKey,
      afterChange: ({ campus, clock }, transaction) => announceClosures(transaction, campus, clock.now()),
    },
  ],
  importKinds: [academicCalendarImport, classesImport, enrollmentsImport],
  jobs: [
    {
      // A closure can be scheduled to publish at a time when no one is saving anything.
      name: 'announce_closures',
      repeats: 'every-minute',
      run: ({ db, campus, clock }) =>
        db.transaction().execute((transaction) => announceClosures(transaction, campus, clock.now())),
    },
  ],
  findings: scheduleFindings,
  personalData: async ({ db }, { universityId }) => ({
    enrollments: await db
      .selectFrom('enrollments')
      .select(['term', 'section', 'role', 'status', 'position', 'offerExpiresAt'])
      .where('universityId', '=', universityId)
      .execute(),
  }),
};
