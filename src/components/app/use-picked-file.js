import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import { useAction } from '../ui/use-action';

const NO_FILE = {};

/**
 * Holds the state of a file from the system picker. `file` is `{}` before a choice, and
 * `{ name, refusal }` after `refuseFile`. `readErrorMessage` is for an error with no `userMessage`.
 */
export function usePickedFile(readErrorMessage) {
  const { pickFile } = useServices();
  const { runAction } = useAction();
  const [file, setFile] = useState(NO_FILE);

  /** Awaits `onPick(pickedFile)` unless the user cancels, and ignores other calls until then. */
  function openPicker(onPick) {
    runAction(async () => {
      const pickedFile = await pickFile();
      if (pickedFile) {
        await onPick(pickedFile);
      }
    }, readErrorMessage);
  }

  function refuseFile(name, error) {
    const refusal = error.userMessage ?? readErrorMessage;
    setFile({ name, refusal });
    AccessibilityInfo.announceForAccessibility(refusal);
  }

  return { file, setFile, clearFile: () => setFile(NO_FILE), openPicker, refuseFile };
}
