import { AccessibilityInfo, Keyboard } from 'react-native';
import Toast from 'react-native-toast-message';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 8000;
const DEFAULT_ERROR_MESSAGE =
  'Couldn’t save. Check that your phone has free space, then try again.';

let visibleToast = null;

function clearVisibleToast() {
  visibleToast = null;
}

function presentToast(type, message, { action, bottomOffset }) {
  const visibilityTime = action || type === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS;
  const position = Keyboard.isVisible() ? 'top' : 'bottom';
  visibleToast = {
    type,
    text1: message,
    position,
    visibilityTime,
    bottomOffset,
    props: { action },
    onHide: clearVisibleToast,
  };
  Toast.show(visibleToast);
  AccessibilityInfo.announceForAccessibility(message);
}

/** Moves a message out from behind the keyboard. One with an action stays, or it would cover Close. */
export function moveToastToTop() {
  if (visibleToast?.position === 'bottom' && !visibleToast.props.action) {
    visibleToast = { ...visibleToast, position: 'top' };
    Toast.show(visibleToast);
  }
}

/** `action` is an optional `{ label, onPress }`. */
export function showToast(message, action) {
  presentToast('info', message, { action });
}

export function hideToast() {
  Toast.hide();
}

export function showErrorMessage(message, action) {
  presentToast('error', message, { action });
}

/** Shows an AppError's `userMessage`, or `fallbackMessage` for any other error. */
export function showErrorToast(error, fallbackMessage = DEFAULT_ERROR_MESSAGE, action) {
  showErrorMessage(error.userMessage ?? fallbackMessage, action);
}

/**
 * Offers Undo. A failed undo offers itself again, because nothing else can restore the change.
 * `bottomOffset`, in points, replaces that of `ToastHost`.
 */
export function showUndoToast(message, undoChange, { bottomOffset } = {}) {
  async function runUndo() {
    try {
      await undoChange();
    } catch (error) {
      showErrorToast(error, 'Couldn’t undo that.', { label: 'Try again', onPress: runUndo });
    }
  }
  presentToast('info', message, { action: { label: 'Undo', onPress: runUndo }, bottomOffset });
}
