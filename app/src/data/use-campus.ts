import type { CampusFormat } from '@campus/core/campus-format';
import { periodAt } from '@campus/core/campus-time';
import type { Config } from '@campus/core/features/config/contract';
import { createContext, useSyncExternalStore } from 'react';
import { type Guard, type Verdict, verdictOn } from './guard';
import { useNow, useProvided, useRuntime } from './use-runtime';

export interface Campus extends Config {
  format: CampusFormat;
}

export const CampusContext = createContext<Campus | undefined>(undefined);
export const useCampus = (): Campus => useProvided(CampusContext);

/** A line to show beside times, while the device's clock differs from the campus's. */
export function useZoneNote(): string | undefined {
  const now = useNow();
  const { offsetMinutes, label } = periodAt(useCampus().zone, now);
  return -new Date(now).getTimezoneOffset() === offsetMinutes
    ? undefined
    : `Times are in campus time (${label})`;
}

export function useVerdict(): (guard: Guard) => Verdict {
  const campus = useCampus();
  const { session } = useRuntime();
  const { profile } = useSyncExternalStore(session.subscribe, session.state);
  return (guard) => verdictOn(guard, campus, profile?.roles);
}
