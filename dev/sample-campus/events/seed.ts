import type { Context } from '@campus/server/context';

export async function seedEvents(context: Context): Promise<void> {
  await context.changes.caughtUp();
}
