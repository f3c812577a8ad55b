import * as Location from 'expo-location';
import { location } from '../../../app/src/device/native/location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const createFix = (accuracy = 12, ageMs = 0) => ({
  timestamp: Date.now() - ageMs,
  coords: { latitude: 42.7, longitude: -75.3, accuracy },
});

beforeEach(() => {
  jest.useFakeTimers();
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getCurrentPositionAsync.mockResolvedValue(createFix());
});

test('returns a high-accuracy fix', async () => {
  expect(await location.locate()).toEqual({
    status: 'found',
    lat: 42.7,
    lng: -75.3,
    accuracy: 12,
    approximate: false,
  });
  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: Location.Accuracy.High,
    mayShowUserSettingsDialog: true,
  });
});

test("can suppress Android's location settings dialog", async () => {
  await location.locate({ mayOfferSettings: false });
  expect(Location.getCurrentPositionAsync.mock.lastCall).toMatchObject([
    { mayShowUserSettingsDialog: false },
  ]);
});

test('does not prompt once permission is granted', async () => {
  await location.locate();
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('reports a denied prompt', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await location.locate()).toEqual({ status: 'denied' });
});

test.each([{ ios: { accuracy: 'reduced' } }, { android: { accuracy: 'coarse' } }])(
  'marks a fix under %j as approximate',
  async (details) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true, ...details });
    expect(await location.locate()).toMatchObject({ status: 'found', approximate: true });
  },
);

test.each([
  ['is stale', 12, 61_000],
  ['has a negative accuracy', -1, 0],
  ['has no accuracy', null, 0],
])('discards a fix that %s', async (_description, accuracy, ageMs) => {
  Location.getCurrentPositionAsync.mockResolvedValue(createFix(accuracy, ageMs));
  expect(await location.locate()).toEqual({ status: 'unavailable' });
});

test('is unavailable while location services are off', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));
  expect(await location.locate()).toEqual({ status: 'unavailable' });
});

test('times out after 20 seconds', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const result = location.locate();
  await jest.advanceTimersByTimeAsync(20_000);
  expect(await result).toEqual({ status: 'unavailable' });
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'unasked'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('maps the permission response %j to %s', async (response, expected) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(response);
  expect(await location.permission()).toBe(expected);
});
