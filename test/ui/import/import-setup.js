import { act, screen, waitFor } from '@testing-library/react-native';
import { renderWorkspace } from '../../support/render-app';
import { pressButton } from '../../support/user-actions';

export const HARDWARE_ROW = '16/11/2026,BOLTWATTLE HARDWARE,-110.00';
export const INSURANCE_ROW = '16/11/2026,ALLIANZ INSURANCE,-1330.00';

export function buildCsv(...lines) {
  return ['Date,Description,Amount', ...lines].join('\n');
}

/** Opens the import screen from the GST section, where the picker returns `file`. */
export async function chooseStatement({ services }, file) {
  services.setNextPickedFile(file);
  await pressButton('Import bank statement');
  await act(() => jest.advanceTimersByTimeAsync(10));
  await waitFor(() => expect(screen.queryByText('Reading your statement')).toBeNull());
}

/** Renders a workspace with `options`, and chooses a statement that holds `text`. */
export async function renderImport(text, options) {
  const app = await renderWorkspace(options);
  await chooseStatement(app, { text });

  return app;
}

export async function commitImport() {
  await pressButton(/^Import \d+ rows?$/);
  await screen.findByText(/^Imported \d+ rows?$/);
}

/** Presses a chip once it accepts taps again after the previous answer. */
export async function pressChip(name) {
  await screen.findByRole('button', { name, disabled: false });
  await pressButton(name);
}
