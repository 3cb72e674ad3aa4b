import { findLookupDate } from './lookup-date';
import { findNoTfnRate, findWithholdingScale } from './withholding';

export function canClaimThreshold(payeeType) {
  return payeeType === 'resident';
}

export function canHaveStudyLoan(payeeType) {
  return payeeType === 'resident' || payeeType === 'foreignResident';
}

/** Returns a copy of `pay` without the settings that its `payeeType` cannot have. */
export function applyPayeeRules(pay) {
  return {
    ...pay,
    taxFreeThreshold: pay.taxFreeThreshold && canClaimThreshold(pay.payeeType),
    hasStudyLoan: pay.hasStudyLoan && canHaveStudyLoan(pay.payeeType),
  };
}

/** Returns the date that selects the tax table of `pay`, or null until the user picks one. */
export function findTableDate(pay, period, rateTable) {
  const scales = rateTable.withholdingScales.filter(
    scale => scale.hasStudyLoan === pay.hasStudyLoan,
  );
  return findLookupDate(pay.date, period, scales);
}

/** Returns true when it is already certain that no tax table covers `pay`. */
export function isTableMissing(pay, period, rateTable) {
  const date = findTableDate(pay, period, rateTable);
  if (date === null) {
    return false;
  }
  const datedPay = { ...pay, date };
  return !findNoTfnRate(datedPay, rateTable) && !findWithholdingScale(datedPay, rateTable);
}
