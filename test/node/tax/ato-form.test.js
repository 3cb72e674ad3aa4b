import rateTable from '../../../src/data/rate-table.json';
import { buildAtoForm, describeInstalmentChoice } from '../../../src/lib/tax/ato-form';
import {
  buildFuelEntry,
  buildPayRun,
  buildPeriod,
  buildPeriodRecords,
  buildPurchase,
  buildSale,
} from '../../builders';
import { AMOUNT_METHOD } from './tax-builders';

const VARIED_AMOUNT = { ...AMOUNT_METHOD, variedAmount: 0, variationReason: '21' };
const RATE_METHOD = { instalmentMethod: 'rate', instalmentIncome: 900_50, instalmentRate: 5 };

function buildForm(records) {
  return buildAtoForm(buildPeriodRecords(records).period, rateTable);
}

function listFormRows(records) {
  return buildForm(records).basSections.flatMap(section => section.rows);
}

test.each([
  ['G1=12345 1A=1122 1B=0', { transactions: [buildSale({ amount: 12_345_67 })] }],
  ['G1=0 1A=0 1B=0 W1=300 W2=0', { payRuns: [buildPayRun({ gross: 300_00 })] }],
  ['G1=0 1A=0 1B=0 7D=53', { fuelEntries: [buildFuelEntry()] }],
  ['G1=0 1A=0 1B=0 T1=0', { period: { ...RATE_METHOD, instalmentIncome: 0 } }],
  [
    'G1=0 1A=0 1B=0 T1=900 T3=1.75 T4=23',
    { period: { ...RATE_METHOD, variedRate: 1.75, variationReason: '23' } },
  ],
  [
    'G1=0 1A=0 1B=0 T8=4000 T9=0 T4=21',
    { period: { ...VARIED_AMOUNT, estimatedAnnualTax: 4000_00 } },
  ],
])('asks the user to type %s', (expectedText, records) => {
  const rows = listFormRows(records).filter(row => row.copyText !== null);

  expect(rows.map(row => `${row.code}=${row.copyText}`).join(' ')).toBe(expectedText);
});

test.each([
  ['T7', '$2,500', AMOUNT_METHOD],
  ['T2', '5%', RATE_METHOD],
  ['T8', 'Not entered', VARIED_AMOUNT],
])('lists %s as "%s" with nothing to copy', (code, displayText, period) => {
  const row = listFormRows({ period }).find(formRow => formRow.code === code);

  expect(row).toMatchObject({ displayText, copyText: null });
});

test('lists the totals that the form calculates separately', () => {
  const { totals } = buildForm({ period: AMOUNT_METHOD });

  expect(totals.map(row => `${row.code} ${row.displayText}`)).toEqual([
    '5A $2,500',
    '8A $2,500',
    '8B $0',
    '9 $2,500 payable',
  ]);
});

test.each([
  ['(option 1) and don’t vary it', AMOUNT_METHOD],
  ['(option 1), then vary it', VARIED_AMOUNT],
  ['(option 2)', RATE_METHOD],
])('names the instalment choice "%s"', (expectedText, instalment) => {
  expect(describeInstalmentChoice(buildPeriod(instalment))).toContain(expectedText);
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
