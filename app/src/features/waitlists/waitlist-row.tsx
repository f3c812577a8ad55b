import type { Waitlist } from '@campus/core/features/waitlists/contract';
import { describeDeadline, isOpenOffer } from '@campus/core/features/waitlists/rules';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useCampus, useNow } from '../../data';
import { Badge, Row } from '../../ui';

function StatusBadge({ waitlist }: { waitlist: Waitlist }): ReactNode {
  const { status, position, offerExpiresAt } = waitlist;
  const { zone, format } = useCampus();
  const now = useNow();
  if (status === 'waitlisted')
    return <Badge label={position ? `Number ${position} in line` : 'On the waitlist'} />;
  if (!isOpenOffer(waitlist, now)) return <Badge tone="muted" label="The offer has expired" />;
  const deadline = offerExpiresAt ? `by ${describeDeadline(offerExpiresAt, zone, format)}` : 'soon';
  return <Badge tone="success" icon={Clock} label={`Register ${deadline}`} />;
}

export function WaitlistRow({ waitlist }: { waitlist: Waitlist }): ReactNode {
  return (
    <Row
      title={waitlist.title}
      detail={[waitlist.code, waitlist.termName, waitlist.instructor].filter(Boolean).join(' · ')}
    >
      <StatusBadge waitlist={waitlist} />
    </Row>
  );
}
