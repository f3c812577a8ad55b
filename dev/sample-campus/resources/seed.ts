import type { Context } from '@campus/server/context';

export async function seedResources(context: Context): Promise<void> {
  await context.changes.caughtUp();
}
