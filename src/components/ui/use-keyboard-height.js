import { useKeyboardState } from 'react-native-keyboard-controller';

/** Returns the height in points that the keyboard covers, or 0 while it is closed. */
export function useKeyboardHeight() {
  return useKeyboardState(state => (state.isVisible ? state.height : 0));
}
