import { areRangesOverlapping } from '../period-dates';

/** A period that was deleted and created again has a new id, so dates also identify it. */
export function findFileRecords(period, { periodRecords }) {
  const candidates = periodRecords.filter(
    records => records.period.businessId === period.businessId,
  );
  return (
    candidates.find(records => records.period.id === period.id) ??
    candidates.find(records => areRangesOverlapping(records.period, period))
  );
}

/**
 * Returns the stored periods that restoring `backup` deletes: all of those of its businesses, or,
 * when it is partial, only those that it has a version of.
 */
export function listReplacedPeriods(backup, storedPeriods) {
  const businessIds = new Set(backup.businesses.map(business => business.id));
  const periods = storedPeriods.filter(period => businessIds.has(period.businessId));
  return backup.isPartial ? periods.filter(period => findFileRecords(period, backup)) : periods;
}
