import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useDialogs } from './DialogProvider';

const DISCARD_PROMPT = {
  title: 'Discard your changes?',
  message: 'What you entered here hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/**
 * Asks before Close, Back or a swipe removes the screen while `hasUnsavedChanges`.
 * Returns `leaveWithoutPrompt(navigate)` for use after a save; `navigate` defaults to going back.
 */
export function useDiscardGuard(hasUnsavedChanges) {
  const navigation = useNavigation();
  const { requestConfirmation } = useDialogs();
  const isPromptSkippedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isPromptSkippedRef.current || (await requestConfirmation(DISCARD_PROMPT))) {
      navigation.dispatch(data.action);
    }
  });

  return function leaveWithoutPrompt(navigate = navigation.goBack) {
    isPromptSkippedRef.current = true;
    if (navigation.isFocused()) {
      navigate();
    }
  };
}
