import * as z from 'zod/mini';
import { id } from '../../api/schemas';
import { contentType } from '../../content/content-type';
import { endsAfterStart, eventFields } from './fields';

const storedEvent = z
  .extend(eventFields, {
    /** An editor's choice. Without one, the building is found from the place's name. */
    buildingId: z._default(z.nullable(id), null),
  })
  .check(endsAfterStart);
export type StoredEvent = z.infer<typeof storedEvent>;

export const eventContent = contentType({
  name: 'events',
  access: 'editor:events',
  fields: storedEvent,
  searchFields: ['title', 'locationName', 'category'],
});
