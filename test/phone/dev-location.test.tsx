import { render, screen, userEvent } from '@testing-library/react-native';
import { createDevDevice, DevApp } from '../../dev/app/dev-app';
import { completeSignOn, pressButton } from './support/phone-app';
import { startRemoteCampus } from './support/remote-campus';
import { createTestDevice } from './support/test-device';

// The native provider renders nothing until it is measured, which never happens under Jest.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

test("the dev entry's switch moves the simulated location", async () => {
  const campus = await startRemoteCampus();
  const { title } = await campus.runScenario('check-in', 'seedOpenGame');
  const device = createTestDevice(campus);
  device.signIn.open.mockImplementation(completeSignOn);
  render(<DevApp device={createDevDevice(device)} />);
  await pressButton(/^Student/);
  await pressButton(new RegExp(title));

  await userEvent.press(screen.getByRole('radio', { name: '2 km away' }));
  await pressButton('Check in');
  expect(await screen.findByText('You are not at the venue')).toBeVisible();

  await userEvent.press(screen.getByRole('radio', { name: 'At the venue' }));
  await pressButton('Check in');
  expect(await screen.findByText('Check-in confirmed')).toBeVisible();
});
