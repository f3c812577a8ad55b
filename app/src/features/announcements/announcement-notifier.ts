import {
  type Announcement,
  getAnnouncements,
  getMyAnnouncements,
} from '@campus/core/features/announcements/contract';
import { useEffect } from 'react';
import { useCampus, usePersonal, usePublic, useRuntime } from '../../data';
import type { AnnouncementScope } from './preferences';
import { raiseAnnouncements } from './raise-announcements';

function useRaiseAnnouncements(scope: AnnouncementScope, announcements: Announcement[] | undefined): void {
  const runtime = useRuntime();
  const campus = useCampus();
  useEffect(() => {
    if (announcements) raiseAnnouncements(runtime, campus, scope, announcements).catch(console.warn);
  }, [runtime, campus, scope, announcements]);
}

/** Keeps both queries active, so that they refetch at launch, on return to the foreground and on any refresh. */
export function AnnouncementNotifier(): null {
  useRaiseAnnouncements('public', usePublic(getAnnouncements, {}).data?.items);
  useRaiseAnnouncements('personal', usePersonal(getMyAnnouncements, {}).data?.items);
  return null;
}
