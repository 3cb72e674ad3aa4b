import rateTable from '../../../src/data/rate-table.json';
import { isTaxInvoiceRequired } from '../../../src/lib/tax/tax-invoice';
import { buildPurchase } from '../../builders';

test.each([
  [{ amount: 82_50 }, false],
  [{ amount: 82_51 }, true],
  [{ amount: 75_00, includesGst: false }, false],
  [{ amount: 75_01, includesGst: false }, true],
  [{ amount: 500_00, gstStatus: 'gstFree' }, false],
  [{ amount: 500_00, refundType: 'samePeriod' }, false],
])('a purchase with %j needs a tax invoice: %s', (fields, expectedResult) => {
  expect(isTaxInvoiceRequired(buildPurchase(fields), rateTable)).toBe(expectedResult);
});
