import type { Context } from '@campus/server/context';

export async function seedAid(context: Context): Promise<void> {
  await context.changes.caughtUp();
}
