import bundledRateTable from '../../../src/data/rate-table.json';
import { buildFuelEntry, buildPayRun } from '../../builders';
import { DECEMBER_QUARTER, MARCH_QUARTER, SEPTEMBER_QUARTER } from '../../fixtures/period-ranges';
import {
  BUSINESS_INPUT,
  listKeys,
  NOW,
  openWithPeriod,
  restartRepositories,
  RULE_INPUT,
  SALE_INPUT,
} from './repository-setup';

let repositories, keyValueStore, businessId, periodId, getPeriod, saveTransactions;

beforeEach(async () => {
  ({ repositories, keyValueStore, businessId, periodId, getPeriod, saveTransactions } =
    await openWithPeriod());
});

describe('createPeriod', () => {
  test('copies the basis and withholding cycle that the business has at that time', async () => {
    const changes = { gstBasis: 'accrual', withholdingCycle: 'monthly' };
    await repositories.saveBusiness({ id: businessId, ...changes });

    await repositories.createPeriod({ businessId, ...MARCH_QUARTER });

    expect(repositories.getState().periods).toMatchObject([
      { gstBasis: 'cash', withholdingCycle: 'quarterly' },
      changes,
    ]);
  });

  test('carries the previous instalment forward', async () => {
    const instalment = { instalmentMethod: 'amount', notionalAmount: 1200_00 };
    await repositories.updatePeriod(periodId, instalment);

    const period = await repositories.createPeriod({ businessId, ...MARCH_QUARTER });

    expect(period).toMatchObject({ ...instalment, isInstalmentCarriedForward: true });
  });

  test.each([
    ['2026-10-01', '2026-12-31', 'periodOverlap'],
    ['2026-11-01', '2026-11-30', 'periodOverlap'],
    ['2027-02-01', '2027-04-30', 'invalidPeriodRange'],
    ['2027-01-02', '2027-01-31', 'invalidPeriodRange'],
    ['2027-02-01', '2027-02-29', 'invalidRecord'],
  ])('refuses %s to %s with %s', async (startDate, endDate, code) => {
    const creation = repositories.createPeriod({ businessId, startDate, endDate });

    await expect(creation).rejects.toMatchObject({ code });
  });

  test('creates one period for two simultaneous calls', async () => {
    const input = { businessId, ...SEPTEMBER_QUARTER };

    await Promise.allSettled([repositories.createPeriod(input), repositories.createPeriod(input)]);

    expect(repositories.getState().periods).toHaveLength(2);
  });

  test('allows the same quarter in another business', async () => {
    const otherBusiness = await repositories.saveBusiness(BUSINESS_INPUT);

    await repositories.createPeriod({ businessId: otherBusiness.id, ...DECEMBER_QUARTER });

    expect(repositories.getState().periods).toHaveLength(2);
  });
});

describe('updatePeriod', () => {
  test('refuses the range of another period', async () => {
    await repositories.createPeriod({ businessId, ...SEPTEMBER_QUARTER });

    await expect(repositories.updatePeriod(periodId, SEPTEMBER_QUARTER)).rejects.toMatchObject({
      userMessage: 'This business already has a period for Jul–Sep 2026.',
    });
  });

  test('recalculates the monthly withholding totals for a new range', async () => {
    await repositories.saveLines(periodId, 'payRuns', [buildPayRun({ date: '2026-11-16' })]);

    await repositories.updatePeriod(periodId, SEPTEMBER_QUARTER);

    expect(Object.keys(getPeriod().lineTotals.withholdingByMonth)).toEqual(['2026-09']);
  });

  test('ignores the totals of a stale copy of the period', async () => {
    const stalePeriod = getPeriod();
    await saveTransactions([SALE_INPUT]);

    await repositories.updatePeriod(periodId, stalePeriod);

    expect(getPeriod().lineTotals.labelCents['1A']).toBe(10_00);
  });
});

describe('a finalised period', () => {
  let undoChange;

  beforeEach(async () => {
    ({ undoChange } = await saveTransactions([{ ...SALE_INPUT, id: 'sale' }]));
    await repositories.finalisePeriod(periodId);
  });

  async function moveLineIn() {
    const draft = await repositories.createPeriod({ businessId, ...SEPTEMBER_QUARTER });
    await repositories.moveLine(draft.id, 'transactions', SALE_INPUT);
  }

  function moveLineOut() {
    return repositories.moveLine(periodId, 'transactions', { id: 'sale', date: '2027-01-04' });
  }

  test('records when it was finalised', () => {
    expect(getPeriod()).toMatchObject({ status: 'finalised', finalisedAt: NOW });
  });

  test.each([
    ['a save', () => saveTransactions([SALE_INPUT])],
    ['a line deletion', () => repositories.deleteLines(periodId, 'transactions', ['sale'])],
    ['an undo', () => undoChange()],
    ['a move in', moveLineIn],
    ['a move out', moveLineOut],
    ['an instalment edit', () => repositories.updatePeriod(periodId, { instalmentMethod: 'rate' })],
  ])('refuses %s', async (_, action) => {
    await expect(action()).rejects.toMatchObject({ code: 'periodFinalised' });
  });

  test('accepts copied labels', async () => {
    await repositories.updatePeriod(periodId, { copiedLabels: { G1: '110' } });

    expect(getPeriod().copiedLabels).toEqual({ G1: '110' });
  });

  test('accepts lines after it is reopened', async () => {
    await repositories.reopenPeriod(periodId);

    await saveTransactions([SALE_INPUT]);

    expect(getPeriod().lineTotals.lineCounts.transactions).toBe(2);
  });
});

describe('cascades', () => {
  beforeEach(() => saveTransactions([SALE_INPUT], { importRules: [RULE_INPUT] }));

  test('deleting a period deletes its lines', async () => {
    await repositories.deletePeriod(periodId);

    expect(listKeys(keyValueStore, 'transactions')).toEqual([]);
  });

  test('deleting a business deletes its periods, lines and rules', async () => {
    await repositories.deleteBusiness(businessId);

    expect(listKeys(keyValueStore, 'tallyroo:')).toEqual([]);
  });

  test('deleting a business keeps the records of the others', async () => {
    const otherBusiness = await repositories.saveBusiness(BUSINESS_INPUT);

    await repositories.deleteBusiness(otherBusiness.id);

    expect((await repositories.readLines(periodId)).transactions).toHaveLength(1);
  });

  test('deleting all data keeps only the accepted disclaimer', async () => {
    await repositories.updateSettings({ disclaimerAccepted: true, lastBackupAt: NOW });
    await repositories.loadLines(periodId);
    await repositories.loadImportRules(businessId);

    await repositories.deleteAllData();

    expect(repositories.getState()).toEqual({
      settings: { disclaimerAccepted: true, roundSummary: true, lastBackupAt: null },
      businesses: [],
      periods: [],
      linesByPeriodId: {},
      importRulesByBusinessId: {},
    });
  });
});

describe('an update that supplies a missing fuel rate', () => {
  const fuelRate = {
    from: '2026-10-01',
    to: '2026-12-31',
    category: 'offRoad',
    fuelType: 'diesel',
  };
  const updatedTable = { ...bundledRateTable, fuelRates: [{ ...fuelRate, centsPerLitre: 50 }] };

  beforeEach(async () => {
    const rateTable = { ...bundledRateTable, fuelRates: [] };
    ({ repositories, keyValueStore, periodId } = await openWithPeriod({ rateTable }));
    await repositories.saveLines(periodId, 'fuelEntries', [buildFuelEntry({ litres: 100 })]);
  });

  async function readTotalsAfterUpdate() {
    const restarted = await restartRepositories(keyValueStore, { rateTable: updatedTable });
    return restarted.repositories.getState().periods[0].lineTotals;
  }

  test('gives a draft its credit', async () => {
    expect((await readTotalsAfterUpdate()).labelCents['7D']).toBe(50_00);
  });

  test('leaves a finalised period unchanged', async () => {
    await repositories.finalisePeriod(periodId);

    expect((await readTotalsAfterUpdate()).labelCents['7D']).toBe(0);
  });

  test('gives a finalised period its credit once it is reopened', async () => {
    await repositories.finalisePeriod(periodId);
    const restarted = await restartRepositories(keyValueStore, { rateTable: updatedTable });

    await restarted.repositories.reopenPeriod(periodId);

    expect(restarted.repositories.getState().periods[0].lineTotals.labelCents['7D']).toBe(50_00);
  });
});
