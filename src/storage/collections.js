// A collection name contains its owners' ids, so a lost owner can be rebuilt from the name alone.

/** The collections that are loaded at start-up. */
export const ROOT_COLLECTIONS = ['settings', 'businesses', 'periods'];

const REPLICA_PREFIX = 'replica-';

export function getReplicaCollection(collection) {
  return `${REPLICA_PREFIX}${collection}`;
}

export function getLineCollection(lineType, period) {
  return `${lineType}/${period.id}/${period.businessId}`;
}

export function getImportRuleCollection(businessId) {
  return `importRules/${businessId}`;
}

/** Returns `{ recordType, businessId, periodId }`. An id that the name lacks is undefined. */
export function parseCollection(collection) {
  const [name, ...ownerIds] = collection.split('/');
  const [businessId, periodId] = ownerIds.reverse();
  return { recordType: name.replace(REPLICA_PREFIX, ''), businessId, periodId };
}
