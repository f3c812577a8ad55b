import { DAY } from '@campus/core/campus-time';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactNode } from 'react';
import { useNow } from '../../data';
import { useGo, useOpenPath } from '../../shell';
import { Card, Row } from '../../ui';
import { useAnnouncements } from './queries';

const MAX_AGE = 3 * DAY;
const MAX_ROWS = 2;

export function AnnouncementsCard(): ReactNode {
  const now = useNow();
  const go = useGo();
  const openPath = useOpenPath();
  const recent = useAnnouncements().announcements.filter(
    ({ publishedAt }) => now - Date.parse(publishedAt) <= MAX_AGE,
  );
  if (recent.length === 0) return null;
  return (
    <Card title="Announcements" icon={Megaphone} onPress={() => go('Announcements')}>
      {recent.slice(0, MAX_ROWS).map(({ id, title, body, path }) => (
        <Row
          key={id}
          title={title}
          detail={body}
          lines={2}
          onPress={() => openPath(path ?? '/announcements')}
        />
      ))}
    </Card>
  );
}
