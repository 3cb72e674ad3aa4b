// A collection name contains its owners' ids, so a lost owner can be rebuilt from the name alone.

/** The collections that are loaded at start-up. */
export const ROOT_COLLECTIONS = ['settings', 'businesses', 'periods'];

export function getLineCollection(lineType, period) {
  return `${lineType}/${period.id}/${period.businessId}`;
}

export function getImportRuleCollection(businessId) {
  return `importRules/${businessId}`;
}

/** Returns `{ recordType, businessId, periodId }`. An id that the name lacks is undefined. */
export function parseCollection(collection) {
  const [recordType, ...ownerIds] = collection.split('/');
  const [businessId, periodId] = ownerIds.reverse();
  return { recordType, businessId, periodId };
}
