import { screen } from '@testing-library/react-native';
import { AppError } from '../../../src/lib/app-error';
import { buildFuelEntry, buildPayRun, buildSale } from '../../builders';
import { pressButton } from '../../support/user-actions';
import { renderSummary } from './render-summary';

const period = {
  transactions: [buildSale()],
  payRuns: [buildPayRun()],
  fuelEntries: [buildFuelEntry()],
};

async function shareAs(formatName) {
  await pressButton('Share');
  await pressButton(formatName);
}

test('shares every row of the screen as plain text', async () => {
  const { services } = await renderSummary({ period });
  const expectedLines = screen
    .getAllByLabelText(/^([GWT]\d+|\d[A-D]?) .+, /)
    .map(row => (row.props.accessibilityLabel ?? row.props['aria-label']).replace(', ', ': '));

  await shareAs('Plain text');

  const [sharedText] = services.shareText.mock.lastCall;
  expect(sharedText.split('\n')).toEqual(expect.arrayContaining(expectedLines));
});

test('shares a PDF with the supporting lines', async () => {
  const { services } = await renderSummary({ period });

  await shareAs('PDF report');

  expect(services.sharePdf).toHaveBeenCalledWith(expect.stringContaining('Kitchen shelves'), {
    fileName: 'BAS-Wattle-Lane-Joinery-Oct-Dec-2026-draft.pdf',
  });
});

test('shares a CSV of the lines', async () => {
  const { services } = await renderSummary({ period });

  await shareAs('CSV spreadsheet');

  expect(services.shareText).toHaveBeenCalledWith(expect.stringContaining('Sale,Kitchen shelves'), {
    fileName: 'BAS-Wattle-Lane-Joinery-Oct-Dec-2026-draft.csv',
    mimeType: 'text/csv',
  });
});

test('shows a neutral toast when the share sheet closes', async () => {
  await renderSummary();

  await shareAs('Plain text');

  expect(screen.getByText('Sharing closed. Your records haven’t changed.')).toBeOnTheScreen();
});

test('disables Share while a file is being prepared', async () => {
  const { services } = await renderSummary();
  services.sharePdf.mockReturnValueOnce(new Promise(() => {}));

  await shareAs('PDF report');

  expect(screen.getByRole('button', { name: 'Preparing…' })).toBeDisabled();
});

test.each([
  ['a native failure', new Error('No space left'), /^Couldn’t share that/],
  ['unavailable sharing', new AppError('sharingUnavailable', '', 'No sharing'), 'No sharing'],
])('shows a toast and changes nothing after %s', async (_caseName, error, expectedMessage) => {
  const { services, readStoredRecords } = await renderSummary({ period });
  const expectedRecords = await readStoredRecords();
  services.shareText.mockRejectedValueOnce(error);

  await shareAs('Plain text');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(await readStoredRecords()).toEqual(expectedRecords);
});
