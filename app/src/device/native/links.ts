import { applicationId } from 'expo-application';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';
import type { DeviceLinks } from '../device';

const checkSuccess = (attempt: Promise<unknown>): Promise<boolean> =>
  attempt.then(
    () => true,
    () => false,
  );

// Unlike `canOpenURL`, `openURL` needs no scheme allowlist in the native projects.
const openOutside: DeviceLinks['openOutside'] = (url) => checkSuccess(Linking.openURL(url));

export const links: DeviceLinks = {
  openOutside,
  async openPage(url) {
    // Some Android phones have no browser that supports Custom Tabs.
    if (!(await checkSuccess(openBrowserAsync(url)))) await openOutside(url);
  },
  async openMaps({ lat, lng }) {
    await openOutside(
      Platform.OS === 'ios'
        ? `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=w`
        : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}&travelmode=walking`,
    );
  },
  openSettings: (page) =>
    checkSuccess(
      page === 'exact-alarms' && Platform.OS === 'android'
        ? startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
            data: `package:${applicationId}`,
          })
        : Linking.openSettings(),
    ),
};
