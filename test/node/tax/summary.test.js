import { calculateSummary } from '../../../src/lib/tax/summary';
import {
  buildFuelEntry,
  buildManualEntry,
  buildPayRun,
  buildPurchase,
  buildSale,
} from '../../builders';
import { buildSummary } from './tax-builders';

test('summarises a bare period with no line arrays as complete and nil', () => {
  const period = { startDate: '2026-10-01', endDate: '2026-12-31' };

  expect(calculateSummary({ period }, { roundSummary: true })).toMatchObject({
    netCents: 0,
    isComplete: true,
  });
});

describe('G1', () => {
  test.each([
    ['an inclusive sale', {}, 110_00],
    ['an exclusive sale plus 10%', { includesGst: false }, 121_00],
    [
      'an exclusive sale plus its invoice GST',
      { includesGst: false, invoiceGstCents: 4_00 },
      114_00,
    ],
    ['a GST-free sale', { includesGst: false, gstStatus: 'gstFree' }, 110_00],
    ['an input-taxed sale', { gstStatus: 'inputTaxed' }, 110_00],
  ])('counts %s', (_, overrides, expectedCents) => {
    expect(buildSummary({ transactions: [buildSale(overrides)] }).labels.G1).toBe(expectedCents);
  });

  test('is zero with a warning when refunds exceed sales', () => {
    const summary = buildSummary({ transactions: [buildSale({ refundType: 'samePeriod' })] });

    expect(summary).toMatchObject({ labels: { G1: 0 }, hasNegativeSales: true });
  });
});

describe('1A and 1B', () => {
  const saleRefund = buildSale({ amount: 550_00, refundType: 'samePeriod' });
  const purchaseRefund = buildPurchase({ amount: 330_00, refundType: 'samePeriod' });

  test.each([
    ['a negative 1A moves to 1B', [saleRefund, buildPurchase()], 0, 60_00],
    ['a negative 1B moves to 1A', [purchaseRefund, buildSale()], 40_00, 0],
    ['two negative labels swap', [saleRefund, purchaseRefund], 30_00, 50_00],
    [
      'a refund of an earlier purchase goes to 1A',
      [buildPurchase({ refundType: 'priorPeriod' })],
      10_00,
      0,
    ],
  ])('%s', (_, transactions, expectedSalesGst, expectedPurchasesGst) => {
    expect(buildSummary({ transactions }).labels).toMatchObject({
      '1A': expectedSalesGst,
      '1B': expectedPurchasesGst,
    });
  });

  test('adds manual entries before moving a negative label', () => {
    const summary = buildSummary({
      transactions: [saleRefund],
      manualEntries: [buildManualEntry({ label: '1A', amount: 80_00 })],
    });

    expect(summary.labels).toMatchObject({ '1A': 30_00, '1B': 0 });
  });
});

test('adds each label to its side of the net amount', () => {
  const amountsByLabel = {
    '1A': 1_00,
    W1: 2_00,
    W2: 4_00,
    W3: 8_00,
    W4: 16_00,
    '7C': 32_00,
    '1B': 128_00,
    '5B': 256_00,
    '7D': 512_00,
  };

  const summary = buildSummary({
    period: { instalmentMethod: 'amount', notionalAmount: 64_00 },
    manualEntries: Object.entries(amountsByLabel).map(([label, amount]) =>
      buildManualEntry({ label, amount }),
    ),
  });

  expect(summary).toMatchObject({
    labels: { W5: 28_00, 4: 28_00, '8A': 125_00, '8B': 896_00, 9: 771_00 },
    netCents: -771_00,
  });
});

test('keeps the whole-dollar amount to lodge when roundSummary is off', () => {
  const transactions = [buildSale({ gstCents: 100_10 }), buildPurchase({ gstCents: 50_90 })];

  expect(buildSummary({ transactions }, false)).toMatchObject({
    netCents: 49_20,
    netCentsToLodge: 50_00,
  });
});

test('is exact for 20,000 sales of the maximum amount', () => {
  const transactions = Array(20_000).fill(
    buildSale({ amount: 999_999_999_99, includesGst: false }),
  );

  expect(buildSummary({ transactions }, false).labels.G1).toBe(21_999_999_999_800_00);
});

describe('withholding', () => {
  test('an override of zero replaces the calculated amount', () => {
    expect(buildSummary({ payRuns: [buildPayRun({ withheldOverride: 0 })] }).labels.W2).toBe(0);
  });

  test('a monthly withholder reports an out-of-period pay in the nearest month', () => {
    const payRuns = [
      buildPayRun({ date: '2026-09-30', gross: 100_00 }),
      buildPayRun({ date: '2027-01-01', gross: 200_00 }),
    ];

    expect(buildSummary({ period: { withholdingCycle: 'monthly' }, payRuns })).toMatchObject({
      labels: { W1: 200_00 },
      monthlyStatements: [{ labels: { W1: 100_00 } }, { labels: { W1: 0 } }],
    });
  });

  test('a monthly BAS has no separate statements', () => {
    const period = { startDate: '2026-11-01', endDate: '2026-11-30', withholdingCycle: 'monthly' };

    expect(buildSummary({ period, payRuns: [buildPayRun()] })).toMatchObject({
      labels: { W1: 1450_00 },
      monthlyStatements: [],
    });
  });
});

test.each([
  ['a missing fuel rate', { fuelEntries: [buildFuelEntry({ date: '2020-01-01' })] }, '7D 8B 9'],
  [
    'a purchase to review',
    { transactions: [buildPurchase({ reviewReasons: ['category'] })] },
    '1B 8B 9',
  ],
  [
    'a sale to review',
    { transactions: [buildSale({ reviewReasons: ['category'] })] },
    'G1 1A 8A 9',
  ],
  [
    'a payout with unknown fees',
    { transactions: [buildSale({ reviewReasons: ['fees'] })] },
    'G1 1A 1B 8A 8B 9',
  ],
  ['unknown withholding', { payRuns: [buildPayRun({ payeeType: 'other' })] }, 'W2 W5 4 8A 9'],
  [
    'a rate without income',
    { period: { instalmentMethod: 'rate', instalmentRate: 5 } },
    'T1 T11 5A 8A 9',
  ],
  [
    'damaged records',
    { period: { hasDamagedRecords: true } },
    'G1 1A 1B W1 W2 W4 W3 W5 4 5B 7C 7D 8A 8B 9',
  ],
])('%s marks the labels that depend on it as incomplete', (_, records, expectedCodes) => {
  expect(buildSummary(records)).toMatchObject({
    isComplete: false,
    incompleteLabels: expectedCodes.split(' '),
  });
});
