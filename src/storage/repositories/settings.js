import { ROOT_COLLECTIONS } from '../collections';
import { createSettingsChange } from '../record-changes';

export function updateSettings({ store }, changes) {
  return store.commitChanges([createSettingsChange({ ...store.getState().settings, ...changes })]);
}

/** Keeps only `disclaimerAccepted`, so the app returns to an empty Home. */
export async function deleteAllData({ storage, store }) {
  const { disclaimerAccepted } = store.getState().settings;
  await storage.clearAll([createSettingsChange({ disclaimerAccepted })]);
  await store.refreshState(ROOT_COLLECTIONS);
}
