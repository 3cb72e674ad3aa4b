import { isFuelRateMissing } from './fuel';
import {
  EFFECT_VISITORS,
  getGstLabelCode,
  getSalesCents,
  getWithholdingMonth,
  WITHHOLDING_LABEL_CODES,
} from './line-effects';
import { isWithholdingMissing } from './withholding';

/** Adds the labels that reviewing `transaction` can change to the Set `labelCodes`. */
function addReviewLabelCodes(transaction, labelCodes) {
  labelCodes.add(getGstLabelCode(transaction));
  if (transaction.kind === 'sale') {
    labelCodes.add('G1');
  }
  if (transaction.reviewReasons?.includes('fees')) {
    labelCodes.add('1B');
  }
}

function sumTransactions(transactions, addToLabel) {
  const reviewLabelCodes = new Set();
  let reviewCount = 0;
  let inputTaxedSalesCents = null;
  transactions.forEach(transaction => {
    EFFECT_VISITORS.transactions(transaction, addToLabel);
    if (transaction.gstStatus === 'inputTaxed' && getSalesCents(transaction) !== null) {
      inputTaxedSalesCents = (inputTaxedSalesCents ?? 0) + getSalesCents(transaction);
    }
    if (transaction.needsReview) {
      reviewCount += 1;
      addReviewLabelCodes(transaction, reviewLabelCodes);
    }
  });
  return { inputTaxedSalesCents, reviewCount, reviewLabelCodes: [...reviewLabelCodes].sort() };
}

/**
 * Sums a period's lines into the JSON-safe totals that `summariseTotals` needs.
 *
 * `labelCents` holds signed, unrounded sums. The W labels are in `withholdingByMonth`, keyed by
 * `YYYY-MM`, so the totals do not depend on `period.withholdingCycle`. `inputTaxedSalesCents` is
 * null when the period has no input-taxed sale.
 */
export function sumLines({
  period,
  transactions = [],
  payRuns = [],
  fuelEntries = [],
  manualEntries = [],
}) {
  const labelCents = { G1: 0, '1A': 0, '1B': 0, '5B': 0, '7C': 0, '7D': 0 };
  const withholdingByMonth = {};

  function addToLabel(labelCode, cents) {
    labelCents[labelCode] += cents;
  }

  function addLine(lineType, line) {
    EFFECT_VISITORS[lineType](line, (labelCode, cents) => {
      if (WITHHOLDING_LABEL_CODES.includes(labelCode)) {
        const month = getWithholdingMonth(line.date, period);
        withholdingByMonth[month] ??= { W1: 0, W2: 0, W3: 0, W4: 0 };
        withholdingByMonth[month][labelCode] += cents;
      } else {
        addToLabel(labelCode, cents);
      }
    });
  }

  const transactionTotals = sumTransactions(transactions, addToLabel);
  payRuns.forEach(payRun => addLine('payRuns', payRun));
  fuelEntries.forEach(fuelEntry => addLine('fuelEntries', fuelEntry));
  manualEntries.forEach(manualEntry => addLine('manualEntries', manualEntry));

  return {
    labelCents,
    withholdingByMonth,
    ...transactionTotals,
    missingRateCount: fuelEntries.filter(isFuelRateMissing).length,
    missingWithholdingCount: payRuns.filter(isWithholdingMissing).length,
    lineCounts: {
      transactions: transactions.length,
      payRuns: payRuns.length,
      fuelEntries: fuelEntries.length,
      manualEntries: manualEntries.length,
    },
  };
}
