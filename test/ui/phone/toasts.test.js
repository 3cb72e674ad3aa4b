import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { ToastHost } from '../../../src/components/ui/ToastHost';
import { hideToast, showToast, showUndoToast } from '../../../src/components/ui/toasts';
import { lightTheme } from '../../../src/theme/theme';

function emitKeyboardEvent(eventName) {
  act(() => DeviceEventEmitter.emit(eventName, { endCoordinates: { height: 300 } }));
}

beforeEach(() => {
  render(
    <PaperProvider theme={lightTheme}>
      <ToastHost />
    </PaperProvider>,
  );
  emitKeyboardEvent('keyboardDidHide');
});

test('moves a message to the top when the keyboard opens', () => {
  act(() => showToast('Added'));

  emitKeyboardEvent('keyboardDidShow');

  expect(screen.getByTestId('toastAnimatedContainer')).toHaveStyle({ top: 0 });
});

test('leaves Undo at the bottom when the keyboard opens', () => {
  act(() => showUndoToast('Deleted', jest.fn()));

  emitKeyboardEvent('keyboardDidShow');

  expect(screen.getByTestId('toastAnimatedContainer')).toHaveStyle({ bottom: 0 });
});

test('does not show a hidden message again when the keyboard opens', () => {
  act(() => showToast('Added'));
  act(hideToast);

  emitKeyboardEvent('keyboardDidShow');

  expect(screen.queryByText('Added')).toBeNull();
});

test('keeps a press on Undo when the swipe responder requests the touch', () => {
  act(() => showUndoToast('Deleted', jest.fn()));

  const isTouchReleased = fireEvent(screen.getByLabelText('Undo'), 'responderTerminationRequest');

  expect(isTouchReleased).toBe(false);
});
