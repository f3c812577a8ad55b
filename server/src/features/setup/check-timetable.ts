import type { Store } from '../../context';
import { SetupError } from '../../settings';
import { timetableFindings } from '../shuttles/findings';

export async function checkTimetable(store: Store): Promise<string | undefined> {
  const urgentFindings = (await timetableFindings(store)).filter(({ urgent }) => urgent);
  if (urgentFindings.length > 0) {
    throw new SetupError(urgentFindings.map(({ title, detail }) => `${title}. ${detail}`).join('\n'));
  }
  const lastRoute = await store.db
    .selectFrom('shuttleRoutes')
    .select('lastDate')
    .where('lastDate', 'is not', null)
    .orderBy('lastDate', 'desc')
    .executeTakeFirst();
  return lastRoute && `Service runs until ${lastRoute.lastDate}.`;
}
