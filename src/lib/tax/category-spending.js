import { groupBy, sumBy } from '../arrays';
import { getCategoryShortName } from '../categories';
import { multiplyByRatio } from '../rounding';
import { calculateInclusiveAmount } from './gst';

function calculateSpentCents(purchase, rateTable) {
  const { businessUsePercent, refundType } = purchase;
  const inclusiveCents = calculateInclusiveAmount(purchase, rateTable);
  const businessCents = multiplyByRatio(inclusiveCents, businessUsePercent ?? 100, 100);
  return refundType ? -businessCents : businessCents;
}

/**
 * Returns `[{ categoryId, name, cents }]`, largest first: the business share of purchases, with
 * GST and net of refunds. Lines that are not on the BAS, such as transfers, are left out.
 * `categoryId` is null for purchases without a category.
 */
export function sumSpendingByCategory(transactions, rateTable) {
  const purchases = transactions.filter(
    ({ kind, gstStatus }) => kind === 'purchase' && gstStatus !== 'excluded',
  );
  return [...groupBy(purchases, purchase => purchase.categoryId ?? null)]
    .map(([categoryId, categoryPurchases]) => ({
      categoryId,
      name: getCategoryShortName(categoryId),
      cents: sumBy(categoryPurchases, purchase => calculateSpentCents(purchase, rateTable)),
    }))
    .filter(({ cents }) => cents !== 0)
    .sort((first, second) => second.cents - first.cents);
}
