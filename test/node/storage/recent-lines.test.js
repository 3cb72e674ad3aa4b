import { buildPayRun } from '../../builders';
import { openWithPeriod, SALE_INPUT } from './repository-setup';

let repositories, keyValueStore, businessId, periodId, saveTransactions;

beforeEach(async () => {
  ({ repositories, keyValueStore, businessId, periodId, saveTransactions } =
    await openWithPeriod());
});

test('returns the lines of earlier periods too, newest first', async () => {
  for (const date of ['2026-11-02', '2026-08-03', '2026-12-07']) {
    await repositories.moveLine(periodId, 'payRuns', buildPayRun({ date }));
  }

  const payRuns = await repositories.readRecentLines(businessId, 'payRuns');

  expect(payRuns.map(payRun => payRun.date)).toEqual(['2026-12-07', '2026-11-02', '2026-08-03']);
});

test('returns a line as it was edited after an earlier read', async () => {
  await saveTransactions([{ ...SALE_INPUT, id: 'sale' }]);
  await repositories.readRecentLines(businessId, 'transactions');
  await saveTransactions([{ id: 'sale', description: 'Pantry doors' }]);

  const transactions = await repositories.readRecentLines(businessId, 'transactions');

  expect(transactions).toMatchObject([{ description: 'Pantry doors' }]);
});

test('reads an unchanged period from the store only once', async () => {
  await saveTransactions([SALE_INPUT]);
  await repositories.readRecentLines(businessId, 'transactions');
  const getItem = jest.spyOn(keyValueStore, 'getItem');

  await repositories.readRecentLines(businessId, 'transactions');

  expect(getItem).not.toHaveBeenCalled();
});
