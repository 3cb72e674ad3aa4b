import { listFindings, omitDismissedFindings } from '../../../../src/lib/tax/checks/list-findings';
import { buildPeriodRecords } from '../../../builders';

/** Returns the undismissed findings. `records` is the argument of `buildPeriodRecords`. */
export function runChecks(records, previousPeriod = null) {
  const periodRecords = buildPeriodRecords(records);
  const findings = listFindings({ periodRecords, previousPeriod });
  return omitDismissedFindings(findings, periodRecords.period);
}

export function listFindingKinds(records, previousPeriod) {
  return runChecks(records, previousPeriod).map(finding => finding.kind);
}
