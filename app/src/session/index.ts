export { pickedPersona, useForPersona, useIsFirstLaunch, usePersona } from './persona';
export { useSession } from './use-session';
export { useLaunchSignIn, useSignIn } from './use-sign-in';
