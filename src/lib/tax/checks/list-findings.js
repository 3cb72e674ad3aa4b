import { sumLines } from '../line-totals';
import { checkDatesOutsidePeriod } from './dates-outside-period';
import { checkDuplicates } from './duplicates';
import { checkDoubtfulGstClaims, checkFuelWithoutPurchase, checkNegativeSales } from './gst-checks';
import {
  checkMissingInstalmentFigures,
  checkMissingTaxEstimate,
  checkOmittedInstalment,
  checkUnconfirmedInstalment,
} from './instalment-checks';
import { checkPayGaps } from './pay-gaps';
import {
  checkDamagedRecords,
  checkMissingFuelRates,
  checkMissingWithholding,
  checkRowsToReview,
} from './unknown-amounts';
import { checkUnreportedWages } from './unreported-wages';

/** Most serious first. A check returns a finding, an array of findings or null. */
const CHECKS = [
  checkDamagedRecords,
  checkRowsToReview,
  checkMissingWithholding,
  checkMissingFuelRates,
  checkMissingInstalmentFigures,
  checkUnconfirmedInstalment,
  checkNegativeSales,
  checkUnreportedWages,
  checkDoubtfulGstClaims,
  checkDuplicates,
  checkDatesOutsidePeriod,
  checkPayGaps,
  checkOmittedInstalment,
  checkMissingTaxEstimate,
  checkFuelWithoutPurchase,
];

export function omitDismissedFindings(findings, period) {
  const dismissedIds = new Set(period.dismissedFindingIds);
  return findings.filter(finding => !(finding.isAdvisory && dismissedIds.has(finding.id)));
}

/**
 * Returns the findings of "Check before you lodge", dismissed or not, as
 * `[{ id, kind, title, detail, isAdvisory, lineType, lineIds }]`. `lineType` is null for a finding
 * without lines.
 *
 * `previousPeriod` is the result of `findPreviousInstalmentPeriod`, and may be null.
 */
export function listFindings({ periodRecords, previousPeriod }) {
  const context = { previousPeriod, lineTotals: sumLines(periodRecords) };
  return CHECKS.flatMap(runCheck => runCheck(periodRecords, context) ?? []);
}
