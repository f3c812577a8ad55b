import type { Context } from '@campus/server/context';

export async function seedAthletics(context: Context): Promise<void> {
  await context.changes.caughtUp();
}
