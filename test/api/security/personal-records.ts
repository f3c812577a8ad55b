import { HOUR, isoInstant } from '@campus/core/campus-time';
import { gameContent } from '@campus/core/features/athletics/content';
import { createCalendarLink } from '@campus/core/features/calendar-subscription/contract';
import { saveReminders } from '@campus/core/features/reminders/contract';
import { prizeContent } from '@campus/core/features/rewards/content';
import { flagNames } from '@campus/core/flags';
import { announceTo } from '@campus/server/features/announcements/announce';
import { sampleAccounts } from '../../../dev/sample-campus/accounts';
import { seedBalance } from '../../scenarios/billing';
import { seedCourse } from '../../scenarios/courses';
import type { TestCampus } from '../../support/campus';

/** Strings that occur only in the seeded student's private records. */
export const markers = {
  balance: '987654321',
  grade: '"grade":',
  enrollment: 'private-section',
  reminder: 'private-stop',
  announcement: 'private-announcement',
  latitude: '42.123456',
};

export async function enableAllFlags(campus: TestCampus) {
  for (const name of flagNames) await campus.setFlag(name, true);
}

async function seedAthleticsRecords(campus: TestCampus, userId: string) {
  const now = new Date(campus.clock.now());
  const game = {
    site: 'home',
    opponent: 'Hartwell',
    startsAt: now.toISOString(),
    endsAt: isoInstant(now.getTime() + HOUR),
  };
  const gameId = await campus.publish(gameContent, gameContent.fields.parse(game));
  const prizeId = await campus.publish(prizeContent, { name: 'Scarf', seasonId: 'spring', points: 10 });
  await campus.db
    .insertInto('checkIns')
    .values({ userId, gameId, checkedInAt: now, lat: Number(markers.latitude), lng: -72, points: 10 })
    .execute();
  await campus.db
    .insertInto('checkInCorrections')
    .values({
      userId,
      gameId,
      kind: 'credit',
      points: 10,
      reason: 'Flat battery',
      madeBy: 'Desk',
      madeAt: now,
    })
    .execute();
  await campus.db
    .insertInto('prizeCollections')
    .values({ userId, prizeId, collectedAt: now, handedOutBy: 'Desk' })
    .execute();
  return { gameId, prizeId };
}

/** Signs in the sample student and gives them a record of every personal kind. */
export async function seedPersonalRecords(campus: TestCampus) {
  const student = await campus.signIn('student');
  const { universityId } = sampleAccounts.student;
  const now = campus.clock.now();

  await seedBalance(campus, Number(markers.balance));
  await seedCourse(campus);
  await campus.db
    .insertInto('enrollments')
    .values({
      universityId,
      term: 'spring',
      section: markers.enrollment,
      role: 'student',
      status: 'enrolled',
      source: 'test',
    })
    .execute();
  await announceTo(
    campus.db,
    [universityId],
    { key: '1', title: markers.announcement, body: '', path: '/' },
    now,
  );
  const departure = {
    routeId: '1',
    routeName: 'Loop',
    stopId: '1',
    stopName: markers.reminder,
    departsAt: isoInstant(now + HOUR),
  };
  await student(saveReminders, { items: [{ ...departure, id: '1', leadMinutes: 5, status: 'scheduled' }] });
  const calendarLink = await student(createCalendarLink, {});
  return {
    student,
    calendarUrl: calendarLink.url!,
    ...(await seedAthleticsRecords(campus, student.viewer.userId)),
  };
}
