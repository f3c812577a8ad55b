import type { Context } from '@campus/server/context';

export async function seedCourses(context: Context): Promise<void> {
  await context.changes.caughtUp();
}
