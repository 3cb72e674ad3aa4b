import { calculateFuelCredit, findFuelRate } from './fuel';
import { calculateLineGst } from './gst';
import { calculateWithholding } from './withholding';

function deriveTransaction(transaction, rateTable) {
  const reviewReasons = transaction.reviewReasons ?? [];
  const isPurchase = transaction.kind === 'purchase';
  return {
    ...transaction,
    description: transaction.description ?? '',
    categoryId: transaction.categoryId ?? null,
    invoiceGstCents: transaction.invoiceGstCents ?? null,
    businessUsePercent: isPurchase ? (transaction.businessUsePercent ?? 100) : 100,
    refundType: transaction.refundType ?? null,
    importId: transaction.importId ?? null,
    importKey: transaction.importKey ?? null,
    payeeKey: transaction.payeeKey ?? null,
    reviewReasons,
    needsReview: reviewReasons.length > 0,
    gstCents: calculateLineGst(transaction, rateTable),
  };
}

function derivePayRun(payRun, rateTable) {
  return {
    ...payRun,
    payeeType: payRun.payeeType ?? 'resident',
    hasStudyLoan: payRun.hasStudyLoan ?? false,
    withheldOverride: payRun.withheldOverride ?? null,
    withheldCalc: calculateWithholding(payRun, rateTable),
  };
}

function deriveFuelEntry(fuelEntry, rateTable) {
  const rateOverride = fuelEntry.rateOverride ?? null;
  const rateCentsPerLitre = rateOverride ?? findFuelRate(fuelEntry, rateTable);
  return {
    ...fuelEntry,
    rateOverride,
    rateCentsPerLitre,
    creditCents: calculateFuelCredit(fuelEntry.litres, rateCentsPerLitre),
  };
}

function deriveManualEntry(manualEntry) {
  return { ...manualEntry, description: manualEntry.description ?? '' };
}

const DERIVERS_BY_LINE_TYPE = {
  transactions: deriveTransaction,
  payRuns: derivePayRun,
  fuelEntries: deriveFuelEntry,
  manualEntries: deriveManualEntry,
};

/** Returns a copy of `line` with its optional fields defaulted and derived fields recalculated. */
export function deriveLine(lineType, line, rateTable) {
  return DERIVERS_BY_LINE_TYPE[lineType](line, rateTable);
}
