import type { Context } from '@campus/server/context';

export async function seedShuttles(context: Context): Promise<void> {
  await context.changes.caughtUp();
}
