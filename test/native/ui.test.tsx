import { fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Modal, TextInput } from 'react-native';

import { LiveText } from '../../apps/mobile/src/ui/live-text';
import { useRevealFocusedInput } from '../../apps/mobile/src/ui/use-reveal-focused-input';
import { getTab, pressButton } from './actions';
import { renderApp } from './render-app';

describe('when the keyboard opens', () => {
  /** The scroll view ends 400 pt down the window, and is scrolled by 100 pt. Returns its `scrollTo`. */
  function openKeyboard({ inputBottom, containsInput = true }) {
    const input = { getBoundingClientRect: () => ({ bottom: inputBottom }) };
    const viewport = {
      scrollTop: 100,
      contains: () => containsInput,
      getBoundingClientRect: () => ({ bottom: 400 }),
    };
    const scrollRef = { current: { getNativeScrollRef: () => viewport, scrollTo: jest.fn() } };
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input);
    renderHook(() => useRevealFocusedInput(scrollRef));
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: {} });
    return scrollRef.current.scrollTo;
  }

  afterEach(() => DeviceEventEmitter.emit('keyboardDidHide'));

  test('a covered input scrolls into view, with 32 pt for its hint', () => {
    expect(openKeyboard({ inputBottom: 600 })).toHaveBeenCalledWith({ y: 332 });
  });

  test('a visible input stays where it is', () => {
    expect(openKeyboard({ inputBottom: 200 })).not.toHaveBeenCalled();
  });

  test("another screen's input does not scroll this one", () => {
    expect(openKeyboard({ inputBottom: 600, containsInput: false })).not.toHaveBeenCalled();
  });
});

test('live text is announced when it changes, but not when it appears', () => {
  AccessibilityInfo.announceForAccessibility.mockClear();
  render(<LiveText>2 hours</LiveText>);
  screen.rerender(<LiveText>3 hours</LiveText>);
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['3 hours']]);
});

test('a dialog can be shown in landscape', async () => {
  await renderApp();
  fireEvent.press(getTab('Settings'));
  await pressButton('Delete all data');
  expect(screen.UNSAFE_getByType(Modal).props.supportedOrientations).toContain('landscape');
});
