import type { Instant, IsoDate } from '@campus/core/campus-time';
import type { SessionHost, SignInBrowser, Store } from '@campus/core/features/accounts/session-host';
import type { Position } from '@campus/core/geo';

export type { SignInBrowser, Store };
export type Unsubscribe = () => void;
export type Permission = 'granted' | 'denied' | 'unasked';

export interface ListableStore extends Store {
  keys: () => Promise<string[]>;
  clear: () => Promise<void>;
}

export interface StoreChange {
  scope: 'shared' | 'personal';
  key: string;
  text: string;
}

export interface DeviceStorage {
  /** Public content and the device's own preferences. */
  shared: ListableStore;
  /** What belongs to the signed-in person. On phones it is encrypted and kept out of backups. */
  personal: ListableStore;
  /** Small secrets. On phones this is the secure store; in a browser it lasts as long as the tab. */
  secrets: Store;
  /** Only in a browser, where several tabs share the stores. */
  otherTabs?: {
    send: (change: StoreChange) => void;
    subscribe: (listener: (change: StoreChange) => void) => void;
  };
}

export type LocationResult =
  | ({
      status: 'found';
      accuracy: number;
      /** The user allowed only a rough position. */ approximate: boolean;
    } & Position)
  | { status: 'denied' }
  /** Location is switched off, or no fresh fix came in time. */
  | { status: 'unavailable' };

export interface LocateOptions {
  /** Whether Android may show its dialog for switching location services on. Defaults to true. */
  mayOfferSettings?: boolean;
}

export interface DeviceLocation {
  permission: () => Promise<Permission>;
  /** Takes a fresh fix, asking for permission first if need be. */
  locate: (options?: LocateOptions) => Promise<LocationResult>;
}

export interface Notice {
  /** The same notice always has the same id. */
  id: string;
  channel: 'shuttles' | 'classes' | 'announcements';
  title: string;
  body: string;
  /** The screen that a tap opens, as its address under /app, such as "/news/42". */
  path: string;
}

export interface ScheduledNotice extends Notice {
  at: Instant;
}

export interface NotificationStatus {
  permission: Permission;
  /** `inexact` is Android without exact alarms. `while-open` is a browser, which can't alert once closed. */
  timing: 'exact' | 'inexact' | 'while-open';
}

export interface DeviceNotifications {
  status: () => Promise<NotificationStatus>;
  askPermission: () => Promise<NotificationStatus>;
  show: (notice: Notice) => Promise<void>;
  /** Makes these the only pending notices. */
  schedule: (notices: readonly ScheduledNotice[]) => Promise<void>;
  /** Removes pending notices and those on show. */
  clear: () => Promise<void>;
  /** Also reports the tap that started the app. */
  onTap: (listener: (path: string) => void) => Unsubscribe;
}

export interface CalendarEntry {
  id: string;
  title: string;
  location: string;
  notes: string;
  /** An all-day entry has dates, both inclusive, so that it falls on the same days in every zone. */
  when: { startsAt: Instant; endsAt: Instant } | { firstDay: IsoDate; lastDay: IsoDate };
}

export interface DeviceLinks {
  /** Opens a web page in the in-app browser. */
  openPage: (url: string) => Promise<void>;
  /** Hands a `tel:`, `mailto:`, store or app link to the system. False if nothing takes it. */
  openOutside: (url: string) => Promise<boolean>;
  /** Walking directions in the maps app. */
  openMaps: (destination: Position & { name: string }) => Promise<void>;
  /** False where settings can't be opened from the app, as in a browser. */
  openSettings: (page: 'app' | 'exact-alarms') => Promise<boolean>;
}

export interface Connectivity {
  /** Reports the present state first. */
  onOnlineChange: (listener: (online: boolean) => void) => Unsubscribe;
  onForegroundChange: (listener: (foreground: boolean) => void) => Unsubscribe;
}

/** All that the app asks of a phone or a browser. The entry file hands one in. */
export interface Device extends SessionHost {
  platform: 'ios' | 'android' | 'web';
  /** Whose store page to offer for another app. A browser goes by the system that it runs on. */
  appStore: 'apple' | 'google';
  appVersion: string;
  /** Differs between any two released builds, even if `appVersion` is the same. */
  buildId: string;
  /** The API paths that the browser requests before the app's code has loaded. */
  preloadedPaths?: readonly string[];
  storage: DeviceStorage;
  location: DeviceLocation;
  notifications: DeviceNotifications;
  links: DeviceLinks;
  connectivity: Connectivity;
  addToCalendar: (entry: CalendarEntry) => Promise<void>;
  /** `copied` where there is no share sheet and the link went to the clipboard. */
  share: (link: { title: string; url: string }) => Promise<'shared' | 'copied' | 'cancelled'>;
}
