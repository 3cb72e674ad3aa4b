import { ROOT_COLLECTIONS } from '../collections';
import { fillMissingFuelRates } from './missing-fuel-rates';
import { rebuildLostOwners } from './rebuild-lost-owners';

/** Loads the settings, businesses and periods. Lines are loaded when a period is opened. */
export async function openRecords(context) {
  await context.store.refreshState(ROOT_COLLECTIONS);
  if (await context.storage.hasDamage()) {
    await rebuildLostOwners(context);
  }
  await fillMissingFuelRates(context);
}
