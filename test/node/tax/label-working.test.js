import fc from 'fast-check';
import { BAS_LABELS } from '../../../src/lib/bas-labels';
import { describeContribution } from '../../../src/lib/tax/describe-contribution';
import { buildLabelWorking } from '../../../src/lib/tax/label-working';
import { calculateSummary } from '../../../src/lib/tax/summary';
import {
  buildFuelEntry,
  buildManualEntry,
  buildPayRun,
  buildPeriodRecords,
  buildPurchase,
  buildSale,
} from '../../builders';
import rateTable from '../../fixtures/rate-table.json';
import { periodRecordsArbitrary, summaryOptionsArbitrary } from './arbitraries';

function buildWorking(code, records) {
  return buildLabelWorking(code, buildPeriodRecords(records), { roundSummary: true });
}

test.each(BAS_LABELS.filter(label => label.valueType === 'money'))(
  'the working of $code adds up to the label',
  ({ code }) => {
    fc.assert(
      fc.property(periodRecordsArbitrary, summaryOptionsArbitrary, (records, options) => {
        const { contributions, components, steps } = buildLabelWorking(code, records, options);
        const sumCents = [...contributions, ...components, ...steps].reduce(
          (sum, item) => sum + item.cents,
          0,
        );
        const expectedCents = options.roundSummary ? Math.floor(sumCents / 100) * 100 : sumCents;

        expect(calculateSummary(records, options).labels[code]).toBe(expectedCents);
      }),
      { seed: 1, numRuns: 60 },
    );
  },
);

test('gives each line’s signed contribution and the cents dropped', () => {
  const sale = buildSale({ amount: 118_80 });
  const refund = buildSale({ amount: 22_00, refundType: 'samePeriod' });

  expect(buildWorking('1A', { transactions: [sale, refund, buildPurchase()] })).toMatchObject({
    contributions: [
      { line: sale, cents: 10_80 },
      { line: refund, cents: -2_00 },
    ],
    value: 8_00,
    droppedCents: 80,
    displayText: '$8',
  });
});

test.each([
  ['G1', 'Raised to $0, because a label cannot be negative', 110_00],
  ['1A', 'Moved to GST on purchases (1B), because a label cannot be negative', 10_00],
  ['1B', 'Moved from GST on sales (1A), where refunds took it below $0', 10_00],
])('explains at %s a refund that exceeds sales', (code, description, cents) => {
  const transactions = [buildSale({ refundType: 'samePeriod' })];

  expect(buildWorking(code, { transactions }).steps).toEqual([{ description, cents }]);
});

test('shows the income and rate behind T11', () => {
  const period = { instalmentMethod: 'rate', instalmentIncome: 20_100_55, instalmentRate: 1.7 };

  expect(buildWorking('T11', { period }).steps).toEqual([
    { description: '$20,100 × 1.7%', cents: 341_70 },
  ]);
});

test('shows an unfinished instalment as not known among the components of 8A', () => {
  const { components } = buildWorking('8A', { period: { instalmentMethod: 'amount' } });

  expect(components.find(({ code }) => code === '5A').valueText).toBe('Not known');
});

test('subtracts 8A from 8B for a refund', () => {
  const transactions = [buildSale(), buildPurchase({ amount: 330_00 })];

  expect(buildWorking('9', { transactions }).components).toMatchObject([
    { code: '8B', cents: 30_00 },
    { code: '8A', cents: -10_00 },
  ]);
});

test('drops no cents from a percentage', () => {
  const period = { instalmentMethod: 'rate', instalmentRate: 5 };

  expect(buildWorking('T2', { period })).toMatchObject({ displayText: '5%', droppedCents: null });
});

test('names the months that a monthly withholder’s BAS leaves out', () => {
  expect(buildWorking('W1', { period: { withholdingCycle: 'monthly' } }).note).toContain(
    'October 2026 and November 2026 aren’t on this BAS',
  );
});

test.each([
  ['$110.00 plus $11.00 GST', 'G1', { transactions: [buildSale({ includesGst: false })] }],
  ['$110.00 × 10%', '1A', { transactions: [buildSale({ includesGst: false })] }],
  [
    '$110.00 ÷ 11, 60% business use',
    '1B',
    { transactions: [buildPurchase({ businessUsePercent: 60 })] },
  ],
  ['$4.00 GST on the receipt', '1B', { transactions: [buildPurchase({ invoiceGstCents: 4_00 })] }],
  [
    'No GST until you review this row',
    '1B',
    { transactions: [buildPurchase({ invoiceGstCents: 0, reviewReasons: ['category'] })] },
  ],
  [
    'Refund from an earlier BAS: $110.00 ÷ 11',
    '1B',
    { transactions: [buildSale({ refundType: 'priorPeriod' })] },
  ],
  [
    '$1,450.00 weekly, tax-free threshold, ATO table from 1 Jul 2026',
    'W2',
    { payRuns: [buildPayRun()] },
  ],
  [
    '47% of $1,450.00, no tax file number',
    'W2',
    { payRuns: [buildPayRun({ payeeType: 'noTfnResident' })] },
  ],
  ['100 L × 53.7 cents', '7D', { fuelEntries: [buildFuelEntry()] }],
  ['100 L, rate unavailable', '7D', { fuelEntries: [buildFuelEntry({ date: '2020-01-01' })] }],
  ['Amount you entered', '5B', { manualEntries: [buildManualEntry({ label: '5B' })] }],
])('describes a contribution as "%s"', (expectedDetail, code, records) => {
  const [contribution] = buildWorking(code, records).contributions;

  expect(describeContribution(contribution, rateTable).detail).toBe(expectedDetail);
});
