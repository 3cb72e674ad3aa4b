// An update can change car limits, fuel rates and withholding scales, so no check depends on them.
import { deriveLine } from '../../lib/tax/derive-line';
import { calculateFuelCredit } from '../../lib/tax/fuel';
import { calculateLineGst } from '../../lib/tax/gst';

function isTransactionConsistent(transaction, rateTable) {
  const { categoryId, gstCents, needsReview, reviewReasons } = transaction;
  const isGstConsistent =
    categoryId === 'carPurchase'
      ? gstCents <= calculateLineGst({ ...transaction, categoryId: null }, rateTable)
      : gstCents === calculateLineGst(transaction, rateTable);
  const hasReviewReason = reviewReasons.length > 0;
  return isGstConsistent && needsReview === hasReviewReason;
}

function isFuelEntryConsistent({ litres, rateOverride, rateCentsPerLitre, creditCents }) {
  const isRateConsistent = rateOverride === null || rateOverride === rateCentsPerLitre;
  return isRateConsistent && creditCents === calculateFuelCredit(litres, rateCentsPerLitre);
}

const CONSISTENCY_CHECKS = Object.entries({
  transactions: isTransactionConsistent,
  fuelEntries: isFuelEntryConsistent,
});

/**
 * Marks the period as damaged when a line's derived fields contradict its inputs. Such a line is
 * recalculated in a draft, and keeps its figures in a finalised period.
 */
export function reconcileDerivedFields(periodRecords, rateTable) {
  const { period } = periodRecords;
  const reconciledRecords = { ...periodRecords };
  CONSISTENCY_CHECKS.forEach(([lineType, isConsistent]) => {
    reconciledRecords[lineType] = periodRecords[lineType].map(line => {
      if (isConsistent(line, rateTable)) {
        return line;
      }
      reconciledRecords.period = { ...period, hasDamagedRecords: true };
      return period.status === 'draft' ? deriveLine(lineType, line, rateTable) : line;
    });
  });
  return reconciledRecords;
}
