import {
  buildFuelEntry,
  buildManualEntry,
  buildPayRun,
  buildPurchase,
  buildSale,
} from '../../../builders';
import { listFindingKinds, runChecks } from './run-checks';

test('finds nothing in an empty period', () => {
  expect(runChecks({})).toEqual([]);
});

test('finds nothing in a clean period', () => {
  const findings = runChecks({
    period: { instalmentMethod: 'amount', notionalAmount: 2500_00 },
    transactions: [
      buildSale(),
      buildPurchase({ categoryId: 'fuel' }),
      buildPurchase({ categoryId: 'wages', description: 'Wages', gstStatus: 'excluded' }),
    ],
    payRuns: ['2026-10-01', '2026-10-08', '2026-10-15'].map(date => buildPayRun({ date })),
    fuelEntries: [buildFuelEntry()],
    manualEntries: [buildManualEntry()],
  });

  expect(findings).toEqual([]);
});

describe('unknown amounts', () => {
  test.each([
    ['rowsToReview', 'transactions', buildPurchase({ reviewReasons: ['category'] })],
    [
      'missingFuelRates',
      'fuelEntries',
      buildFuelEntry({ rateCentsPerLitre: null, creditCents: 0 }),
    ],
    ['missingWithholding', 'payRuns', buildPayRun({ payeeType: 'other' })],
  ])('reports %s with its lines', (kind, lineType, line) => {
    expect(runChecks({ [lineType]: [line] })).toMatchObject([
      { kind, lineType, lineIds: [line.id], isAdvisory: false },
    ]);
  });

  test('reports damaged records', () => {
    expect(listFindingKinds({ period: { hasDamagedRecords: true } })).toEqual(['damagedRecords']);
  });
});

describe('dates outside the period', () => {
  test('reports only the days beyond each end of the period', () => {
    const dates = ['2026-09-30', '2026-10-01', '2026-12-31', '2027-01-01'];

    const findings = runChecks({ transactions: dates.map(date => buildSale({ id: date, date })) });

    expect(findings).toMatchObject([
      { title: '2 transactions dated outside Oct–Dec 2026', lineIds: ['2026-09-30', '2027-01-01'] },
    ]);
  });

  test('ignores a line that is not on the BAS', () => {
    const transfer = buildSale({ gstStatus: 'excluded', date: '2026-09-30' });

    expect(runChecks({ transactions: [transfer] })).toEqual([]);
  });
});

describe('dismissal', () => {
  const earlySales = [buildSale({ date: '2026-09-29' }), buildSale({ date: '2026-09-30' })];
  const period = { dismissedFindingIds: [runChecks({ transactions: earlySales })[0].id] };

  test('hides the dismissed finding in any line order', () => {
    expect(runChecks({ period, transactions: [...earlySales].reverse() })).toEqual([]);
  });

  test('does not hide the same kind of finding about another line', () => {
    const transactions = [...earlySales, buildSale({ date: '2027-01-01' })];

    expect(listFindingKinds({ period, transactions })).toEqual(['datesOutsidePeriod']);
  });

  test('does not hide a finding that is not advisory', () => {
    const transactions = [buildPurchase({ reviewReasons: ['category'] })];
    const dismissedFindingIds = [runChecks({ transactions })[0].id];

    expect(listFindingKinds({ period: { dismissedFindingIds }, transactions })).toEqual([
      'rowsToReview',
    ]);
  });
});
