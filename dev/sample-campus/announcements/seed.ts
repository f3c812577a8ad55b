import type { Context } from '@campus/server/context';

export async function seedAnnouncements(context: Context): Promise<void> {
  await context.changes.caughtUp();
}
