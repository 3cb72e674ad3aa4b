import { act, screen } from '@testing-library/react-native';
import { renderWorkspace } from '../../support/render-app';
import { pickOption, pressButton } from '../../support/user-actions';
import {
  buildCsv,
  chooseStatement,
  commitImport,
  HARDWARE_ROW,
  renderImport,
} from './import-setup';

test('explains how to get a CSV after the picker is cancelled', async () => {
  const { services } = await renderWorkspace();

  await pressButton('Import bank statement');

  expect(services.pickFile).toHaveBeenCalledTimes(1);
  expect(screen.getByText('1 Oct 2026 to 31 Dec 2026')).toBeOnTheScreen();
});

test.each([
  ['a PDF', { name: 'statement.pdf', text: '%PDF-1.7' }, /This file is a PDF/],
  ['a file with only a header', { text: buildCsv() }, /This file has no transactions/],
])('names the cause of refusing %s', async (_caseName, file, expectedMessage) => {
  await chooseStatement(await renderWorkspace(), file);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose another file' })).toBeOnTheScreen();
});

test('ignores a file that finishes reading after Cancel', async () => {
  const { services } = await renderWorkspace();
  let resolveText;
  const readText = () => new Promise(resolve => (resolveText = resolve));
  services.pickFile.mockResolvedValueOnce({ name: 'statement.csv', sizeBytes: 100, readText });
  await pressButton('Import bank statement');
  await screen.findByText('Opening the file');

  await pressButton('Cancel');
  resolveText(buildCsv(HARDWARE_ROW));
  await act(() => jest.advanceTimersByTimeAsync(10));

  expect(screen.getByRole('button', { name: 'Choose CSV file' })).toBeOnTheScreen();
});

test('imports unsigned amounts in the direction that the user confirms', async () => {
  const app = await renderImport(buildCsv('16/11/2026,BOLTWATTLE HARDWARE,110.00'));

  await pressButton('Swap money in and out');
  await pressButton('Use these columns');
  await commitImport();

  expect(await app.readStoredLines('transactions')).toMatchObject([
    { kind: 'purchase', amount: 110_00 },
  ]);
});

test('imports with a column that the user assigns from the review', async () => {
  const app = await renderImport(`Date,Description,Amount,Job\n${HARDWARE_ROW},Kitchen refit`);

  await pressButton('Edit columns');
  await pickOption('Job', 'description');
  await pressButton('Use these columns');
  await commitImport();

  expect(await app.readStoredLines('transactions')).toMatchObject([
    { description: 'Kitchen refit' },
  ]);
});

test('lists a skipped row with its line number and reason', async () => {
  await renderImport(
    buildCsv(HARDWARE_ROW, '17/11/2026,CARD CHECK,0.00', '17/09/2026,AMPOL,-5.00'),
  );

  await pressButton('1 outside this period · 1 skipped');

  expect(screen.getByText('Line 3: The amount is $0.00.')).toBeOnTheScreen();
});

test('reviews another file after one with nothing to import', async () => {
  const { services } = await renderImport(buildCsv('17/09/2026,AMPOL,-5.00'));
  services.setNextPickedFile({ text: buildCsv(HARDWARE_ROW) });

  await pressButton('Choose another file');

  expect(await screen.findByRole('button', { name: 'Import 1 row' })).toBeOnTheScreen();
});
