import { AppError } from '../../lib/app-error';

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

  async function listKeys() {
    await readValues([...failedKeys]);
    return keyValueStore.getAllKeys();
  }

  async function writeEntries(entries) {
    if (entries.length > 0) {
      await readValues([...failedKeys]);
      await keyValueStore.multiSet(entries);
    }
  }

  async function removeKeys(keys) {
    if (keys.length > 0) {
      await readValues([...failedKeys]);
      await keyValueStore.multiRemove(keys);
    }
  }

  return { readValues, listKeys, writeEntries, removeKeys };
}
