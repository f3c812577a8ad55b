import { getBilling } from '@campus/core/features/billing/contract';
import Wallet from 'lucide-react-native/icons/wallet';
import type { Guard } from '../../data';
import type { AppFeature } from '../../shell/feature';
import { BillingCard } from './billing-card';
import { useIsBillingOffered } from './use-is-billing-offered';

declare module '../../shell/feature' {
  interface Screens {
    Billing: NoParams;
  }
}

const guard = { access: getBilling.access, offer: 'billing' } satisfies Guard;

export const billing: AppFeature = {
  screens: {
    Billing: {
      ...guard,
      path: 'billing',
      title: 'Billing',
      load: async () => (await import('./billing-screen')).BillingScreen,
    },
  },
  cards: [{ ...guard, id: 'billing', title: 'Billing', Card: BillingCard }],
  menu: [{ screen: 'Billing', icon: Wallet, group: 'mine', useIsOffered: useIsBillingOffered }],
  offline: [{ ...getBilling, ...guard }],
};
