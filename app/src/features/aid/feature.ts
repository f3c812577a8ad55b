import { getAidTable } from '@campus/core/features/aid/contract';
import Calculator from 'lucide-react-native/icons/calculator';
import type { AppFeature } from '../../shell/feature';

declare module '../../shell/feature' {
  interface Screens {
    AidEstimator: NoParams;
  }
}

export const aid: AppFeature = {
  screens: {
    AidEstimator: {
      path: 'aid',
      title: 'Financial aid estimator',
      flag: 'aidEstimator',
      load: async () => (await import('./aid-estimator-screen')).AidEstimatorScreen,
    },
  },
  menu: [{ screen: 'AidEstimator', icon: Calculator, group: 'campus' }],
  offline: [getAidTable],
};
