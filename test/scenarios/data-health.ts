import { eventContent } from '@campus/core/features/events/content';
import type { TestCampus } from '../support/campus';

/** An event at "Harlo Libary", a misspelling of one of two buildings. */
export async function seedUnmatchedLocation(campus: TestCampus) {
  await campus.import(
    'buildings',
    'halls.csv',
    'Code,Name,Lat,Lng\nHAR,Harlow Library,42.4,-76.4\nGYM,Gymnasium,42.5,-76.5',
  );
  const startsAt = '2027-03-09T15:00:00Z';
  await campus.publish(
    eventContent,
    eventContent.fields.parse({ title: 'Talk', startsAt, endsAt: startsAt, locationName: 'Harlo Libary' }),
  );
}
