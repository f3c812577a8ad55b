import {
  type Announcement,
  getAnnouncements,
  getMyAnnouncements,
} from '@campus/core/features/announcements/contract';
import { mergeSeenIds, selectNotifications } from '@campus/core/features/announcements/rules';
import { type Config, getConfig } from '@campus/core/features/config/contract';
import { personaInForce } from '@campus/core/features/welcome/persona';
import type { Runtime } from '../../data';
import { pickedPersona } from '../../session';
import { type AnnouncementScope, mutedTopicsPreference, seenIdsPreferences } from './preferences';

/** Shows a local notification for each announcement that this device has not seen before. */
export async function raiseAnnouncements(
  { device, preferences, session }: Runtime,
  config: Config,
  scope: AnnouncementScope,
  announcements: readonly Announcement[],
): Promise<void> {
  const seenIds = preferences.get(seenIdsPreferences[scope]);
  const mutedTopics = preferences.get(mutedTopicsPreference);
  const persona = personaInForce(preferences.get(pickedPersona), session.state().profile?.roles, config);
  const selected = selectNotifications(announcements, { seenIds, persona, mutedTopics }, device.now());

  // No await separates reading seenIds from setting them, so concurrent callers can't raise an id twice.
  await Promise.all([
    preferences.set(seenIdsPreferences[scope], mergeSeenIds(announcements, seenIds)),
    ...selected.map(({ id, title, body, path }) =>
      device.notifications.show({
        id: `announcement-${id}`,
        channel: 'announcements',
        title,
        body,
        path: path ?? '/announcements',
      }),
    ),
  ]);
}

/** For the background task, which has just refetched the feature's `offline` endpoints. */
export async function raiseCachedAnnouncements(runtime: Runtime): Promise<void> {
  const getUserId = (): string | undefined => runtime.session.state().profile?.id;
  const config = await runtime.read(getConfig, {});
  await raiseAnnouncements(runtime, config, 'public', (await runtime.read(getAnnouncements, {})).items);

  const userId = getUserId();
  if (!userId) return;
  const { items } = await runtime.read(getMyAnnouncements, {});
  // The user may have signed out during the read.
  if (getUserId() === userId) await raiseAnnouncements(runtime, config, 'personal', items);
}
