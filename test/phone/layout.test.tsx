import { render, screen } from '@testing-library/react-native';
import Lock from 'lucide-react-native/icons/lock';
import { Dimensions, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { ScreenInsets } from '../../app/src/shell/screen-insets';
import { Badge, Card, EmptyState, Row, Sheet, Text } from '../../app/src/ui';
import { computeLayout } from './support/yoga-layout';

const LARGE_FONT_SCALE = 2;
const LARGEST_FONT_SCALE = 3.571;
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

// A sheet's toast animation would otherwise update state after its test.
jest.useFakeTimers();

function renderLayout(content, { width = 390, height = 844, fontScale = 1, insets = NO_INSETS } = {}) {
  Dimensions.set({ window: { width, height, scale: 3, fontScale } });
  render(<SafeAreaInsetsContext value={insets}>{content}</SafeAreaInsetsContext>);
  return computeLayout();
}

test("a sheet's content clears the notch in landscape", async () => {
  const getBox = await renderLayout(
    <Sheet open title="Library">
      <Text>Open now</Text>
    </Sheet>,
    { width: 812, height: 375, insets: { top: 0, right: 50, bottom: 21, left: 50 } },
  );
  expect(getBox(screen.getByText('Open now')).width).toBeLessThan(812 - 2 * 50);
});

test.each([LARGE_FONT_SCALE, LARGEST_FONT_SCALE])(
  "at font scale %d, a row's title has all the width beside its icon",
  async (fontScale) => {
    const getBox = await renderLayout(
      <Row icon={Lock} title="Introduction to Microeconomics" trailing={<Badge label="12 unread" />} />,
      { fontScale },
    );
    expect(getBox(screen.getByText('Introduction to Microeconomics')).width).toBe(310);
  },
);

test("with large text, an empty card's button does not squeeze its message", async () => {
  const getBox = await renderLayout(
    <Card>
      <EmptyState icon={Lock} message="Your session has ended" action={{ label: 'Sign in again' }} />
    </Card>,
    { fontScale: LARGE_FONT_SCALE },
  );
  expect(getBox(screen.getByText('Your session has ended')).width).toBeGreaterThan(300);
});

test("on a tablet, a screen ends above the system's navigation bar", async () => {
  const getBox = await renderLayout(
    <ScreenInsets>
      <View testID="screen" style={{ flex: 1 }} />
    </ScreenInsets>,
    { width: 1280, height: 800, insets: { ...NO_INSETS, bottom: 48 } },
  );
  expect(getBox(screen.getByTestId('screen')).height).toBe(800 - 48);
});
