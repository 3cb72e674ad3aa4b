import { clear, del, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

async function getEntries(entryKeys) {
  const values = await getMany(entryKeys);
  return entryKeys.map((key, index) => [key, values[index] ?? null]);
}

/** async-storage's API on IndexedDB. Its own web version uses localStorage, which holds 5 MB. */
export const indexedDbStore = {
  getItem: async key => (await get(key)) ?? null,
  setItem: set,
  removeItem: del,
  getAllKeys: keys,
  multiGet: getEntries,
  multiSet: setMany,
  multiRemove: delMany,
  clear,
};
