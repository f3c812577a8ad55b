import type { TestCampus } from '../support/campus';
import { buildFeed, zipFeed } from '../support/gtfs';

/** The current time in checks 7 and 8. */
export const MONDAY_AT_TWO = '2027-03-08T14:00:00-05:00';

export async function seedTimetable(campus: TestCampus, startTimes = ['14:05', '14:30', '15:00']) {
  await campus.import('shuttles', 'spring.zip', zipFeed(buildFeed(startTimes)));
  return { routeName: 'Blue Line', stopName: 'Student Union' };
}
