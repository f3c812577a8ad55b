import type { Context } from '@campus/server/context';

export async function seedDirectory(context: Context): Promise<void> {
  await context.changes.caughtUp();
}
