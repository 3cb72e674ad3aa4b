// Faults of the preview's IndexedDB store. Each function runs in the page through `page.evaluate`
// or `page.addInitScript`, so it uses nothing from this module.

export function failReads() {
  IDBObjectStore.prototype.get = () => {
    throw new Error('Simulated read error');
  };
}

/** Every read returns a request that never completes. */
export function suspendReads() {
  IDBObjectStore.prototype.get = () => ({});
}

/** Replaces the value of every key that starts with `keyPrefix`. */
export async function overwriteValues({ keyPrefix, text }) {
  const waitForResult = request =>
    new Promise(resolve => request.addEventListener('success', () => resolve(request.result)));
  const database = await waitForResult(indexedDB.open('keyval-store'));
  const transaction = database.transaction('keyval', 'readwrite');
  const store = transaction.objectStore('keyval');
  const keys = await waitForResult(store.getAllKeys());
  keys.filter(key => key.startsWith(keyPrefix)).forEach(key => store.put(text, key));
  await new Promise(resolve => transaction.addEventListener('complete', resolve));
}
