import { AppError } from '../../lib/app-error';

/** Limits the text that one native call copies, which matters when restoring a large backup. */
const MAX_BATCH_ENTRY_COUNT = 50;

export function createRestartError(technicalMessage) {
  return new AppError(
    'restartRequired',
    technicalMessage,
    'Tallyroo can’t reach your records right now. Close the app completely, then open it again.',
  );
}

/**
 * Wraps async-storage so that a read error never turns into a missing value.
 *
 * When iOS fails to read a value's file, it drops the key from its in-memory index. A retry then
 * returns null, and the next write of any key makes the loss permanent. A restart reloads the
 * index, so writes are refused until every key that failed has been read successfully.
 */
export function createGuardedStore(keyValueStore) {
  const failedKeys = new Set();

  /** Returns the value of each key in order, or null for a missing one. */
  async function readValues(keys) {
    if (keys.length === 0) {
      return [];
    }
    let entries;
    try {
      entries = await keyValueStore.multiGet(keys);
    } catch (error) {
      keys.forEach(key => failedKeys.add(key));
      throw error;
    }
    return entries.map(([key, value]) => {
      if (value == null && failedKeys.has(key)) {
        throw createRestartError(`key ${key} is missing after a read error`);
      }
      failedKeys.delete(key);
      return value ?? null;
    });
  }

  function retryFailedReads() {
    return readValues([...failedKeys]);
  }

  async function listKeys() {
    await retryFailedReads();
    return keyValueStore.getAllKeys();
  }

  async function writeEntries(entries) {
    await retryFailedReads();
    for (let index = 0; index < entries.length; index += MAX_BATCH_ENTRY_COUNT) {
      await keyValueStore.multiSet(entries.slice(index, index + MAX_BATCH_ENTRY_COUNT));
    }
  }

  async function removeKeys(keys) {
    if (keys.length > 0) {
      await retryFailedReads();
      await keyValueStore.multiRemove(keys);
    }
  }

  return { readValues, listKeys, writeEntries, removeKeys };
}
