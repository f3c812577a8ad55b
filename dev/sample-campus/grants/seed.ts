import type { Context } from '@campus/server/context';

export async function seedGrants(context: Context): Promise<void> {
  await context.changes.caughtUp();
}
