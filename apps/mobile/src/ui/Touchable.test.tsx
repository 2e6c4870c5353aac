import { fireEvent, render, screen } from '@testing-library/react-native';

import { Touchable } from './Touchable';

jest.useFakeTimers();

function pressTwice(intervalMs: number, props = {}) {
  const onPress = jest.fn();
  render(<Touchable onPress={onPress} {...props} />);
  fireEvent.press(screen.getByRole('button'));
  jest.advanceTimersByTime(intervalMs);
  fireEvent.press(screen.getByRole('button'));
  return onPress;
}

it('reports one press for two taps that arrive together', () => {
  expect(pressTwice(0)).toHaveBeenCalledTimes(1);
});

it('reports every tap on a repeatable control', () => {
  expect(pressTwice(0, { isRepeatable: true })).toHaveBeenCalledTimes(2);
});

it('reports both of two taps that are 80 ms apart', () => {
  expect(pressTwice(80)).toHaveBeenCalledTimes(2);
});
