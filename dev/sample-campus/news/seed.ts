import type { Context } from '@campus/server/context';

export async function seedNews(context: Context): Promise<void> {
  await context.changes.caughtUp();
}
