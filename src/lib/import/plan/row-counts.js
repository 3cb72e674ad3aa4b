import { isFeeKey } from '../import-keys';

/** Counts and dates cover bank rows. `reviewCount` and `invoiceDateCount` also cover fee lines. */
export function countRows(transactions) {
  const totals = {
    rowCount: 0,
    categorisedCount: 0,
    reviewCount: 0,
    invoiceDateCount: 0,
    firstDate: null,
    lastDate: null,
  };
  transactions.forEach(({ importKey, date, categoryId, reviewReasons }) => {
    totals.reviewCount += reviewReasons.length > 0 ? 1 : 0;
    totals.invoiceDateCount += reviewReasons.includes('invoiceDate') ? 1 : 0;
    if (!isFeeKey(importKey)) {
      totals.rowCount += 1;
      totals.categorisedCount += categoryId === null ? 0 : 1;
      if (totals.firstDate === null || date < totals.firstDate) {
        totals.firstDate = date;
      }
      if (totals.lastDate === null || date > totals.lastDate) {
        totals.lastDate = date;
      }
    }
  });
  return totals;
}
