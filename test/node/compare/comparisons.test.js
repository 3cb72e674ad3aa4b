import { listFinancialYearSections } from '../../../src/lib/compare/financial-year-sections';
import {
  describeNetChange,
  listComparisonSections,
} from '../../../src/lib/compare/label-comparison';
import { mergeSpending } from '../../../src/lib/compare/spending-comparison';
import { calculateSummary } from '../../../src/lib/tax/summary';
import { buildFuelEntry, buildPayRun, buildPeriodRecords, buildSale } from '../../builders';

function listRows(fromContent, toContent, options) {
  const [from, to] = [fromContent, toContent]
    .map(content => buildPeriodRecords(content))
    .map(records => ({ period: records.period, summary: calculateSummary(records, options) }));
  return listComparisonSections(from, to).flatMap(section => section.rows);
}

function findRow(rows, code) {
  return rows.find(row => row.code === code);
}

function buildSales(amount) {
  return { transactions: [buildSale({ amount })] };
}

function buildRateInstalment(instalmentRate) {
  return { period: { instalmentMethod: 'rate', instalmentIncome: 1000_00, instalmentRate } };
}

describe('listComparisonSections', () => {
  test('subtracts the first period from the second', () => {
    const rows = listRows(buildSales(3300_00), buildSales(1100_00));

    expect(findRow(rows, '1A')).toMatchObject({
      fromText: '$300',
      toText: '$100',
      changeText: '−$200',
    });
  });

  test('shows cents when rounding is off', () => {
    const rows = listRows(buildSales(110_00), buildSales(110_55), { roundSummary: false });

    expect(findRow(rows, 'G1').changeText).toBe('+$0.55');
  });

  test('includes a label that only one period uses', () => {
    expect(findRow(listRows({ payRuns: [buildPayRun()] }, {}), 'W1').changeText).toBe('−$1,450');
  });

  test('lists only the GST labels for two nil periods', () => {
    expect(listRows({}, {}).map(row => row.code)).toEqual(['G1', '1A', '1B']);
  });

  test('gives the change in a rate as exact points', () => {
    const rows = listRows(buildRateInstalment(1.7), buildRateInstalment(2.3));

    expect(findRow(rows, 'T2').changeText).toBe('+0.6 points');
  });

  test('gives no change for a rate that one period lacks', () => {
    expect(findRow(listRows({}, buildRateInstalment(2.3)), 'T2').changeText).toBeNull();
  });

  test('marks a label whose amount is unknown', () => {
    const rows = listRows({}, { fuelEntries: [buildFuelEntry({ date: '2019-12-02' })] });

    expect(findRow(rows, '7D').isIncomplete).toBe(true);
  });
});

test.each([
  [100_00, 250_00, '$150', 'more to pay'],
  [100_00, 0, '$100', 'less to pay'],
  [-100_00, -250_00, '$150', 'more refunded'],
  [-100_00, -40_00, '$60', 'less refunded'],
  [100_00, -40_00, '$140', 'lower, now a refund'],
  [-100_00, 40_00, '$140', 'higher, now payable'],
  [100_00, 100_00, '$0', 'no change'],
])(
  'describes a net change from %i to %i cents as %s %s',
  (fromCents, toCents, amountText, direction) => {
    const summaries = [fromCents, toCents].map(netCents => ({ netCents, isRounded: true }));

    expect(describeNetChange(...summaries)).toEqual({ amountText, direction });
  },
);

describe('mergeSpending', () => {
  const fuel = { categoryId: 'fuel', name: 'Fuel', cents: 100_00 };
  const rent = { categoryId: 'commercialRent', name: 'Rent', cents: 400_00 };

  test('puts both periods on one scale, largest category first', () => {
    expect(mergeSpending([[fuel], [rent]])).toMatchObject([
      { name: 'Rent', bars: [{ fraction: 0 }, { fraction: 1 }] },
      { name: 'Fuel', bars: [{ fraction: 0.25 }, { fraction: 0 }] },
    ]);
  });

  test('gives a net refund no bar', () => {
    expect(mergeSpending([[{ ...fuel, cents: -50_00 }]])[0].bars).toEqual([
      { cents: -50_00, fraction: 0 },
    ]);
  });
});

test('marks the net amount of a financial year that has an incomplete period', () => {
  const { period } = buildPeriodRecords({ fuelEntries: [buildFuelEntry({ date: '2019-12-02' })] });

  const [section] = listFinancialYearSections([period], { roundSummary: true });

  expect(section.items[0].valueText).toBe('$0 payable, incomplete');
});
