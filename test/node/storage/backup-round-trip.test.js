import fc from 'fast-check';
import bundledRateTable from '../../../src/data/rate-table.json';
import { addDaysToDate } from '../../../src/lib/dates';
import { calculateSummary } from '../../../src/lib/tax/summary';
import { buildFuelEntry, buildPayRun } from '../../builders';
import { DECEMBER_QUARTER } from '../../fixtures/period-ranges';
import {
  NOW,
  openRepositories,
  openWithPeriod,
  readAllRecords,
  restartRepositories,
  restoreText,
  RULE_INPUT,
} from './repository-setup';

const centsArbitrary = fc.integer({ min: 0, max: 999_999_999_99 });
const dateArbitrary = fc.nat(500).map(dayCount => addDaysToDate('2026-04-01', dayCount));
const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary', minLength: 1 }),
  fc.constant('__proto__'),
);

const linesArbitrary = fc.record({
  transactions: fc.array(
    fc.record({
      kind: fc.constantFrom('sale', 'purchase'),
      description: textArbitrary,
      amount: centsArbitrary,
      includesGst: fc.boolean(),
      gstStatus: fc.constantFrom('taxable', 'gstFree', 'inputTaxed', 'excluded'),
      businessUsePercent: fc.integer({ min: 1, max: 100 }),
      refundType: fc.constantFrom(null, 'samePeriod', 'priorPeriod'),
      reviewReasons: fc.subarray(['category', 'fees']),
      date: dateArbitrary,
    }),
  ),
  payRuns: fc.array(
    fc.record({
      employeeLabel: textArbitrary,
      frequency: fc.constantFrom('weekly', 'fortnightly', 'monthly'),
      gross: centsArbitrary,
      taxFreeThreshold: fc.boolean(),
      withheldOverride: fc.option(centsArbitrary),
      date: dateArbitrary,
    }),
  ),
  fuelEntries: fc.array(
    fc.record({
      category: fc.constantFrom('heavyOnRoad', 'offRoad', 'lightOffRoad'),
      fuelType: fc.constantFrom('diesel', 'petrol'),
      litres: fc.nat(1_000_000_000).map(millilitres => millilitres / 1000),
      date: dateArbitrary,
    }),
  ),
  manualEntries: fc.array(
    fc.record({
      label: fc.constantFrom('1A', 'W2', '5B'),
      amount: centsArbitrary,
      description: textArbitrary,
      date: dateArbitrary,
    }),
  ),
});

const businessArbitrary = fc.record({
  name: textArbitrary,
  gstBasis: fc.constantFrom('cash', 'accrual'),
  cycle: fc.constantFrom('quarterly', 'monthly'),
  withholdingCycle: fc.constantFrom('quarterly', 'monthly'),
  isFinalised: fc.boolean(),
  notionalAmount: centsArbitrary,
  lines: linesArbitrary,
});

async function seedBusiness(repositories, { lines, isFinalised, notionalAmount, ...input }) {
  const { id: businessId } = await repositories.saveBusiness(input);
  const { id: periodId } = await repositories.createPeriod({ businessId, ...DECEMBER_QUARTER });
  await repositories.updatePeriod(periodId, { instalmentMethod: 'amount', notionalAmount });
  await repositories.saveImportRule({ ...RULE_INPUT, businessId, payeeKey: input.name });
  for (const [lineType, inputs] of Object.entries(lines)) {
    await Promise.all(inputs.map(line => repositories.moveLine(periodId, lineType, line)));
  }
  if (isFinalised) {
    await repositories.finalisePeriod(periodId);
  }
}

async function readRecordsAndSummaries(repositories) {
  const records = await readAllRecords(repositories);
  const summaries = records.periods.map((period, index) =>
    calculateSummary({ period, ...records.lines[index] }, records.settings),
  );
  return { records, summaries };
}

test('back up, delete all and restore gives identical records and summaries', async () => {
  const businessesArbitrary = fc.array(businessArbitrary, { maxLength: 3 });

  async function checkRoundTrip(businesses, roundSummary) {
    const { repositories, keyValueStore } = await openRepositories();
    await repositories.updateSettings({ roundSummary, lastBackupAt: NOW });
    await Promise.all(businesses.map(business => seedBusiness(repositories, business)));
    const expected = await readRecordsAndSummaries(repositories);

    const [file] = await repositories.createBackupFiles();
    await repositories.deleteAllData();
    await restoreText(repositories, file.text);

    const restarted = await restartRepositories(keyValueStore);
    expect(await readRecordsAndSummaries(restarted.repositories)).toEqual(expected);
  }

  const property = fc.asyncProperty(businessesArbitrary, fc.boolean(), checkRoundTrip);
  await fc.assert(property, { seed: 3, numRuns: 25 });
});

test('restoring with another rate table keeps the figures of a finalised period', async () => {
  const { repositories, periodId, getPeriod } = await openWithPeriod();
  await repositories.saveLines(periodId, 'fuelEntries', [buildFuelEntry()]);
  await repositories.saveLines(periodId, 'payRuns', [buildPayRun()]);
  await repositories.finalisePeriod(periodId);
  const [file] = await repositories.createBackupFiles();
  const rateTable = { ...bundledRateTable, fuelRates: [], withholdingScales: [] };
  const otherPhone = await openRepositories({ rateTable });

  await restoreText(otherPhone.repositories, file.text);

  expect(otherPhone.repositories.getState().periods).toEqual([getPeriod()]);
});
