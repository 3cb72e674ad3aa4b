import rateTable from '../../../src/data/rate-table.json';
import { createTransactionFormSchema } from '../../../src/lib/schemas/transaction-form';
import { toTransactionFormValues } from '../../../src/lib/transactions/form-values';
import { buildPeriod, buildPurchase, buildSale } from '../../builders';

const RECEIPT_REQUIRED = 'Enter the GST on the receipt, or turn on “Whole amount has GST”';

function parsePurchase(changes, initialLine = buildPurchase()) {
  const schema = createTransactionFormSchema({ rateTable, line: null });
  return schema.safeParse({ ...toTransactionFormValues(initialLine), ...changes });
}

function listMessages({ error }) {
  return error.issues.map(({ message }) => message);
}

test.each([
  ['a plain sale', buildSale()],
  ['a price without GST', buildPurchase({ includesGst: false, businessUsePercent: 60 })],
  ['a receipt with no GST', buildPurchase({ categoryId: 'groceries', invoiceGstCents: 0 })],
  ['a receipt with full GST', buildPurchase({ categoryId: 'groceries' })],
  ['a refund', buildSale({ refundType: 'priorPeriod' })],
])('saves %s unchanged when nothing is edited', (_name, line) => {
  const schema = createTransactionFormSchema({ rateTable, line, period: buildPeriod() });

  expect({ ...line, ...schema.parse(toTransactionFormValues(line)) }).toEqual(line);
});

test('drops the GST fields of a line that has no GST', () => {
  const { data } = parsePurchase({
    gstStatus: 'gstFree',
    includesGst: false,
    businessUsePercent: 'x',
    receiptGst: '5',
  });

  expect(data).toMatchObject({ includesGst: true, businessUsePercent: 100, invoiceGstCents: null });
});

test('drops the business use of a sale', () => {
  expect(parsePurchase({ kind: 'sale', businessUsePercent: '60' }).data.businessUsePercent).toBe(
    100,
  );
});

test('drops a typed receipt GST once the whole amount has GST', () => {
  const { data } = parsePurchase({ categoryId: 'groceries', receiptGst: '2', hasFullGst: true });

  expect(data.invoiceGstCents).toBeNull();
});

test('requires an answer for a category that needs the receipt GST', () => {
  expect(listMessages(parsePurchase({ categoryId: 'groceries' }))).toEqual([RECEIPT_REQUIRED]);
});

test('requires an answer for a duplicate of an uncategorised bank payment', () => {
  const original = buildPurchase({ invoiceGstCents: 0, reviewReasons: ['category'] });

  expect(listMessages(parsePurchase({}, original))).toEqual([RECEIPT_REQUIRED]);
});

test('refuses a receipt GST above one eleventh', () => {
  expect(listMessages(parsePurchase({ receiptGst: '11' }))).toEqual([
    'The GST on $110.00 can’t be more than $10.00',
  ]);
});

test.each(['', '0', '101', '12.5', '-5', 'half'])('refuses the business use "%s"', text => {
  expect(listMessages(parsePurchase({ businessUsePercent: text }))).toEqual([
    'Enter a whole number from 1 to 100',
  ]);
});

test('accepts a business use typed with a percent sign', () => {
  expect(parsePurchase({ businessUsePercent: '60 %' }).data.businessUsePercent).toBe(60);
});
