// The examples of docs/calculations.md, which gives the source of each expected value.
import { buildFuelEntry, buildManualEntry, buildPurchase, buildSale } from '../../builders';
import { buildSummary } from './tax-builders';

test('a car, fuel and a service at 10% business use give 1B $330', () => {
  const transactions = [
    buildPurchase({ amount: 33_000_00, businessUsePercent: 10, categoryId: 'carPurchase' }),
    buildPurchase({ amount: 1100_00, businessUsePercent: 10 }),
    buildPurchase({ amount: 2200_00, businessUsePercent: 10 }),
  ];

  expect(buildSummary({ transactions }).labels['1B']).toBe(330_00);
});

test('a $91,315 car in 2025–26 is capped at 1B $6,334', () => {
  const car = buildPurchase({
    amount: 91_315_00,
    invoiceGstCents: 8091_00,
    categoryId: 'carPurchase',
    date: '2025-07-12',
  });

  expect(buildSummary({ transactions: [car] }).labels['1B']).toBe(6334_00);
});

test.each([
  [false, 3811_80],
  [true, 3811_00],
])(
  'a $77,000 car at 60%% business use with rounding %p gives %i cents',
  (roundSummary, expectedCents) => {
    const car = buildPurchase({
      amount: 77_000_00,
      businessUsePercent: 60,
      categoryId: 'carPurchase',
    });

    expect(buildSummary({ transactions: [car] }, roundSummary).labels['1B']).toBe(expectedCents);
  },
);

test('insurance with stamp duty claims the $120 of GST on its invoice', () => {
  const insurance = buildPurchase({ amount: 1330_00, invoiceGstCents: 120_00 });

  expect(buildSummary({ transactions: [insurance] }, false).labels['1B']).toBe(120_00);
});

test('refunding $220,000 of last month’s sales gives 1B $20,000', () => {
  const refund = buildSale({ amount: 220_000_00, refundType: 'priorPeriod' });

  expect(buildSummary({ transactions: [refund] }).labels).toMatchObject({
    G1: 0,
    '1A': 0,
    '1B': 20_000_00,
  });
});

test.each([
  [106_000_00, 11, 11_660_00],
  [20_100_00, 1.7, 341_00],
])(
  'T1 of %i cents at %p%% gives 5A of %i cents',
  (instalmentIncome, instalmentRate, expectedCents) => {
    const period = { instalmentMethod: 'rate', instalmentIncome, instalmentRate };

    expect(buildSummary({ period }).labels['5A']).toBe(expectedCents);
  },
);

test.each([
  [false, 5398_08],
  [true, 5398_00],
])('the fuel worksheet with rounding %p gives 7D of %i cents', (roundSummary, expectedCents) => {
  const fuelEntries = [
    buildFuelEntry({ litres: 9250, rateOverride: 42.7 }),
    buildFuelEntry({ litres: 8570, rateOverride: 16.9 }),
  ];

  expect(buildSummary({ fuelEntries }, roundSummary).labels['7D']).toBe(expectedCents);
});

test('a monthly withholder pays $5,000 on each of two statements and $7,000 on the BAS', () => {
  const summary = buildSummary({
    period: { withholdingCycle: 'monthly' },
    transactions: [buildSale({ amount: 22_000_00 })],
    manualEntries: ['2026-10-31', '2026-11-30', '2026-12-31'].map(date =>
      buildManualEntry({ label: 'W2', amount: 5000_00, date }),
    ),
  });

  expect(summary).toMatchObject({
    netCents: 7000_00,
    monthlyStatements: [
      { startDate: '2026-10-01', endDate: '2026-10-31', labels: { W5: 5000_00 } },
      { startDate: '2026-11-01', endDate: '2026-11-30', labels: { W5: 5000_00 } },
    ],
  });
});

test('1A $100.10 and 1B $50.90 give $50 payable', () => {
  const transactions = [buildSale({ gstCents: 100_10 }), buildPurchase({ gstCents: 50_90 })];

  expect(buildSummary({ transactions }).netCents).toBe(50_00);
});
