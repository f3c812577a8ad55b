import { DAY } from '@campus/core/campus-time';
import { buildingContent } from '@campus/core/features/buildings/content';
import { createAliasEndpoints, listFindings } from '@campus/core/features/data-health/contract';
import { addFeed } from '@campus/core/features/feeds/contract';
import { strToU8, zipSync } from 'fflate';
import { describe, expect, onTestFinished, vi } from 'vitest';
import { sampleAccounts } from '../../dev/sample-campus/accounts';
import { seedUnmatchedLocation } from '../scenarios/data-health';
import { campusWith, test } from '../support/api-test';
import type { TestCampus } from '../support/campus';
import { buildCalendar, buildEvent } from '../support/feed-documents';
import { startMailServer } from '../support/mail-server';
import { type Account, editorFor } from '../support/sign-in';
import { startFeedSite } from './feeds/feed-site';

async function listFindingTitles(campus: TestCampus, account: Account) {
  const editor = await campus.signIn(account);
  return (await editor(listFindings, {})).items.map(({ title }) => title);
}

function importTimetable(campus: TestCampus, endDate: string) {
  const files = {
    'routes.txt': strToU8('route_id,route_short_name,route_long_name\nR,1,Loop'),
    'stops.txt': strToU8('stop_id,stop_name,stop_lat,stop_lon\nA,Union,42.4,-76.4\nB,Gym,42.5,-76.5'),
    'trips.txt': strToU8('route_id,service_id,trip_id\nR,S,T'),
    'stop_times.txt': strToU8(
      'trip_id,arrival_time,departure_time,stop_id,stop_sequence\nT,08:00:00,08:00:00,A,1\nT,08:10:00,08:10:00,B,2',
    ),
    'calendar.txt': strToU8(
      `service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date\nS,1,1,1,1,1,1,1,20270301,${endDate}`,
    ),
  };
  return campus.import('shuttles', 'gtfs.zip', zipSync(files));
}

test('adding the suggested alias resolves an unmatched location', async ({ campus }) => {
  await seedUnmatchedLocation(campus);
  const editor = await campus.signIn('editor');
  const endpoints = createAliasEndpoints(buildingContent);
  const [suggestion] = (await editor(endpoints.suggest, { text: 'Harlo Libary' })).items;
  expect(suggestion).toMatchObject({ name: 'Harlow Library', likely: true });

  await editor(endpoints.add, { id: suggestion!.id, text: 'Harlo Libary' });
  expect(await listFindingTitles(campus, 'editor')).not.toContain('Harlo Libary');
});

test("a finding is visible only to its area's editors and to those who can add its alias", async ({
  campus,
}) => {
  await seedUnmatchedLocation(campus);
  expect(await listFindingTitles(campus, editorFor('events'))).toContain('Harlo Libary');
  expect(await listFindingTitles(campus, editorFor('places'))).toContain('Harlo Libary');
  expect(await listFindingTitles(campus, editorFor('news'))).not.toContain('Harlo Libary');
});

test('editors get one mail about a feed that keeps failing', async () => {
  const mailServer = await startMailServer();
  onTestFinished(mailServer.close);
  const campus = await campusWith({
    services: { mailer: mailServer.mailer },
    env: { FEED_ALLOWED_HOSTS: '127.0.0.1' },
  });
  const editor = await campus.signIn('editor');
  const site = await startFeedSite();
  await editor(addFeed, { kind: 'events', name: 'Campus calendar', url: site.url });

  site.reply = 'Down for maintenance';
  for (let dayIndex = 0; dayIndex < 6; dayIndex++) {
    campus.clock.advance(DAY);
    await campus.runJob('sync_feeds');
    await campus.runJob('mail_urgent_findings');
  }
  expect(mailServer.received).toEqual([
    { to: [sampleAccounts.editor.email], message: expect.stringContaining('failing: Campus calendar') },
  ]);
});

describe('mail about a timetable that is about to run out', () => {
  async function startCampusWithExpiringTimetable() {
    const mailServer = await startMailServer();
    onTestFinished(mailServer.close);
    const campus = await campusWith({ services: { mailer: mailServer.mailer } });
    await campus.signIn('editor');
    await campus.signIn(editorFor('news'));
    await importTimetable(campus, '20270312');
    return { campus, mailServer };
  }

  test("reaches the area's editors once", async () => {
    const { campus, mailServer } = await startCampusWithExpiringTimetable();
    await Promise.all([campus.runJob('mail_urgent_findings'), campus.runJob('mail_urgent_findings')]);
    await campus.runJob('mail_urgent_findings');
    expect(mailServer.received).toEqual([
      { to: [sampleAccounts.editor.email], message: expect.stringContaining('runs out on Mar 12, 2027') },
    ]);
  });

  test('is retried after a failed delivery', async () => {
    const { campus, mailServer } = await startCampusWithExpiringTimetable();
    vi.spyOn(mailServer.mailer, 'send').mockRejectedValueOnce(new Error('Connection refused'));
    await expect(campus.runJob('mail_urgent_findings')).rejects.toThrow('Connection refused');
    await campus.runJob('mail_urgent_findings');
    expect(mailServer.received).toHaveLength(1);
  });

  test('is sent again if the problem recurs after being resolved', async () => {
    const { campus, mailServer } = await startCampusWithExpiringTimetable();
    await campus.runJob('mail_urgent_findings');
    await importTimetable(campus, '20270601');
    await campus.runJob('mail_urgent_findings');
    await importTimetable(campus, '20270312');
    await campus.runJob('mail_urgent_findings');
    expect(mailServer.received).toHaveLength(2);
  });
});

test('the events calendar is a finding once its last event has ended', async ({ campus }) => {
  await campus.import('events', 'events.ics', buildCalendar(buildEvent('Concert')));
  expect(await listFindingTitles(campus, 'admin')).not.toContain('Campus events');
  campus.clock.advance(7 * DAY);
  expect(await listFindingTitles(campus, 'admin')).toContain('Campus events');
});
