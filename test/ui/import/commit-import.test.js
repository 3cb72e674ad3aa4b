import { screen } from '@testing-library/react-native';
import { buildPurchase } from '../../builders';
import { pressButton, toggleSwitch } from '../../support/user-actions';
import {
  buildCsv,
  chooseStatement,
  commitImport,
  HARDWARE_ROW,
  INSURANCE_ROW,
  renderImport,
} from './import-setup';

const STATEMENT = buildCsv(HARDWARE_ROW);

test('offers nothing to import from a file that is already imported', async () => {
  const app = await renderImport(STATEMENT);
  await commitImport();

  await chooseStatement(app, { text: STATEMENT });

  expect(screen.getByText('Nothing new to import')).toBeOnTheScreen();
  expect(await app.readStoredLines('transactions')).toHaveLength(1);
});

test('imports an identical row of a second account when the user includes it', async () => {
  const app = await renderImport(STATEMENT);
  await commitImport();
  await chooseStatement(app, { text: buildCsv(HARDWARE_ROW, INSURANCE_ROW) });

  await pressButton('1 already imported');
  await toggleSwitch('Import anyway');
  await pressButton('Back');
  await commitImport();

  expect(await app.readStoredLines('transactions')).toHaveLength(3);
});

test('recognises a row whose line was moved to the previous period', async () => {
  const movedLine = buildPurchase({
    date: '2026-09-30',
    importKey: '2026-11-16|-11000|boltwattle hardware|1',
  });

  await renderImport(STATEMENT, {
    earlierPeriods: [{ startDate: '2026-07-01', endDate: '2026-09-30', transactions: [movedLine] }],
  });

  expect(screen.getByText('1 already imported')).toBeOnTheScreen();
});

test('imports a possible duplicate that the user includes', async () => {
  const typedLine = buildPurchase({ date: '2026-11-16', amount: 110_00, includesGst: true });
  const app = await renderImport(STATEMENT, { period: { transactions: [typedLine] } });

  await pressButton('1 possible duplicate');
  await toggleSwitch('Import anyway');
  await pressButton('Back');
  await commitImport();

  expect(await app.readStoredLines('transactions')).toHaveLength(2);
});

test('keeps the review and its choices for a retry after a failed write', async () => {
  const { services, readStoredLines } = await renderImport(STATEMENT);
  await pressButton('Equipment');
  services.keyValueStore.failNextWrite();

  await pressButton('Import 1 row');
  await screen.findByText(/^Couldn’t save/);
  await commitImport();

  expect(await readStoredLines('transactions')).toMatchObject([{ categoryId: 'equipment' }]);
});

test('asks before Close discards choices', async () => {
  await renderImport(STATEMENT);
  await pressButton('Equipment');

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('undoes an import from its toast', async () => {
  const { readStoredLines } = await renderImport(STATEMENT);
  await commitImport();

  await pressButton('Undo');

  expect(await readStoredLines('transactions')).toEqual([]);
});

test('removes an earlier import and keeps typed lines', async () => {
  const typedLine = buildPurchase({ description: 'Typed', amount: 5_00 });
  const app = await renderImport(STATEMENT, { period: { transactions: [typedLine] } });
  await commitImport();

  await pressButton('Import bank statement');
  await pressButton('Remove import of 1 row · 16 Nov');
  await pressButton('Remove import');

  expect(await app.readStoredLines('transactions')).toMatchObject([{ description: 'Typed' }]);
});
