import { calculateSummary } from '../../../src/lib/tax/summary';
import { buildPeriodRecords } from '../../builders';

export const AMOUNT_METHOD = { instalmentMethod: 'amount', notionalAmount: 2500_00 };

/** `records` is the argument of `buildPeriodRecords`. */
export function buildSummary(records, roundSummary = true) {
  return calculateSummary(buildPeriodRecords(records), { roundSummary });
}
