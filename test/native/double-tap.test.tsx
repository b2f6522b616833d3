import { fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from '../../apps/mobile/src/ui/button';

function tapButton(name, pageX, timestamp) {
  fireEvent.press(screen.getByRole('button', { name }), {
    nativeEvent: { changedTouches: [{ pageX, pageY: 700, timestamp }] },
  });
}

test.each([
  ['is ignored on a new control under the finger', 'Cancel', 102, 150, 1],
  ['counts on the same control, as on a stepper', 'Start', 102, 150, 2],
  ['counts after a pause', 'Cancel', 102, 600, 2],
  ['counts elsewhere on the screen', 'Cancel', 250, 150, 2],
])('a second tap %s', (_, name, pageX, delayMs, expectedPressCount) => {
  const onPress = jest.fn();
  render(
    <>
      <Button label="Start" onPress={onPress} />
      <Button label="Cancel" onPress={onPress} />
    </>,
  );
  // A distant tap, so that the last tap of the previous test has no effect.
  tapButton('Start', -1000, 0);
  onPress.mockClear();

  tapButton('Start', 100, 0);
  tapButton(name, pageX, delayMs);
  expect(onPress).toHaveBeenCalledTimes(expectedPressCount);
});
