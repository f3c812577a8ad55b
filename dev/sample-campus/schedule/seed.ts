import type { Context } from '@campus/server/context';

export async function seedSchedule(context: Context): Promise<void> {
  await context.changes.caughtUp();
}
