import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { LiveText, Segments, TextField } from '../../app/src/ui';

const { announceForAccessibility } = AccessibilityInfo;

test('live text is announced only when it changes', () => {
  render(<LiveText>March</LiveText>);
  screen.rerender(<LiveText>April</LiveText>);
  expect(announceForAccessibility.mock.calls).toEqual([['April']]);
});

test("a field's error is announced", () => {
  render(<TextField label="Room" value="" error="Enter a room" />);
  expect(announceForAccessibility.mock.calls).toEqual([['Enter a room']]);
});

test('a segment names its role only on iOS, which has no tab trait', () => {
  render(<Segments label="View" options={[{ value: 'day', label: 'Day' }]} value="day" />);
  expect(screen.queryAllByRole('tab', { value: { text: 'tab' } })).toHaveLength(
    Platform.OS === 'ios' ? 1 : 0,
  );
});
