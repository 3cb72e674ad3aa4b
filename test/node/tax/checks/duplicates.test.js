import {
  buildFuelEntry,
  buildManualEntry,
  buildPayRun,
  buildPurchase,
  buildSale,
} from '../../../builders';
import { runChecks } from './run-checks';

function listDuplicateIds(records) {
  return runChecks(records)
    .filter(finding => finding.kind === 'duplicates')
    .flatMap(finding => finding.lineIds);
}

test.each([
  ['transactions', buildPurchase],
  ['payRuns', buildPayRun],
  ['fuelEntries', buildFuelEntry],
  ['manualEntries', buildManualEntry],
])('reports identical %s on one date', (lineType, buildLine) => {
  const lines = [
    buildLine({ id: 'first' }),
    buildLine({ id: 'second' }),
    buildLine({ date: '2026-11-17' }),
  ];

  expect(listDuplicateIds({ [lineType]: lines })).toEqual(['first', 'second']);
});

test('compares descriptions without letter case or spacing', () => {
  const transactions = [
    buildPurchase({ id: 'first', description: 'Office rent' }),
    buildPurchase({ id: 'second', description: 'OFFICE  RENT ' }),
  ];

  expect(listDuplicateIds({ transactions })).toEqual(['first', 'second']);
});

test('reports a typed line that a bank row repeats in other words', () => {
  const transactions = [
    buildPurchase({ id: 'typed', description: 'Screws' }),
    buildPurchase({ id: 'imported', description: 'BUNNINGS 4410', importId: 'import-1' }),
  ];

  expect(listDuplicateIds({ transactions })).toEqual(['typed', 'imported']);
});

const TOLL = { description: 'Toll', amount: 9_50 };

test.each([
  [
    'identical rows of one bank file',
    [buildPurchase({ importId: 'import-1' }), buildPurchase({ importId: 'import-1' })],
  ],
  [
    'identical rows of two bank files',
    [buildPurchase({ importId: 'import-1' }), buildPurchase({ importId: 'import-2' })],
  ],
  [
    'quick sales without a description',
    [buildSale({ description: '' }), buildSale({ description: '' })],
  ],
  [
    'two invoices for the same price',
    [buildSale({ description: 'Inv 41' }), buildSale({ description: 'Inv 42' })],
  ],
  ['a sale and its refund', [buildSale(), buildSale({ refundType: 'samePeriod' })]],
  [
    'a small routine cost paid twice in a day',
    [buildPurchase(TOLL), buildPurchase(TOLL), buildPurchase({ ...TOLL, date: '2026-11-17' })],
  ],
  [
    'lines that are not on the BAS',
    [buildSale({ gstStatus: 'excluded' }), buildSale({ gstStatus: 'excluded' })],
  ],
])('does not report %s', (_, transactions) => {
  expect(listDuplicateIds({ transactions })).toEqual([]);
});

test('does not report two employees on the same pay', () => {
  const payRuns = [buildPayRun({ employeeLabel: 'Mia' }), buildPayRun({ employeeLabel: 'Tom' })];

  expect(listDuplicateIds({ payRuns })).toEqual([]);
});
