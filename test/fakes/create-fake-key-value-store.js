import { countUtf8Bytes } from '../../src/storage/byte-size';

/** Android stores a larger value and then cannot read it (the smallest CursorWindow). */
const MAX_READABLE_BYTES = 1024 * 1024;
const DEFAULT_CAPACITY_BYTES = 512 * 1024 * 1024;
/** iOS keeps a value up to this length inside its index file. */
const MAX_INLINE_LENGTH = 1024;

/**
 * Implements async-storage's API in memory with the worst behaviour of each platform: Android's
 * size limits, and iOS's non-atomic `multiSet` and write cache. Setting or removing one key
 * counts as one write.
 *
 * @param {object} [options]
 * @param {[string, string][]} [options.entries] The initial durable contents.
 */
export function createFakeKeyValueStore({
  entries = [],
  capacityBytes = DEFAULT_CAPACITY_BYTES,
} = {}) {
  const durableValues = new Map();
  const byteCounts = new Map();
  /** Values whose write failed. They are readable, and the next write flushes the inline ones. */
  const cachedValues = new Map();
  /** Keys that iOS has dropped from its in-memory index. The next write makes that durable. */
  const droppedKeys = new Set();
  const statistics = { writeCount: 0, writtenBytes: 0, readBytes: 0 };
  const faults = { nextWrite: false, nextRead: false, allReads: false, keyRead: null };
  let diskFullWriteCount = Infinity;
  let terminationWriteCount = Infinity;
  let usedBytes = 0;

  function storeValue(key, value, byteCount = countUtf8Bytes(value)) {
    usedBytes += byteCount - (byteCounts.get(key) ?? 0);
    durableValues.set(key, value);
    byteCounts.set(key, byteCount);
    cachedValues.delete(key);
  }

  function deleteValue(key) {
    usedBytes -= byteCounts.get(key) ?? 0;
    [durableValues, byteCounts, cachedValues, droppedKeys].forEach(keyed => keyed.delete(key));
  }

  function startWrite() {
    if (statistics.writeCount >= terminationWriteCount) {
      throw new Error('The process has terminated');
    }
    if (faults.nextWrite || statistics.writeCount >= diskFullWriteCount) {
      faults.nextWrite = false;
      throw new Error('database or disk is full');
    }
  }

  function finishWrite() {
    statistics.writeCount += 1;
    droppedKeys.forEach(deleteValue);
    [...cachedValues]
      .filter(([, value]) => value.length <= MAX_INLINE_LENGTH)
      .forEach(([key, value]) => storeValue(key, value));
  }

  function writeValue(key, value) {
    cachedValues.set(key, value);
    startWrite();
    const byteCount = countUtf8Bytes(value);
    if (usedBytes + byteCount - (byteCounts.get(key) ?? 0) > capacityBytes) {
      throw new Error('database or disk is full');
    }
    storeValue(key, value, byteCount);
    statistics.writtenBytes += byteCount;
    finishWrite();
  }

  function removeValue(key) {
    startWrite();
    deleteValue(key);
    finishWrite();
  }

  function startRead() {
    if (faults.nextRead || faults.allReads) {
      faults.nextRead = false;
      throw new Error('Failed to read storage file');
    }
  }

  function readValue(key) {
    startRead();
    if (droppedKeys.has(key)) {
      return null;
    }
    if (faults.keyRead?.key === key) {
      if (faults.keyRead.dropsKey) {
        droppedKeys.add(key);
      }
      throw new Error(faults.keyRead.message);
    }
    if (byteCounts.get(key) > MAX_READABLE_BYTES) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    statistics.readBytes += byteCounts.get(key) ?? 0;
    return cachedValues.get(key) ?? durableValues.get(key) ?? null;
  }

  entries.forEach(([key, value]) => storeValue(key, value));

  return {
    getItem: async key => readValue(key),
    setItem: async (key, value) => writeValue(key, value),
    removeItem: async key => removeValue(key),
    multiGet: async keys => keys.map(key => [key, readValue(key)]),
    multiRemove: async keys => keys.forEach(removeValue),
    clear: async () => [...durableValues.keys()].forEach(removeValue),
    async multiSet(pairs) {
      if (pairs.length === 0) {
        throw new Error('Expected array of key-value pairs as first argument to multiSet');
      }
      // iOS attempts every pair and then reports the first error.
      await Promise.all(pairs.map(async ([key, value]) => writeValue(key, value)));
    },
    async getAllKeys() {
      startRead();
      const cachedKeys = [...cachedValues.keys()].filter(key => !durableValues.has(key));
      return [...durableValues.keys()].concat(cachedKeys).filter(key => !droppedKeys.has(key));
    },

    failNextWrite() {
      faults.nextWrite = true;
    },
    failNextRead() {
      faults.nextRead = true;
    },
    /** Fails every read until `clearFaults`. */
    failReads() {
      faults.allReads = true;
    },
    /** Fails reads of `key` until `clearFaults`. With `dropsKey` it then vanishes, as on iOS. */
    failKeyReads(key, { message = 'Failed to read storage file', dropsKey = false } = {}) {
      faults.keyRead = { key, message, dropsKey };
    },
    /** Allows `writeCount` more writes, then fails every write until `clearFaults`. */
    fillDiskAfterWrites(writeCount) {
      diskFullWriteCount = statistics.writeCount + writeCount;
    },
    /** Allows `writeCount` more writes and no other. Continue with `restartProcess`. */
    killProcessAfterWrites(writeCount) {
      terminationWriteCount = statistics.writeCount + writeCount;
    },
    clearFaults() {
      Object.assign(faults, { nextWrite: false, nextRead: false, allReads: false, keyRead: null });
      diskFullWriteCount = Infinity;
    },
    /** Returns a new store that holds only what was durable. */
    restartProcess: () => createFakeKeyValueStore({ entries: [...durableValues], capacityBytes }),
    listDurableEntries: () => [...durableValues],
    getStatistics: () => ({ ...statistics }),
  };
}
