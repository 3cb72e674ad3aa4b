import { AppError } from '../../lib/app-error';
import { isPageKey } from './page-keys';

/** Limits the text that one native call copies, which matters when restoring a large backup. */
const MAX_BATCH_ENTRY_COUNT = 50;
/** iOS's errors for a file that is not UTF-8. Cocoa's codes 261 and 264 are encoding errors. */
const ENCODING_ERROR_PATTERN = /Incorrect encoding|NSCocoaErrorDomain Code=26[14] /;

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
 * index, so writes are refused while a key that failed is missing from it.
 */
export function createGuardedStore(keyValueStore) {
  const failedKeys = new Set();

  async function readValue(key) {
    try {
      return (await keyValueStore.getItem(key)) ?? null;
    } catch (error) {
      // No retry can decode the file, so the caller handles it as a damaged page.
      if (ENCODING_ERROR_PATTERN.test(error.message)) {
        return null;
      }
      if (isPageKey(key)) {
        failedKeys.add(key);
      }
      throw error;
    }
  }

  async function assertNoDroppedKey() {
    if (failedKeys.size > 0) {
      const storedKeys = new Set(await keyValueStore.getAllKeys());
      const droppedKey = [...failedKeys].find(key => !storedKeys.has(key));
      if (droppedKey) {
        throw createRestartError(`key ${droppedKey} is missing after a read error`);
      }
      failedKeys.clear();
    }
  }

  /**
   * Returns the value of each key in order, or null for a missing one. Keys are read separately
   * because `multiGet` reports only its first error.
   */
  async function readValues(keys) {
    if (keys.some(key => failedKeys.has(key))) {
      await assertNoDroppedKey();
    }
    return Promise.all(keys.map(readValue));
  }

  async function listKeys() {
    await assertNoDroppedKey();
    return keyValueStore.getAllKeys();
  }

  async function writeEntries(entries) {
    await assertNoDroppedKey();
    for (let index = 0; index < entries.length; index += MAX_BATCH_ENTRY_COUNT) {
      await keyValueStore.multiSet(entries.slice(index, index + MAX_BATCH_ENTRY_COUNT));
    }
  }

  async function removeKeys(keys) {
    if (keys.length > 0) {
      await assertNoDroppedKey();
      await keyValueStore.multiRemove(keys);
    }
  }

  return { readValues, listKeys, writeEntries, removeKeys };
}
