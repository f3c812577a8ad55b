export { type Guard, verdictOn } from './guard';
export { type Preference, preference } from './preferences';
export type { Runtime } from './runtime';
export { type Campus, useCampus, useVerdict, useZoneNote } from './use-campus';
export { type Query, usePersonal, usePublic } from './use-query';
export { useDevice, useNow, useOnline, usePreference, useRuntime } from './use-runtime';
export { useSend } from './use-send';
