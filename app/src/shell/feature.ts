import type { Endpoint } from '@campus/core/api/endpoint';
import type { ComponentType } from 'react';
import type { Guard, Runtime } from '../data';
import type { IconShape } from '../ui';

export type NoParams = Record<never, never>;

/** Each feature adds its screens' names and params, by merging into this interface. Params are text, as in a URL. */
export interface Screens {
  Home: NoParams;
}

export type ScreenName = keyof Screens;

/** Code that is fetched when it is first needed. */
export interface Lazy<T> {
  load: () => Promise<T>;
  /** Set where the code is in the entry bundle, so that it renders with no loading state. */
  loaded?: T;
}

export const createPreloaded = <T>(loaded: T): Lazy<T> => ({ loaded, load: () => Promise.resolve(loaded) });

export interface ScreenDefinition<Params = object> extends Guard, Lazy<ComponentType<Params>> {
  /** Its address under /app/. Params that the path doesn't name go in the query. */
  path: string;
  title: string;
}

export interface HomeCard extends Guard {
  id: string;
  title: string;
  /** May draw nothing. */
  Card: ComponentType;
}

/** A row in More. Its title and guard are the screen's. */
export interface MenuItem {
  screen: ScreenName;
  icon: IconShape;
  group: 'mine' | 'campus' | 'settings' | 'help';
  /** A hook for a row that depends on data, besides the guard. */
  useIsOffered?: () => boolean;
}

export type SearchHit = { id: string; title: string; detail?: string | null } & (
  { path: string } | { url: string }
);

/** A hook that gives the best hits first, or undefined while it is loading. */
export type UseSearch = (query: string) => readonly SearchHit[] | undefined;

export interface SearchProvider extends Guard, Lazy<UseSearch> {
  title: string;
  icon: IconShape;
}

/** All that one feature adds to the app. */
export interface AppFeature {
  screens?: { [Name in ScreenName]?: ScreenDefinition<Screens[Name]> };
  cards?: HomeCard[];
  menu?: MenuItem[];
  search?: SearchProvider[];
  notificationSettings?: Guard & Lazy<ComponentType>;
  /** Endpoints with no input and no flag that Home shows. They start loading before the first render. */
  prefetch?: Endpoint<'public'>[];
  /** Endpoints with no input that are kept on the device, whether or not their screens were opened. */
  offline?: (Endpoint & Guard)[];
  /** Personal endpoints whose copies outlast the usual 24 hours. */
  keptUntilSignOut?: Endpoint[];
  /** Always mounted, and mounted afresh when the signed-in person changes. It draws nothing. */
  Background?: ComponentType;
  /** Runs in the phone's background task, after the caches are renewed. */
  backgroundWork?: (runtime: Runtime) => Promise<void>;
}
