import { tolerantList } from '@campus/core/api/schemas';
import { topics } from '@campus/core/features/announcements/contract';
import * as z from 'zod/mini';
import { preference } from '../../data';

const idList = z.nullable(z.array(z.string()));

export const mutedTopicsPreference = preference('muted-topics', tolerantList(z.enum(topics)), []);

export const seenIdsPreferences = {
  public: preference('seen-announcements', idList, null),
  personal: preference('seen-personal-announcements', idList, null, 'personal'),
};
export type AnnouncementScope = keyof typeof seenIdsPreferences;
