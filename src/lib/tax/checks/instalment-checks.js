import { formatLabelName } from '../../bas-labels';
import { formatPeriodName, getRangeForDate, shiftRange } from '../../period-dates';
import { calculateInstalment, isInstalmentPeriod } from '../instalments';
import { createFinding } from './finding';

function hasInstalment(period) {
  return calculateInstalment(period).sourceLabelCode !== null;
}

export function checkMissingInstalmentFigures({ period }) {
  const { missingLabelCodes } = calculateInstalment(period);
  if (missingLabelCodes.length === 0) {
    return null;
  }
  const missingNames = missingLabelCodes.map(formatLabelName).join(' and ');
  return createFinding({
    kind: 'missingInstalmentFigures',
    title: 'Your instalment is not finished',
    detail: `Fill in ${missingNames}. Until then, the net amount leaves your instalment out.`,
    isAdvisory: false,
  });
}

export function checkUnconfirmedInstalment({ period }) {
  if (!period.isInstalmentCarriedForward || !hasInstalment(period)) {
    return null;
  }
  const labelName = formatLabelName(period.instalmentMethod === 'rate' ? 'T2' : 'T7');
  return createFinding({
    kind: 'unconfirmedInstalment',
    title: 'Confirm your instalment',
    detail: `${labelName} was copied from an earlier period. Check it against this BAS, because the ATO can change it.`,
    isAdvisory: false,
  });
}

export function checkMissingTaxEstimate({ period }) {
  const { sourceLabelCode } = calculateInstalment(period);
  if (sourceLabelCode !== 'T9' || period.estimatedAnnualTax != null) {
    return null;
  }
  return createFinding({
    kind: 'missingTaxEstimate',
    title: 'Your varied instalment has no tax estimate',
    detail: `The ATO’s form also asks for ${formatLabelName('T8')} when you vary the amount.`,
    isAdvisory: true,
    occurrenceKeys: [String(period.variedAmount)],
  });
}

export function checkOmittedInstalment({ period }, { previousPeriod }) {
  if (!previousPeriod || !isInstalmentPeriod(period) || hasInstalment(period)) {
    return null;
  }
  const lastQuarter = shiftRange(getRangeForDate(period.endDate, 'quarterly'), -1);
  if (previousPeriod.endDate !== lastQuarter.endDate || !hasInstalment(previousPeriod)) {
    return null;
  }
  return createFinding({
    kind: 'omittedInstalment',
    title: 'An instalment last quarter, but none now',
    detail: `${formatPeriodName(previousPeriod)} had a PAYG instalment. Check whether this BAS shows an amount or a rate too.`,
    isAdvisory: true,
  });
}
