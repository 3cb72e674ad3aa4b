import { ROOT_COLLECTIONS } from '../collections';
import { fillMissingFuelRates } from './missing-fuel-rates';
import { rebuildLostOwners, synchroniseReplicas } from './rebuild-lost-owners';

/** The collection of a lost key is unknown. Reading a period marks it when lines are missing. */
async function markDamagedPeriods({ store }) {
  for (const period of store.getState().periods) {
    // One unreadable period must not block start-up. It is checked again when it is opened.
    await store.readLines(period.id).catch(() => {});
    store.evictUnreferencedLines();
  }
}

/** Loads the settings, businesses and periods. Lines are loaded when a period is opened. */
export async function openRecords(context) {
  const { storage, store } = context;
  await store.refreshState(ROOT_COLLECTIONS);
  const hasLostKeys = await storage.hasLostKeys();
  if (hasLostKeys || (await storage.hasQuarantinedPages())) {
    await synchroniseReplicas(context);
    await rebuildLostOwners(context);
  }
  if (hasLostKeys) {
    await markDamagedPeriods(context);
  }
  await storage.resumeGarbageCollection();
  await fillMissingFuelRates(context);
}
