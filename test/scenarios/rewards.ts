import { prizeContent, seasonContent } from '@campus/core/features/rewards/content';
import type { TestCampus } from '../support/campus';

/** One check-in at the venue of `seedVenue` earns the towel, and leaves the scarf 30 points away. */
export async function seedSeason(campus: TestCampus) {
  const seasonId = await campus.publish(seasonContent, {
    name: 'Spring',
    firstDay: '2027-01-01',
    lastDay: '2027-03-31',
    howToCollect: 'Ask at the ticket window.',
  });
  const scarfId = await campus.publish(prizeContent, { seasonId, name: 'Scarf', points: 50 });
  const towelId = await campus.publish(prizeContent, { seasonId, name: 'Towel', points: 20 });
  return { seasonId, towelId, scarfId };
}
