import { dateAt } from '@campus/core/campus-time';
import {
  type Announcement,
  ANNOUNCEMENT_DAYS,
  topicNames,
} from '@campus/core/features/announcements/contract';
import Bell from 'lucide-react-native/icons/bell';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactNode } from 'react';
import { useCampus, useNow, useZoneNote } from '../../data';
import {
  LastUpdated,
  Loaded,
  NotificationBanner,
  useGo,
  useNotificationStatus,
  useOpenPath,
} from '../../shell';
import { EmptyState, IconButton, ListScreen, Row, Text } from '../../ui';
import { useAnnouncements } from './queries';
import { topicIcons } from './topic-icons';

function AnnouncementRow({ announcement }: { announcement: Announcement }): ReactNode {
  const { title, body, topic, path, publishedAt } = announcement;
  const { format } = useCampus();
  const openPath = useOpenPath();
  return (
    <Row
      title={title}
      detail={body}
      icon={topicIcons[topic]}
      onPress={path ? () => openPath(path) : undefined}
    >
      <Text
        kind="caption"
        tone="muted"
      >{`${topicNames[topic]} · ${format.time(Date.parse(publishedAt))}`}</Text>
    </Row>
  );
}

export function AnnouncementsScreen(): ReactNode {
  const { query, announcements } = useAnnouncements();
  const { zone, format } = useCampus();
  const permission = useNotificationStatus().status?.permission;
  const now = useNow();
  const go = useGo();
  return (
    <ListScreen
      refreshable
      subtitle={useZoneNote()}
      actions={
        <IconButton label="Notification settings" icon={Bell} onPress={() => go('NotificationSettings')} />
      }
      header={
        <>
          {permission === 'unasked' && <NotificationBanner />}
          {announcements.length > 0 && <LastUpdated query={query} />}
        </>
      }
      items={announcements}
      keyOf={({ id }) => id}
      headingOf={({ publishedAt }) => format.day(dateAt(zone, Date.parse(publishedAt)), now, 'long')}
      renderItem={(announcement) => <AnnouncementRow announcement={announcement} />}
      empty={
        <Loaded query={query}>
          {() => (
            <EmptyState
              icon={Megaphone}
              message="No announcements"
              detail={`New ones stay here for ${ANNOUNCEMENT_DAYS} days.`}
            />
          )}
        </Loaded>
      }
    />
  );
}
