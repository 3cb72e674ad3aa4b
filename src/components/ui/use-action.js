import { useCallback, useRef, useState } from 'react';
import { showErrorToast } from './toasts';

/**
 * Returns `runAction(action, failureMessage)`, which runs one async user action at a time, so that a
 * double tap acts once, and shows a toast when it rejects. The default message is for a failed save.
 */
export function useAction() {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  const runAction = useCallback(async (action, failureMessage) => {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action();
    } catch (error) {
      showErrorToast(error, failureMessage);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }, []);

  return { runAction, isRunning };
}
