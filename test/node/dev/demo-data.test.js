import { generateTransactions } from '../../../dev/demo/generate-lines';
import { seedDemoData } from '../../../dev/demo/seed-demo-data';
import rateTable from '../../../src/data/rate-table.json';
import { summariseTotals } from '../../../src/lib/tax/summary';
import { createRepositories } from '../../../src/storage/create-repositories';
import { createFakeKeyValueStore } from '../../fakes/create-fake-key-value-store';

function createServices() {
  let idCount = 0;
  return {
    keyValueStore: createFakeKeyValueStore(),
    getNow: () => new Date(2027, 0, 8, 12).getTime(),
    createId: () => `id-${(idCount += 1)}`,
  };
}

async function loadDemoState(demoName, services = createServices()) {
  await seedDemoData(demoName, services, rateTable);
  const repositories = createRepositories({ ...services, rateTable, onCorruptDocument: jest.fn() });
  await repositories.openRecords();
  return repositories.getState();
}

function findLatestPeriod({ periods }, business) {
  return periods.find(
    period => period.businessId === business.id && period.endDate === '2026-12-31',
  );
}

test.each([
  { demoName: 'standard', businessCount: 3 },
  { demoName: 'bookkeeper', businessCount: 30 },
  { demoName: 'extreme', businessCount: 4 },
  { demoName: 'empty', businessCount: 0 },
])('the $demoName set stores $businessCount businesses', async ({ demoName, businessCount }) => {
  const { businesses } = await loadDemoState(demoName);

  expect(businesses).toHaveLength(businessCount);
});

test('the standard set has a refund', async () => {
  const state = await loadDemoState('standard');
  const period = findLatestPeriod(
    state,
    state.businesses.find(({ name }) => name === 'Saltbush Studio'),
  );

  expect(summariseTotals(period, period.lineTotals, { roundSummary: true }).netCents).toBeLessThan(
    0,
  );
});

test('the extreme set has incomplete lines under an 80-character name', async () => {
  const state = await loadDemoState('extreme');
  const period = findLatestPeriod(
    state,
    state.businesses.find(({ name }) => name.length === 80),
  );

  expect(period.lineTotals).toMatchObject({ reviewCount: 3, missingRateCount: 1 });
});

test('the large set has 10,000 transactions in one period', async () => {
  const state = await loadDemoState('large');

  expect(findLatestPeriod(state, state.businesses[0]).lineTotals.lineCounts.transactions).toBe(
    10_000,
  );
});

test('a store that has a business is left unchanged', async () => {
  const services = createServices();
  const initialState = await loadDemoState('standard', services);

  expect(await loadDemoState('extreme', services)).toEqual(initialState);
});

test('an unknown set is rejected with the valid names', async () => {
  await expect(loadDemoState('typo')).rejects.toThrow('demoName must be one of standard, ');
});

test('the same seed generates the same transactions', () => {
  const options = { range: { startDate: '2026-10-01', endDate: '2026-12-31' }, count: 20, seed: 7 };

  expect(generateTransactions(options)).toEqual(generateTransactions(options));
});
