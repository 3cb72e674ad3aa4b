import { listRestoreLosses } from '../../../src/lib/backup/restore-losses';
import { DECEMBER_QUARTER, SEPTEMBER_QUARTER } from '../../fixtures/period-ranges';
import { openWithPeriod, SALE_INPUT } from '../storage/repository-setup';

let repositories, businessId, periodId, saveTransactions, sale, backup;

beforeEach(async () => {
  ({ repositories, businessId, periodId, saveTransactions } = await openWithPeriod());
  await saveTransactions([SALE_INPUT]);
  [sale] = (await repositories.readLines(periodId)).transactions;
  const [{ text }] = await repositories.createBackupFiles();
  ({ backup } = await repositories.previewRestore(text));
});

async function listDescriptions(backupChanges) {
  const { getState, readLines } = repositories;
  const losses = await listRestoreLosses(
    { ...backup, ...backupChanges },
    getState().periods,
    readLines,
  );
  return losses.map(loss => loss.description);
}

test('finds no loss when nothing changed after the backup', async () => {
  expect(await listDescriptions()).toEqual([]);
});

test('finds no loss when a line was saved again unchanged', async () => {
  await saveTransactions([{ ...SALE_INPUT, id: sale.id }]);

  expect(await listDescriptions()).toEqual([]);
});

test('finds no loss when the backup only adds lines', async () => {
  await repositories.deleteLines(periodId, 'transactions', [sale.id]);

  expect(await listDescriptions()).toEqual([]);
});

test('finds a newer line although the line counts are equal', async () => {
  await saveTransactions([SALE_INPUT], { removedIds: [sale.id] });

  expect(await listDescriptions()).toEqual(['Loses 1 entry.']);
});

test('finds an edited line', async () => {
  await saveTransactions([{ id: sale.id, amount: 990_00 }]);

  expect(await listDescriptions()).toEqual(['1 entry will be overwritten.']);
});

test('finds an edited instalment', async () => {
  await repositories.updatePeriod(periodId, { instalmentMethod: 'amount', notionalAmount: 500_00 });

  expect(await listDescriptions()).toEqual([
    'Its instalment or period details will be overwritten.',
  ]);
});

test('finds a period that was finalised after the backup', async () => {
  await repositories.finalisePeriod(periodId);

  expect(await listDescriptions()).toEqual(['Goes back to draft.']);
});

test('finds a period that the backup lacks', async () => {
  await repositories.moveLine(periodId, 'transactions', { ...SALE_INPUT, date: '2027-01-04' });

  expect(await listDescriptions()).toEqual(['The whole period will be deleted, with its 1 entry.']);
});

test('ignores a period that a partial backup lacks', async () => {
  await repositories.createPeriod({ businessId, ...SEPTEMBER_QUARTER });

  expect(await listDescriptions({ isPartial: true })).toEqual([]);
});

test('matches a recreated period to a partial backup by its dates', async () => {
  await repositories.deletePeriod(periodId);
  const period = await repositories.createPeriod({ businessId, ...DECEMBER_QUARTER });
  await repositories.saveLines(period.id, 'transactions', [SALE_INPUT]);

  expect(await listDescriptions({ isPartial: true })).toEqual(['Loses 1 entry.']);
});

test('ignores a business that the backup lacks', async () => {
  expect(await listDescriptions({ businesses: [], periodRecords: [] })).toEqual([]);
});
