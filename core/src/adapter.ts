import type { Role } from './access';
import type { Clock } from './clock';

/** Whom a university system is asked about. */
export interface Person {
  universityId: string;
  roles: readonly Role[];
}

/** What the server hands to an adapter's module when it starts. A setting that is wrong stops the start. */
export interface AdapterHost {
  /** A setting's value. With no fallback, it must be set. */
  setting: (name: string, fallback?: string) => string;
  /** A setting that must be an HTTPS address. */
  addressSetting: (name: string) => string;
  currency: string;
  clock: Clock;
}
