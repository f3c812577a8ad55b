import type { Departure } from '@campus/core/features/shuttles/departures';
import { describeDepartureTime, describeWait } from '@campus/core/features/shuttles/wording';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useCampus, useNow } from '../../data';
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
  const { format } = useCampus();
  const now = useNow();
  const labelParts = [
    title,
    describeDepartureTime(departure, format),
    describeWait(departure, now),
    ...details,
    hasReminder && 'Reminder set',
  ];
  return (
    <Row
      title={title}
      label={labelParts.filter(Boolean).join(', ')}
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
