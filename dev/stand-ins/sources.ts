import type { Services, Store } from '@campus/server/context';

export function createSampleSources(store: Store): Promise<Pick<Services, 'courses' | 'billing'>> {
  void store;
  return Promise.resolve({ courses: null, billing: null });
}
