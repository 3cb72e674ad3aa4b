import { formatLabelName } from '../../bas-labels';
import { formatLineCount } from '../../line-count-text';
import { formatCount } from '../../text';
import { isFuelRateMissing } from '../fuel';
import { isWithholdingMissing } from '../withholding';
import { createFinding } from './finding';

export function checkDamagedRecords({ period }) {
  if (!period.hasDamagedRecords) {
    return null;
  }
  return createFinding({
    kind: 'damagedRecords',
    title: 'Some records could not be read',
    detail: 'They are missing from these figures. Restore a backup or enter them again.',
    isAdvisory: false,
  });
}

export function checkRowsToReview({ transactions }) {
  const lines = transactions.filter(transaction => transaction.needsReview);
  if (lines.length === 0) {
    return null;
  }
  return createFinding({
    kind: 'rowsToReview',
    title: `${formatCount(lines.length, 'imported row')} to review`,
    detail:
      'A bank statement does not say everything. Your GST may change once you review each row.',
    isAdvisory: false,
    lineType: 'transactions',
    lines,
  });
}

export function checkMissingFuelRates({ fuelEntries }) {
  const lines = fuelEntries.filter(isFuelRateMissing);
  if (lines.length === 0) {
    return null;
  }
  return createFinding({
    kind: 'missingFuelRates',
    title: `Rate unavailable for ${formatLineCount('fuelEntries', lines.length)}`,
    detail: `${formatLabelName('7D')} leaves this fuel out. Check the date, or enter the rate from the ATO’s website.`,
    isAdvisory: false,
    lineType: 'fuelEntries',
    lines,
  });
}

export function checkMissingWithholding({ payRuns }) {
  const lines = payRuns.filter(isWithholdingMissing);
  if (lines.length === 0) {
    return null;
  }
  return createFinding({
    kind: 'missingWithholding',
    title: `Tax withheld is missing for ${formatLineCount('payRuns', lines.length)}`,
    detail: 'No tax table in this app applies. Enter the amount you withheld.',
    isAdvisory: false,
    lineType: 'payRuns',
    lines,
  });
}
