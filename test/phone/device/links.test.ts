import { startActivityAsync } from 'expo-intent-launcher';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform, Share } from 'react-native';
import { links } from '../../../app/src/device/native/links';
import { shareLink } from '../../../app/src/device/native/share';

jest.mock('expo-application', () => ({ applicationId: 'edu.example.campus' }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({ type: 'opened' })) }));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM' },
  startActivityAsync: jest.fn(async () => ({ resultCode: 0 })),
}));

const PAGE_URL = 'https://library.example.edu';

beforeEach(() => {
  Linking.openURL.mockResolvedValue(true);
  Linking.openSettings.mockResolvedValue();
});

test('opens a page in the in-app browser', async () => {
  await links.openPage(PAGE_URL);
  expect(openBrowserAsync).toHaveBeenCalledWith(PAGE_URL);
  expect(Linking.openURL).not.toHaveBeenCalled();
});

test('falls back to the system browser', async () => {
  openBrowserAsync.mockRejectedValueOnce(new Error('No matching browser activity found'));
  await links.openPage(PAGE_URL);
  expect(Linking.openURL).toHaveBeenCalledWith(PAGE_URL);
});

test.each(['tel:+16075550111', 'mailto:advising@example.edu'])('passes %s to the system', async (url) => {
  expect(await links.openOutside(url)).toBe(true);
  expect(Linking.openURL).toHaveBeenCalledWith(url);
});

test('returns false for a link that no app handles', async () => {
  Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));
  expect(await links.openOutside('transit://')).toBe(false);
});

test("opens walking directions in the platform's maps app", async () => {
  await links.openMaps({ name: 'Library', lat: 42.7, lng: -75.3 });
  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=42.7,-75.3&dirflg=w',
      android: 'https://www.google.com/maps/dir/?api=1&destination=42.7,-75.3&travelmode=walking',
    }),
  );
});

test("opens the app's settings", async () => {
  expect(await links.openSettings('app')).toBe(true);
  expect(Linking.openSettings).toHaveBeenCalled();
});

test("opens Android's exact alarm setting for this package", async () => {
  await links.openSettings('exact-alarms');
  expect(startActivityAsync.mock.calls).toEqual(
    Platform.select({
      ios: [],
      android: [['android.settings.REQUEST_SCHEDULE_EXACT_ALARM', { data: 'package:edu.example.campus' }]],
    }),
  );
});

test('shares a link in the field that the platform reads', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  expect(await shareLink({ title: 'Library', url: PAGE_URL })).toBe('shared');
  expect(Share.share.mock.calls[0][0]).toMatchObject(
    Platform.select({ ios: { url: PAGE_URL }, android: { message: `Library\n${PAGE_URL}` } }),
  );
});

test('reports a dismissed share sheet', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });
  expect(await shareLink({ title: 'Library', url: PAGE_URL })).toBe('cancelled');
});
