import { addDays, dateAt } from '@campus/core/campus-time';
import { prizeContent, seasonContent } from '@campus/core/features/rewards/content';
import type { Context } from '@campus/server/context';
import { addRecord } from '../../add-record';

const prizes = { 'Rally towel': 50, 'Wrens T-shirt': 120, 'Knit scarf': 200, 'Two courtside seats': 350 };

export async function seedRewards(context: Context): Promise<void> {
  const today = dateAt(context.campus.zone, context.clock.now());
  const seasonId = await addRecord(context, seasonContent, 'sample season', {
    name: 'Wren Rewards',
    firstDay: addDays(today, -60),
    lastDay: addDays(today, 90),
    howToCollect: 'Show your student ID at the Kessler Arena ticket window.',
  });
  for (const [name, points] of Object.entries(prizes))
    await addRecord(context, prizeContent, name, { name, points, seasonId });
}
