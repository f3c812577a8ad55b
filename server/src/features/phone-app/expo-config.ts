import type { PhoneBuild } from '@campus/core/features/phone-app/phone-build';
import { appLinkPatterns } from './link-routes';

export interface ExpoConfig {
  ios: { infoPlist: object };
  android: object;
  plugins: unknown[];
}

interface Release {
  buildNumber: number;
  appleTeamId: string | undefined;
}

const splash = {
  image: './assets/splash.png',
  imageWidth: 120,
  backgroundColor: '#F3F5F8',
  dark: { backgroundColor: '#0C121B' },
};

/** The neutral `app.json` with one campus's values in it. */
export function buildExpoConfig(
  neutral: ExpoConfig,
  { appId, serverUrl, config }: PhoneBuild,
  { buildNumber, appleTeamId }: Release,
): object {
  const { hostname, protocol } = new URL(serverUrl);
  const linkHosts = protocol === 'https:' ? [hostname] : [];
  return {
    ...neutral,
    name: config.campus.shortName,
    scheme: appId,
    icon: './assets/icon.png',
    primaryColor: config.campus.brandColor,
    ios: {
      ...neutral.ios,
      bundleIdentifier: appId,
      buildNumber: String(buildNumber),
      appleTeamId,
      associatedDomains: linkHosts.length > 0 ? linkHosts.map((host) => `applinks:${host}`) : undefined,
    },
    android: {
      ...neutral.android,
      package: appId,
      versionCode: buildNumber,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        backgroundColor: config.campus.brandColor,
      },
      intentFilters: linkHosts.map((host) => ({
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: [{ scheme: 'https', host, pathPattern: appLinkPatterns.android }],
      })),
    },
    plugins: [...neutral.plugins, ['expo-splash-screen', splash]],
  };
}
