import type { Finding } from '@campus/core/content/finding';
import type { Context } from '../../context';

/** Runs the features' checks sequentially, to leave the connection pool to the app. A check that throws is skipped. */
export async function collectFindings(context: Context): Promise<{ items: Finding[]; complete: boolean }> {
  let items: Finding[] = [];
  let complete = true;
  for (const { findings } of context.features) {
    try {
      items = items.concat((await findings?.(context)) ?? []);
    } catch (error) {
      context.log.error({ err: error }, 'data health check failed');
      complete = false;
    }
  }
  return { items: items.sort((a, b) => Number(b.urgent) - Number(a.urgent)), complete };
}
