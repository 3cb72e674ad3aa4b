import { formatDate } from '../dates';
import { formatLitres, FUEL_TYPE_NAMES } from '../fuel/fuel-text';
import { formatCents } from '../money';
import { getTransactionTitle, GST_STATUS_NAMES } from '../transactions/transaction-text';
import { describeGstFormula } from './describe-transaction';
import { findNoTfnRate, findWithholdingScale } from './withholding';

const REFUND_PREFIXES = { samePeriod: 'Refund: ', priorPeriod: 'Refund from an earlier BAS: ' };
const SCALE_NAMES = { 1: 'no tax-free threshold', 2: 'tax-free threshold', 3: 'foreign resident' };

function describeSaleAmount({ gstStatus, amount, includesGst, gstCents }) {
  if (gstStatus !== 'taxable') {
    return GST_STATUS_NAMES[gstStatus];
  }
  const gstText = `${formatCents(gstCents)} GST`;
  return includesGst ? `Includes ${gstText}` : `${formatCents(amount)} plus ${gstText}`;
}

function describeTransaction(transaction, labelCode, rateTable) {
  const formula =
    labelCode === 'G1'
      ? describeSaleAmount(transaction)
      : describeGstFormula(transaction, rateTable);
  return {
    title: getTransactionTitle(transaction),
    detail: (REFUND_PREFIXES[transaction.refundType] ?? '') + formula,
  };
}

function describeWithholding(payRun, rateTable) {
  const grossText = formatCents(payRun.gross);
  if (payRun.withheldOverride != null) {
    return `Amount you entered, on pay of ${grossText}`;
  }
  const noTfnRate = findNoTfnRate(payRun, rateTable);
  if (noTfnRate) {
    return `${noTfnRate.percent}% of ${grossText}, no tax file number`;
  }
  const scale = findWithholdingScale(payRun, rateTable);
  if (!scale) {
    return 'No tax table covers this pay';
  }
  const scaleName = SCALE_NAMES[scale.scale] + (scale.hasStudyLoan ? ', study loan' : '');
  return `${grossText} ${payRun.frequency}, ${scaleName}, ATO table from ${formatDate(scale.from)}`;
}

function describePayRun(payRun, labelCode, rateTable) {
  return {
    title: payRun.employeeLabel || 'Pay',
    detail:
      labelCode === 'W1'
        ? `Paid ${payRun.frequency}, before tax`
        : describeWithholding(payRun, rateTable),
  };
}

function describeFuelEntry({ fuelType, litres, rateCentsPerLitre, rateOverride }) {
  const title = FUEL_TYPE_NAMES[fuelType];
  const litresText = formatLitres(litres);
  if (rateCentsPerLitre === null) {
    return { title, detail: `${litresText}, rate unavailable` };
  }
  const overrideText = rateOverride == null ? '' : ', the rate you entered';
  return { title, detail: `${litresText} × ${rateCentsPerLitre} cents${overrideText}` };
}

function describeManualEntry({ description }) {
  return { title: description || 'Manual entry', detail: 'Amount you entered' };
}

const DESCRIBERS_BY_LINE_TYPE = {
  transactions: describeTransaction,
  payRuns: describePayRun,
  fuelEntries: describeFuelEntry,
  manualEntries: describeManualEntry,
};

/**
 * Returns `{ title, detail }` for one of a working's `contributions`. `detail` gives the formula
 * and rate. It is separate from the working so that a long list describes only its visible rows.
 */
export function describeContribution({ lineType, line, labelCode }, rateTable) {
  return DESCRIBERS_BY_LINE_TYPE[lineType](line, labelCode, rateTable);
}
