import { findFuelRate, isFuelRateMissing } from '../../lib/tax/fuel';
import { getLineCollection } from '../collections';
import { saveLines } from './line-writes';

async function fillPeriodRates(context, period) {
  const fuelEntries = await context.storage.getAll(getLineCollection('fuelEntries', period));
  if (fuelEntries.length !== period.lineTotals.lineCounts.fuelEntries) {
    // A page was quarantined. Reading the period marks it and corrects its totals.
    await context.store.readLines(period.id);
  }
  const coveredEntries = fuelEntries.filter(
    entry => isFuelRateMissing(entry) && findFuelRate(entry, context.rateTable) !== null,
  );
  if (coveredEntries.length > 0) {
    await saveLines(context, period.id, 'fuelEntries', coveredEntries);
  }
}

/**
 * Gives draft fuel entries the rates that the table lacked when they were saved. A failure must
 * not lock the user out: those entries stay marked "rate unavailable" until the next start-up.
 */
export async function fillMissingFuelRates(context) {
  const incompleteDrafts = context.store
    .getState()
    .periods.filter(period => period.status === 'draft' && period.lineTotals.missingRateCount > 0);
  for (const period of incompleteDrafts) {
    await fillPeriodRates(context, period).catch(() => {});
  }
}
