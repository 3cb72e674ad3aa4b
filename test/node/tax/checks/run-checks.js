import { listFindings } from '../../../../src/lib/tax/checks/list-findings';
import { buildPeriodRecords } from '../../../builders';

/** `records` is the argument of `buildPeriodRecords`. */
export function runChecks(records, previousPeriod = null) {
  return listFindings({ periodRecords: buildPeriodRecords(records), previousPeriod });
}

export function listFindingKinds(records, previousPeriod) {
  return runChecks(records, previousPeriod).map(finding => finding.kind);
}
