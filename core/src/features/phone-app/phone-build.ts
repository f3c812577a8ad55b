import type { Config } from '../config/contract';

/** The values compiled into a campus's phone app. */
export interface PhoneBuild {
  appId: string;
  serverUrl: string;
  /** For a first launch with no network. */
  config: Config;
}
