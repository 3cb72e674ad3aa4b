import rateTable from '../../../src/data/rate-table.json';
import { createTransactionFormSchema } from '../../../src/lib/schemas/transaction-form';
import { toTransactionFormValues } from '../../../src/lib/transactions/form-values';
import { buildPeriod, buildPurchase, buildSale } from '../../builders';

const BANK_ROW = { importKey: 'row-1', payeeKey: 'quandong' };
const payment = buildPurchase({ ...BANK_ROW, invoiceGstCents: 0, reviewReasons: ['category'] });
const groceries = { ...payment, categoryId: 'groceries', reviewReasons: ['receiptGst'] };
const deposit = buildSale({ ...BANK_ROW, reviewReasons: ['category'] });
const payout = { ...deposit, categoryId: 'rideshareFares', reviewReasons: ['fees', 'invoiceDate'] };

function editLine(line, changes, otherLines = []) {
  const periodTransactions = [line, ...otherLines];
  const schema = createTransactionFormSchema({
    rateTable,
    line,
    period: buildPeriod(),
    periodTransactions,
  });
  return schema.parse({ ...toTransactionFormValues(line), ...changes });
}

test.each([
  ['a new description', { description: 'Timber' }, ['category'], 0],
  ['a fully taxable category', { categoryId: 'fuel' }, [], null],
  ['a category that needs the receipt', { categoryId: 'groceries' }, ['receiptGst'], 0],
  ['the receipt GST', { receiptGst: '4.10' }, [], 4_10],
  ['a status without GST', { gstStatus: 'excluded' }, [], null],
])('applies %s to an uncategorised payment', (_name, changes, reviewReasons, invoiceGstCents) => {
  expect(editLine(payment, changes)).toMatchObject({ reviewReasons, invoiceGstCents });
});

test.each([
  ['a new amount', { amount: '220' }, ['receiptGst'], 0],
  ['a typed zero', { receiptGst: '0' }, [], 0],
  ['full GST', { hasFullGst: true }, [], null],
  ['a cleared category', { categoryId: null }, ['category'], 0],
])(
  'applies %s to a payment that awaits its receipt',
  (_name, changes, reviewReasons, invoiceGstCents) => {
    expect(editLine(groceries, changes)).toMatchObject({ reviewReasons, invoiceGstCents });
  },
);

test('keeps an uncategorised deposit fully taxable and under review', () => {
  expect(editLine(deposit, {})).toMatchObject({
    reviewReasons: ['category'],
    invoiceGstCents: null,
  });
});

test('asks for the fees of a deposit that becomes rideshare fares', () => {
  expect(editLine(deposit, { categoryId: 'rideshareFares' }).reviewReasons).toEqual(['fees']);
});

test('does not ask for fees that the period already has', () => {
  const feeLine = buildPurchase({ importKey: 'row-1|fee' });

  expect(editLine(deposit, { categoryId: 'rideshareFares' }, [feeLine]).reviewReasons).toEqual([]);
});

test.each([
  ['a new amount', { amount: '150' }, ['fees', 'invoiceDate']],
  ['a confirmed invoice date', { isInvoiceDateConfirmed: true }, ['fees']],
  ['a new date', { date: '2026-11-02' }, ['fees']],
  ['"Not on BAS"', { gstStatus: 'excluded' }, []],
])('applies %s to a payout', (_name, changes, expectedReasons) => {
  expect(editLine(payout, changes).reviewReasons).toEqual(expectedReasons);
});
