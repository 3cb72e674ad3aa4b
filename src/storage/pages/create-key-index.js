import { groupBy, sumBy } from '../../lib/arrays';
import { getKeyCollection, parsePageKey, selectLivePages } from './page-keys';

/** Tracks, in memory, every page key that the key-value store may hold. */
export function createKeyIndex(storedKeys) {
  const keysByCollection = groupBy(storedKeys, getKeyCollection);
  /** Collections that may have keys other than their live pages. */
  const dirtyCollections = new Set(keysByCollection.keys());

  function getKeys(collection) {
    return keysByCollection.get(collection) ?? [];
  }

  function listPages(collection, commitNumber) {
    return selectLivePages(getKeys(collection), commitNumber);
  }

  /** Returns the superseded pages, tombstones and uncommitted pages as of `commitNumber`. */
  function listUnusedVersions(commitNumber) {
    return [...dirtyCollections].flatMap(collection => {
      const liveKeys = new Set(listPages(collection, commitNumber).map(page => page.key));
      const unusedKeys = getKeys(collection).filter(key => !liveKeys.has(key));
      return unusedKeys.map(parsePageKey);
    });
  }

  function countPages(commitNumber) {
    const keyCount = sumBy([...keysByCollection.values()], keys => keys.length);
    return keyCount - listUnusedVersions(commitNumber).length;
  }

  function addKeys(keys) {
    groupBy(keys, getKeyCollection).forEach((addedKeys, collection) => {
      keysByCollection.set(collection, [...getKeys(collection), ...addedKeys]);
      dirtyCollections.add(collection);
    });
  }

  function deleteKeys(keys) {
    groupBy(keys, getKeyCollection).forEach((deletedKeys, collection) => {
      const remainingKeys = getKeys(collection).filter(key => !deletedKeys.includes(key));
      keysByCollection.set(collection, remainingKeys);
    });
  }

  function listCollections(commitNumber) {
    return [...keysByCollection.keys()].filter(
      collection => listPages(collection, commitNumber).length > 0,
    );
  }

  return {
    listCollections,
    listPages,
    listUnusedVersions,
    countPages,
    addKeys,
    deleteKeys,
    markClean: () => dirtyCollections.clear(),
  };
}
