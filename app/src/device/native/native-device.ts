import { phoneReturnUrl } from '@campus/core/features/accounts/sign-in-contract';
import type { PhoneBuild } from '@campus/core/features/phone-app/phone-build';
import { nativeApplicationVersion, nativeBuildVersion } from 'expo-application';
import { Platform } from 'react-native';
import type { Device } from '../device';
import { addToCalendar } from './calendar';
import { connectivity } from './connectivity';
import { createRandomToken, hashSha256 } from './crypto';
import { links } from './links';
import { location } from './location';
import { createNotifications } from './notifications';
import { shareLink } from './share';
import { createSignInBrowser } from './sign-in-browser';
import { createStorage } from './storage';

export function createNativeDevice({ serverUrl, appId }: PhoneBuild): Device {
  const isIos = Platform.OS === 'ios';
  return {
    platform: isIos ? 'ios' : 'android',
    appStore: isIos ? 'apple' : 'google',
    appVersion: nativeApplicationVersion ?? '0.0.0',
    buildId: `${nativeApplicationVersion}+${nativeBuildVersion}`,
    serverUrl,
    now: () => Date.now(),
    randomToken: createRandomToken,
    sha256: hashSha256,
    storage: createStorage(),
    signIn: createSignInBrowser(phoneReturnUrl(appId)),
    location,
    notifications: createNotifications(),
    links,
    connectivity,
    addToCalendar,
    share: shareLink,
  };
}
