import { findCategory } from '../categories';
import { formatDate } from '../dates';
import { formatNumber } from '../decimal';
import { formatCents } from '../money';
import { describeGstFormula } from './describe-transaction';
import { findNoTfnRate, findWithholdingScale } from './withholding';

const UNTAXED_SALE_TEXTS = { gstFree: 'GST-free', inputTaxed: 'Input-taxed' };
const REFUND_PREFIXES = { samePeriod: 'Refund: ', priorPeriod: 'Refund from an earlier BAS: ' };
const SCALE_NAMES = { 1: 'no tax-free threshold', 2: 'tax-free threshold', 3: 'foreign resident' };

function describeSaleAmount({ gstStatus, amount, includesGst, gstCents }) {
  if (gstStatus !== 'taxable') {
    return UNTAXED_SALE_TEXTS[gstStatus];
  }
  const gstText = `${formatCents(gstCents)} GST`;
  return includesGst ? `Includes ${gstText}` : `${formatCents(amount)} plus ${gstText}`;
}

function describeTransaction(transaction, labelCode, rateTable) {
  const { kind, description, categoryId, refundType } = transaction;
  const formula =
    labelCode === 'G1'
      ? describeSaleAmount(transaction)
      : describeGstFormula(transaction, rateTable);
  const kindName = kind === 'sale' ? 'Sale' : 'Purchase';
  return {
    title: description || (findCategory(categoryId)?.name ?? kindName),
    detail: (REFUND_PREFIXES[refundType] ?? '') + formula,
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
  const title = fuelType === 'diesel' ? 'Diesel' : 'Petrol';
  const litresText = `${formatNumber(litres)} L`;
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
