import { buildAtoForm } from '../../../src/lib/tax/ato-form';
import { calculateSummary } from '../../../src/lib/tax/summary';
import {
  buildFuelEntry,
  buildPayRun,
  buildPeriodRecords,
  buildPurchase,
  buildSale,
} from '../../builders';

function buildForm(records) {
  const periodRecords = buildPeriodRecords(records);
  return buildAtoForm(
    periodRecords.period,
    calculateSummary(periodRecords, { roundSummary: false }),
  );
}

function formatRows(rows) {
  return rows.map(row => `${row.code}=${row.copyText}`).join(' ');
}

test.each([
  ['G1=12345 1A=1122 1B=0', { transactions: [buildSale({ amount: 12_345_67 })] }],
  ['G1=0 1A=0 1B=0 W1=300 W2=0', { payRuns: [buildPayRun({ gross: 300_00 })] }],
  ['G1=0 1A=0 1B=0 7D=53', { fuelEntries: [buildFuelEntry()] }],
  [
    'G1=0 1A=0 1B=0 T1=0',
    { period: { instalmentMethod: 'rate', instalmentIncome: 0, instalmentRate: 5 } },
  ],
  [
    'G1=0 1A=0 1B=0 T1=900 T3=1.75 T4=23',
    {
      period: {
        instalmentMethod: 'rate',
        instalmentIncome: 900_50,
        instalmentRate: 5,
        variedRate: 1.75,
        variationReason: '23',
      },
    },
  ],
  [
    'G1=0 1A=0 1B=0 T8=4000 T9=0 T4=21',
    {
      period: {
        instalmentMethod: 'amount',
        notionalAmount: 2500_00,
        estimatedAnnualTax: 4000_00,
        variedAmount: 0,
        variationReason: '21',
      },
    },
  ],
])('asks the user to type %s', (expectedEntries, records) => {
  expect(formatRows(buildForm(records).entries)).toBe(expectedEntries);
});

test('lists what the form fills in separately', () => {
  const { totals } = buildForm({ period: { instalmentMethod: 'amount', notionalAmount: 2500_00 } });

  expect(formatRows(totals)).toBe('T7=2500 5A=2500 8A=2500 8B=0 9=2500');
});

test('a period with nothing to report is nil', () => {
  expect(buildForm({ transactions: [buildSale({ gstStatus: 'excluded' })] }).isNil).toBe(true);
});

test.each([
  ['whose labels cancel out', { transactions: [buildSale(), buildPurchase()] }],
  ['with an unknown amount', { period: { hasDamagedRecords: true } }],
])('a period %s is not nil', (_, records) => {
  expect(buildForm(records).isNil).toBe(false);
});
