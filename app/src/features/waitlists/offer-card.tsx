import { getMyWaitlists } from '@campus/core/features/waitlists/contract';
import { isOpenOffer } from '@campus/core/features/waitlists/rules';
import Armchair from 'lucide-react-native/icons/armchair';
import type { ReactNode } from 'react';
import { useNow, usePersonal } from '../../data';
import { useGo } from '../../shell';
import { Card } from '../../ui';
import { WaitlistRow } from './waitlist-row';

export function OfferCard(): ReactNode {
  const { data } = usePersonal(getMyWaitlists, {});
  const now = useNow();
  const go = useGo();
  const offers = data?.items.filter((waitlist) => isOpenOffer(waitlist, now)) ?? [];
  if (offers.length === 0) return null;
  return (
    <Card
      title={offers.length === 1 ? 'A seat is open for you' : 'Seats are open for you'}
      icon={Armchair}
      tone="success"
      onPress={() => go('Waitlists')}
    >
      {offers.map((offer) => (
        <WaitlistRow key={offer.id} waitlist={offer} />
      ))}
    </Card>
  );
}
