// One page holds many businesses or periods, so each of them is also stored in a replica.
import { getReplicaCollection } from './collections';

export const REPLICATED_COLLECTIONS = ['businesses', 'periods'];

/** Recovery recalculates `lineTotals`, so saving a line does not rewrite the replica. */
function hasChangedFields(record, storedRecord) {
  return Object.keys(record).some(
    fieldName => fieldName !== 'lineTotals' && record[fieldName] !== storedRecord?.[fieldName],
  );
}

/** Returns the changes that repeat `changes` in the replicas. `state` is from before them. */
export function listReplicaChanges(changes, state) {
  const replicatedChanges = changes.filter(change =>
    REPLICATED_COLLECTIONS.includes(change.collection),
  );
  const allRemovedIds = new Set(replicatedChanges.flatMap(change => change.removedIds ?? []));

  function needsWrite(collection, record) {
    const storedRecord = state[collection].find(({ id }) => id === record.id);
    return allRemovedIds.has(record.id) || hasChangedFields(record, storedRecord);
  }

  return replicatedChanges
    .map(({ collection, records = [], removedIds = [] }) => ({
      collection: getReplicaCollection(collection),
      records: records.filter(record => needsWrite(collection, record)),
      removedIds,
    }))
    .filter(({ records, removedIds }) => records.length > 0 || removedIds.length > 0);
}
