import type { Departure } from '@campus/core/features/shuttles/departures';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { Badge, Row, Text } from '../../ui';
import { DepartureTime } from './departure-time';
import { RouteBadge } from './route-badge';

interface DepartureRowProps {
  departure: Departure;
  title: string;
  /** One line each. Empty values are skipped. */
  details: (string | undefined)[];
  hasReminder?: boolean;
  onPress: () => void;
}

export function DepartureRow({
  departure,
  title,
  details,
  hasReminder,
  onPress,
}: DepartureRowProps): ReactNode {
  return (
    <Row
      title={title}
      leading={<RouteBadge route={departure.route} />}
      trailing={<DepartureTime departure={departure} />}
      onPress={onPress}
    >
      {details.filter(Boolean).map((detail) => (
        <Text key={detail} kind="detail" tone="muted">
          {detail}
        </Text>
      ))}
      {hasReminder && <Badge label="Reminder set" icon={BellRing} />}
    </Row>
  );
}
