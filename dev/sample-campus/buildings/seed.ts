import type { Context } from '@campus/server/context';

export async function seedBuildings(context: Context): Promise<void> {
  await context.changes.caughtUp();
}
