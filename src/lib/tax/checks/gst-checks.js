import { formatLabelName } from '../../bas-labels';
import { formatLineCount } from '../../line-count-text';
import { formatCents } from '../../money';
import { isDateInRange } from '../../period-dates';
import { isFuelDescription, isNoGstDescription } from './description-patterns';
import { createFinding } from './finding';

const NO_GST_CATEGORY_IDS = ['wages', 'superannuation', 'bankFeesInterest', 'atoPayments'];

/** Taxable categories whose descriptions normally mention payroll, account fees or the ATO. */
const RELATED_CATEGORY_IDS = [
  'merchantFees',
  'platformFees',
  'professionalFees',
  'softwareAdvertising',
  'workersCompensation',
  'phoneInternet',
  'tollsParking',
];

function isDoubtfulClaim({ kind, gstCents, refundType, categoryId, description }) {
  if (kind !== 'purchase' || gstCents === 0 || refundType) {
    return false;
  }
  return (
    NO_GST_CATEGORY_IDS.includes(categoryId) ||
    (!RELATED_CATEGORY_IDS.includes(categoryId) && isNoGstDescription(description))
  );
}

export function checkDoubtfulGstClaims({ transactions }) {
  const lines = transactions.filter(isDoubtfulClaim);
  if (lines.length === 0) {
    return null;
  }
  return createFinding({
    kind: 'doubtfulGstClaims',
    title: `GST claimed on ${formatLineCount('transactions', lines.length)} that may have none`,
    detail: 'Wages, super, bank fees and payments to the ATO have no GST to claim.',
    isAdvisory: true,
    lineType: 'transactions',
    lines,
  });
}

export function checkNegativeSales({ transactions }, { lineTotals }) {
  const salesCents = lineTotals.labelCents.G1;
  if (salesCents >= 0) {
    return null;
  }
  return createFinding({
    kind: 'negativeSales',
    title: `Refunds are ${formatCents(-salesCents)} more than sales`,
    detail: `${formatLabelName('G1')} cannot be negative, so it shows $0. If you refunded a sale from an earlier BAS, mark the refund that way.`,
    isAdvisory: true,
    lineType: 'transactions',
    lines: transactions.filter(line => line.kind === 'sale' && line.refundType === 'samePeriod'),
    occurrenceKeys: [String(salesCents)],
  });
}

function mayBeFuelPurchase({ kind, categoryId, needsReview, description }) {
  const awaitsCategory = needsReview && !categoryId;
  return (
    kind === 'purchase' &&
    (categoryId === 'fuel' || awaitsCategory || isFuelDescription(description))
  );
}

export function checkFuelWithoutPurchase({ period, transactions, fuelEntries }) {
  // Fuel from an earlier period is a late claim, and its purchase was on an earlier BAS.
  const lines = fuelEntries.filter(
    entry => entry.creditCents > 0 && isDateInRange(entry.date, period),
  );
  if (lines.length === 0 || transactions.some(mayBeFuelPurchase)) {
    return null;
  }
  return createFinding({
    kind: 'fuelWithoutPurchase',
    title: 'Fuel tax credits, but no fuel purchase',
    detail:
      'A fuel entry does not claim the GST on the fuel. Add the purchase under GST to claim that too.',
    isAdvisory: true,
    lineType: 'fuelEntries',
    lines,
  });
}
