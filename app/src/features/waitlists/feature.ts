import { getMyWaitlists } from '@campus/core/features/waitlists/contract';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type { AppFeature } from '../../shell/feature';
import { OfferCard } from './offer-card';

declare module '../../shell/feature' {
  interface Screens {
    Waitlists: NoParams;
  }
}

const { access, flag } = getMyWaitlists;

export const waitlists: AppFeature = {
  screens: {
    Waitlists: {
      path: 'waitlists',
      title: 'Waitlists',
      access,
      flag,
      load: async () => (await import('./waitlists-screen')).WaitlistsScreen,
    },
  },
  cards: [{ id: 'waitlist-offer', title: 'Waitlist offers', access, flag, Card: OfferCard }],
  menu: [{ screen: 'Waitlists', icon: ListOrdered, group: 'mine' }],
};
