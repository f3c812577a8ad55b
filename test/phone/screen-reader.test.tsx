import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { LiveText, TextField } from '../../app/src/ui';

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
