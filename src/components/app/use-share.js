import { useServices } from '../../contexts/ServicesContext';
import { showToast } from '../ui/toasts';
import { useAction } from '../ui/use-action';
import { yieldToRenderer } from '../ui/yield-to-renderer';

// expo-sharing does not report a cancel, so the message must be true for either outcome.
const CLOSED_MESSAGE = 'Sharing closed. Your records haven’t changed.';
const FAILURE_MESSAGE =
  'Couldn’t share that. Check that your phone has free space, then try again.';

/**
 * Returns `isSharing` and `shareFile(createFile, { closedMessage, onClosed })`, which shows one toast
 * when the share sheet closes or a step fails.
 *
 * `createFile` returns or resolves to `{ fileName, mimeType, text }`, or to `{ fileName, html }` for
 * a PDF. The optional `onClosed` is awaited before the toast.
 */
export function useShare() {
  const { shareText, sharePdf } = useServices();
  const { runAction, isRunning } = useAction();

  function shareFile(createFile, { closedMessage = CLOSED_MESSAGE, onClosed } = {}) {
    return runAction(async () => {
      // The busy state must render before `createFile` blocks the thread.
      await yieldToRenderer();
      const { fileName, mimeType, text, html } = await createFile();
      await (html ? sharePdf(html, { fileName }) : shareText(text, { fileName, mimeType }));
      await onClosed?.();
      showToast(closedMessage);
    }, FAILURE_MESSAGE);
  }

  return { shareFile, isSharing: isRunning };
}
