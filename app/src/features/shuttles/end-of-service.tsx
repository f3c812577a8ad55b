import type { Departure } from '@campus/core/features/shuttles/departures';
import { describeNextBus, NO_MORE_DEPARTURES } from '@campus/core/features/shuttles/wording';
import MoonStar from 'lucide-react-native/icons/moon-star';
import type { ReactNode } from 'react';
import { useCampus, useNow } from '../../data';
import { Banner } from '../../ui';

/** `next` is the first departure on a later service day, if the timetable has one. */
export function EndOfService({ next }: { next: Departure | undefined }): ReactNode {
  const { zone, format } = useCampus();
  const now = useNow();
  const message = next ? describeNextBus(next, zone, format, now) : 'No later bus is listed yet.';
  return <Banner tone="muted" icon={MoonStar} title={NO_MORE_DEPARTURES} message={message} />;
}
