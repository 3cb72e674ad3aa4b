/** Returns a generator of unique ids that calls `createId`, a native call, at most once. */
function createIdSequence(createId) {
  let prefix = null;
  let idCount = 0;
  return function getNextId() {
    prefix ??= createId();
    idCount += 1;
    return `${prefix}.${idCount}`;
  };
}

function indexRecords(records, ids) {
  const idSet = new Set(ids);
  const matchingRecords = idSet.size > 0 ? records.filter(record => idSet.has(record.id)) : [];
  return new Map(matchingRecords.map(record => [record.id, record]));
}

/**
 * Works out an edit of one collection without storing it. An input with a stored id is merged
 * over that record, and one without an id gets a new id.
 *
 * @param {(storedRecord: object | undefined, input: object, id: string) => object} buildRecord
 * @returns `savedRecords`, the resulting `allRecords`, and `previousRecordsById` with the stored
 *   version of each replaced or removed record.
 */
export function mergeRecords(storedRecords, { inputs, removedIds }, buildRecord, createId) {
  const inputIds = inputs.map(input => input.id).filter(Boolean);
  const previousRecordsById = indexRecords(storedRecords, inputIds.concat(removedIds));
  const getNextId = createIdSequence(createId);

  const savedRecordsById = new Map();
  inputs.forEach(input => {
    const id = input.id || getNextId();
    const storedRecord = savedRecordsById.get(id) ?? previousRecordsById.get(id);
    savedRecordsById.set(id, buildRecord(storedRecord, input, id));
  });

  const savedRecords = Array.from(savedRecordsById.values());
  const allRecords = storedRecords
    .map(record => (previousRecordsById.has(record.id) ? savedRecordsById.get(record.id) : record))
    .filter(Boolean)
    .concat(savedRecords.filter(record => !previousRecordsById.has(record.id)));
  return { savedRecords, allRecords, previousRecordsById };
}

function isSameValue(firstValue, secondValue) {
  return firstValue === secondValue || JSON.stringify(firstValue) === JSON.stringify(secondValue);
}

/** A field that was edited again after the save keeps its later value. */
function revertFields(previousRecord, savedRecord, currentRecord) {
  const entries = Object.entries(currentRecord).map(([fieldName, value]) => [
    fieldName,
    isSameValue(value, savedRecord[fieldName]) ? previousRecord[fieldName] : value,
  ]);
  return Object.fromEntries(entries);
}

/** Returns the `{ inputs, removedIds }` that undo a result of `mergeRecords`, and nothing else. */
export function invertEdit({ savedRecords, previousRecordsById }, currentRecords) {
  const previousIds = [...previousRecordsById.keys()];
  const savedRecordsById = indexRecords(savedRecords, previousIds);
  const currentRecordsById = indexRecords(currentRecords, previousIds);

  const inputs = [];
  previousRecordsById.forEach((previousRecord, id) => {
    const savedRecord = savedRecordsById.get(id);
    const currentRecord = currentRecordsById.get(id);
    if (savedRecord && currentRecord) {
      inputs.push(revertFields(previousRecord, savedRecord, currentRecord));
    } else if (!savedRecord && !currentRecord) {
      inputs.push(previousRecord);
    }
  });
  const addedRecords = savedRecords.filter(record => !previousRecordsById.has(record.id));
  return { inputs, removedIds: addedRecords.map(record => record.id) };
}

/** Maps each of `removedIds` to the id of the last kept record before it, or to null. */
export function mapPrecedingIds(records, removedIds) {
  const removedIdSet = new Set(removedIds);
  const precedingIdsById = new Map();
  let precedingId = null;
  records.forEach(({ id }) => {
    if (removedIdSet.has(id)) {
      precedingIdsById.set(id, precedingId);
    } else {
      precedingId = id;
    }
  });
  return precedingIdsById;
}
