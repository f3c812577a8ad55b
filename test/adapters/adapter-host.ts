import { controlledClock } from '../support/clock';

export function adapterHost(settings: Record<string, string>) {
  const setting = (name: string, fallback?: string) => settings[name] ?? fallback;
  return {
    setting,
    addressSetting: setting,
    currency: 'USD',
    clock: controlledClock('2027-03-08T14:00:00Z'),
  };
}

export const student = { universityId: 'W1', roles: ['student'] };
export const patient = new AbortController().signal;
