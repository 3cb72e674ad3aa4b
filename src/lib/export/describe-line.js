import { formatLabelName } from '../bas-labels';
import { findCategory } from '../categories';
import { FUEL_USES } from '../fuel/fuel-text';
import { formatCents } from '../money';
import { describeContribution } from '../tax/describe-contribution';
import { isFuelRateMissing } from '../tax/fuel';
import { calculateGstSteps, calculateInclusiveAmount } from '../tax/gst';
import { isWithholdingMissing } from '../tax/withholding';
import { GST_STATUS_NAMES, KIND_NAMES } from '../transactions/transaction-text';

const REFUND_NAMES = { samePeriod: 'refund', priorPeriod: 'refund from an earlier BAS' };
const PAYEE_TYPE_NAMES = {
  foreignResident: 'foreign resident',
  noTfnResident: 'no tax file number',
  noTfnForeignResident: 'foreign resident, no tax file number',
  other: 'another tax table',
};

function listTaxableDetails(transaction, rateTable) {
  const { amount, includesGst, invoiceGstCents, needsReview, businessUsePercent } = transaction;
  const { chargedCents, cappedCents } = calculateGstSteps(transaction, rateTable);
  return [
    includesGst ? 'incl. GST' : `${formatCents(amount)} plus GST`,
    invoiceGstCents !== null && !needsReview && `${formatCents(invoiceGstCents)} GST on receipt`,
    cappedCents < chargedCents && 'car limit applied',
    businessUsePercent < 100 && `${businessUsePercent}% business use`,
  ];
}

function describeTransaction(transaction, rateTable) {
  const { kind, gstStatus, refundType } = transaction;
  const inclusiveCents = calculateInclusiveAmount(transaction, rateTable);
  const isSale = kind === 'sale';
  const reportedGroup = isSale ? 'Sales' : 'Purchases';
  const excludedGroup = isSale ? 'Money in, not on BAS' : 'Money out, not on BAS';
  const taxableDetails = gstStatus === 'taxable' ? listTaxableDetails(transaction, rateTable) : [];
  return {
    group: gstStatus === 'excluded' ? excludedGroup : reportedGroup,
    type: KIND_NAMES[kind],
    description: transaction.description,
    category: findCategory(transaction.categoryId)?.name,
    gstStatus: GST_STATUS_NAMES[gstStatus],
    details: [REFUND_NAMES[refundType]].concat(taxableDetails).filter(Boolean).join(', '),
    amountCents: refundType ? 0 - inclusiveCents : inclusiveCents,
    problem: transaction.needsReview ? 'Needs review' : null,
  };
}

function describePayRun(payRun) {
  const thresholdText = payRun.taxFreeThreshold ? 'tax-free threshold' : 'no tax-free threshold';
  const details = [
    payRun.frequency,
    PAYEE_TYPE_NAMES[payRun.payeeType] ?? thresholdText,
    payRun.hasStudyLoan && 'study loan',
    payRun.withheldOverride !== null && 'tax withheld as entered',
  ];
  return {
    group: 'Pay runs',
    type: 'Pay run',
    description: payRun.employeeLabel,
    details: details.filter(Boolean).join(', '),
    amountCents: payRun.gross,
    problem: isWithholdingMissing(payRun) ? 'Tax withheld missing' : null,
  };
}

function describeFuelEntry(fuelEntry, rateTable) {
  const contribution = { lineType: 'fuelEntries', line: fuelEntry, labelCode: '7D' };
  const { title, detail } = describeContribution(contribution, rateTable);
  return {
    group: 'Fuel entries',
    type: 'Fuel entry',
    description: title,
    category: FUEL_USES[fuelEntry.category].name,
    details: detail,
    amountCents: null,
    problem: isFuelRateMissing(fuelEntry) ? 'Needs a rate' : null,
  };
}

function describeManualEntry({ label, description, amount }) {
  return {
    group: `Manual entries at ${formatLabelName(label)}`,
    type: 'Manual entry',
    description,
    amountCents: amount,
  };
}

const DESCRIBERS_BY_LINE_TYPE = {
  transactions: describeTransaction,
  payRuns: describePayRun,
  fuelEntries: describeFuelEntry,
  manualEntries: describeManualEntry,
};

/**
 * Returns `{ group, type, description, amountCents }`, and the texts `category`, `gstStatus`,
 * `details` and `problem` where they apply. `group` is the title of the line's table in the PDF.
 * `amountCents` includes GST, so that it can be summed. It is negative for a refund and null for fuel.
 */
export function describeLine(lineType, line, rateTable) {
  return DESCRIBERS_BY_LINE_TYPE[lineType](line, rateTable);
}
