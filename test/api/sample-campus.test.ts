import { addDays, dateAt, mondayOf } from '@campus/core/campus-time';
import { listGames } from '@campus/core/features/athletics/contract';
import { isOpenForCheckIn } from '@campus/core/features/check-in/rules';
import { listClassDays } from '@campus/core/features/schedule/class-days';
import { getMySchedule } from '@campus/core/features/schedule/contract';
import { getTimetable } from '@campus/core/features/shuttles/contract';
import { listDepartures } from '@campus/core/features/shuttles/departures';
import { afterAll, beforeAll, describe, expect } from 'vitest';
import { claimDatabase } from '../../dev/claim-database';
import { seedSampleCampus } from '../../dev/sample-campus/seed';
import { publishArticle } from '../scenarios/home';
import { test } from '../support/api-test';
import { startCampus } from '../support/campus';
import { createLinkEditor, listPublicTitles } from './editing/link-editor';

describe('the sample campus, restarted months later', () => {
  let campus;

  beforeAll(async () => {
    campus = await startCampus();
    await seedSampleCampus(campus.context);
    const editor = await createLinkEditor(campus);
    await editor.save((await editor.list())[0], { title: 'Edited in the console' });
    campus.clock.set('2027-12-26T23:50:00-05:00');
    await seedSampleCampus(campus.context);
  });
  afterAll(() => campus.close());

  test('has classes this week', async () => {
    const { zone } = campus.context.campus;
    const schedule = await (await campus.signIn('student'))(getMySchedule, {});
    const monday = mondayOf(dateAt(zone, campus.clock.now()));
    expect(
      listClassDays(schedule, monday, addDays(monday, 6), zone).flatMap(({ sessions }) => sessions),
    ).not.toEqual([]);
  });

  test('has upcoming departures', async () => {
    const timetable = await campus.guest(getTimetable, {});
    expect(listDepartures(timetable, timetable.stops[0].id, campus.clock.now())).not.toEqual([]);
  });

  test('has a game open for check-in', async () => {
    const { items } = await campus.guest(listGames, {});
    expect(items.filter((game) => isOpenForCheckIn(game, campus.clock.now()))).not.toEqual([]);
  });

  test("keeps an editor's change", async () => {
    expect(await listPublicTitles(campus)).toContain('Edited in the console');
  });
});

test("dev refuses a database that holds someone else's data", async ({ campus }) => {
  await publishArticle(campus, 'Real news');
  await expect(claimDatabase(campus.context.pool)).rejects.toThrow('public.news');
});
