import { act, configure, screen, render, userEvent } from '@testing-library/react-native';
import { Dimensions, Linking } from 'react-native';
import { App } from '../../../app/src/app';
import { nativeMap } from '../../../app/src/device/native/map-view';
import { sampleAccounts } from '../../../dev/sample-campus/accounts';
import baseMap from '../../../dev/sample-campus/campus-directory/map.json';
import { visitSignOn } from '../../support/sign-on-visit';

// The library's views are native, so host components with the same names stand in for them.
jest.mock('@maplibre/maplibre-react-native', () =>
  Object.fromEntries(['Map', 'Camera', 'GeoJSONSource', 'Layer', 'Marker'].map((name) => [name, name])),
);

// With a cold cache, Jest compiles each lazy screen while a query is waiting.
configure({ asyncUtilTimeout: 60_000 });
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

// Replies from the real server arrive outside `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

export const mapCamera = { easeTo: jest.fn() };

/** Renders the real App on `device`. With `path`, it starts from a universal link. */
export function launchApp(device, { path, ...appProps } = {}) {
  Linking.getInitialURL.mockResolvedValue(path ? `${device.serverUrl}/app${path}` : null);
  render(<App device={device} map={nativeMap(() => baseMap)} {...appProps} />, {
    createNodeMock: ({ type }) => (type === 'Camera' ? mapCamera : null),
  });
}

async function pressControl(role: string, name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export const pressButton = (name: string | RegExp) => pressControl('button', name);
export const openTab = (name: string) => pressControl('tab', name);

/** Emits one of the test device's events, such as "online" or "tap". */
export function emitDeviceEvent(device, eventName: string, value: unknown) {
  return act(async () => void device.events.emit(eventName, value));
}

export async function launchAsGuest(device) {
  launchApp(device);
  await pressButton(/^Guest/);
  await screen.findByRole('tab', { name: 'Home' });
}

export const completeSignOn = (url: string) => visitSignOn(url, { account: sampleAccounts.student.subject });

export async function launchAsStudent(device) {
  device.signIn.open.mockImplementation(completeSignOn);
  launchApp(device);
  await pressButton(/^Student/);
  await screen.findByRole('tab', { name: 'Home' });
}
