import { screen } from '@testing-library/react-native';
import { buildManualEntry } from '../../builders';
import { renderWorkspace } from '../../support/render-app';
import { enterText, pickDate, pickOption, pressButton } from '../../support/user-actions';

async function openNewEntryForm() {
  const app = await renderWorkspace();
  await pressButton('Period options');
  await pressButton('Correct an earlier BAS');
  return app;
}

async function openStoredEntry(periodFields) {
  const manualEntries = [buildManualEntry({ description: 'Missed invoice', amount: 40_00 })];
  const app = await renderWorkspace({ period: { manualEntries, ...periodFields } });
  await pressButton(/Missed invoice/);
  return app;
}

async function readEntriesByStartDate({ readStoredRecords }) {
  const { periods } = await readStoredRecords();
  return Object.fromEntries(periods.map(period => [period.startDate, period.manualEntries]));
}

test('stores a manual entry at the chosen label', async () => {
  const app = await openNewEntryForm();

  await pickOption('BAS label', '1B');
  await enterText('Amount', '1,250.50');
  await pressButton('Save');

  expect(await readEntriesByStartDate(app)).toMatchObject({
    '2026-10-01': [{ label: '1B', amount: 1250_50, date: '2026-12-31' }],
  });
});

test.each([
  ['', 'Enter an amount'],
  ['12a', 'Enter an amount in dollars and cents, like 110.50'],
  ['-5', 'Enter the amount without a minus sign'],
  ['1.005', 'Use at most 2 decimal places'],
  ['1000000000', 'The most you can enter is $999,999,999.99'],
])('refuses the amount "%s"', async (amountText, expectedMessage) => {
  const app = await openNewEntryForm();

  await enterText('Amount', amountText);
  await pressButton('Save');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(await readEntriesByStartDate(app)).toEqual({ '2026-10-01': [] });
});

test('clears the amount after "Save, add another"', async () => {
  await openNewEntryForm();
  await enterText('Amount', '40');

  await pressButton('Save, add another');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
});

test.each([
  ['Keep anyway', { '2026-10-01': [{ date: '2026-09-30' }] }],
  ['Move to Jul–Sep 2026', { '2026-10-01': [], '2026-07-01': [{ date: '2026-09-30' }] }],
  ['Change date', { '2026-10-01': [] }],
])('applies "%s" to a date outside the period', async (choiceLabel, expectedEntries) => {
  const app = await openNewEntryForm();
  await enterText('Amount', '40');
  await pickDate('Date', '2026-09-30');

  await pressButton('Save');
  await pressButton(choiceLabel);

  expect(await readEntriesByStartDate(app)).toMatchObject(expectedEntries);
});

test('replaces an edited line', async () => {
  const app = await openStoredEntry();

  await enterText('Amount', '55');
  await pressButton('Save');

  expect(await readEntriesByStartDate(app)).toMatchObject({ '2026-10-01': [{ amount: 55_00 }] });
});

test('stores a duplicate as a second line', async () => {
  const app = await openStoredEntry();

  await pressButton('Duplicate manual entry');
  await pressButton('Save');

  expect(await readEntriesByStartDate(app)).toMatchObject({
    '2026-10-01': [{ amount: 40_00 }, { amount: 40_00 }],
  });
});

test('deletes a line from its form', async () => {
  const app = await openStoredEntry();

  await pressButton('Delete manual entry');

  expect(await readEntriesByStartDate(app)).toEqual({ '2026-10-01': [] });
});

test('restores a deleted line on Undo', async () => {
  const app = await openStoredEntry();
  await pressButton('Delete manual entry');

  await pressButton('Undo');

  expect(await readEntriesByStartDate(app)).toMatchObject({ '2026-10-01': [{ amount: 40_00 }] });
});

test('opens a line of a finalised period read-only', async () => {
  await openStoredEntry({ status: 'finalised' });

  expect(screen.getByLabelText('Amount')).toHaveProp('readOnly', true);
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});
