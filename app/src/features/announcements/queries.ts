import {
  type Announcement,
  getAnnouncements,
  getMyAnnouncements,
} from '@campus/core/features/announcements/contract';
import { useMemo } from 'react';
import { type Query, usePersonal, usePublic } from '../../data';
import { useForPersona } from '../../session';

interface Announcements {
  /** The public query, whose state the screen reports. */
  query: Query<unknown>;
  /** Public announcements for the current persona, and the user's personal ones, newest first. */
  announcements: Announcement[];
}

export function useAnnouncements(): Announcements {
  const query = usePublic(getAnnouncements, {});
  const publicItems = useForPersona(query.data?.items);
  const personalItems = usePersonal(getMyAnnouncements, {}).data?.items;
  const announcements = useMemo(
    () =>
      [...(personalItems ?? []), ...publicItems].sort(
        (a, b) => Date.parse(b.publishedAt) - Date.parse(a.publishedAt),
      ),
    [publicItems, personalItems],
  );
  return { query, announcements };
}
