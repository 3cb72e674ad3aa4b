// From iOS 26 a swipe anywhere goes back, including one that closes a row or drags a switch.
export const STACK_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };
