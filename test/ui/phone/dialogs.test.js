import { act, renderHook } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';
import { DialogProvider, useDialogs } from '../../../src/components/ui/DialogProvider';
import { OverlayHost } from '../../../src/components/ui/Overlay';
import { lightTheme } from '../../../src/theme/theme';

const PROMPT = { title: 'Reopen?', message: 'It returns to draft.', confirmLabel: 'Reopen' };

function DialogProviders({ children }) {
  return (
    <PaperProvider theme={lightTheme}>
      <OverlayHost>
        <DialogProvider>{children}</DialogProvider>
      </OverlayHost>
    </PaperProvider>
  );
}

test('resolves a dialog as cancelled when another replaces it', async () => {
  const { result } = renderHook(useDialogs, { wrapper: DialogProviders });
  const handleFirstAnswer = jest.fn();
  await act(async () => {
    result.current.requestConfirmation(PROMPT).then(handleFirstAnswer);
  });

  await act(async () => {
    result.current.requestConfirmation(PROMPT);
  });

  expect(handleFirstAnswer).toHaveBeenCalledWith(false);
});
