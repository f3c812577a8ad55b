import type { Instant } from '@campus/core/campus-time';
import { onlineManager } from '@tanstack/react-query';
import { type Context, createContext, use, useCallback, useSyncExternalStore } from 'react';
import type { Device } from '../device/device';
import type { Observable } from './observable';
import type { Preference } from './preferences';
import type { Runtime } from './runtime';

export const RuntimeContext = createContext<Runtime | undefined>(undefined);

/** Reads a context that the app's root always provides. */
export function useProvided<T>(context: Context<T | undefined>): T {
  const value = use(context);
  if (value === undefined) throw new Error('This hook works only inside the App.');
  return value;
}

export const useObservable = <T>({ subscribe, get }: Observable<T>): T =>
  useSyncExternalStore(subscribe, get);

export const useRuntime = (): Runtime => useProvided(RuntimeContext);
export const useDevice = (): Device => useRuntime().device;
export const useNow = (): Instant => useObservable(useRuntime().clock);

const onOnlineChange = (listener: () => void): (() => void) => onlineManager.subscribe(listener);
export const useOnline = (): boolean => useSyncExternalStore(onOnlineChange, () => onlineManager.isOnline());

export function usePreference<T>(preference: Preference<T>): [T, (value: T) => void] {
  const { preferences } = useRuntime();
  return [
    useSyncExternalStore(preferences.subscribe, () => preferences.get(preference)),
    useCallback((value: T) => void preferences.set(preference, value), [preferences, preference]),
  ];
}
