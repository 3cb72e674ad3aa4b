import { parseCollection } from './collections';

const isString = value => typeof value === 'string';
const isLine = (line, cents) => isString(line.date) && Number.isInteger(cents);

const SHAPE_CHECKS = {
  settings: settings => typeof settings.roundSummary === 'boolean',
  businesses: business => isString(business.name) && isString(business.cycle),
  periods: period => isString(period.startDate) && Boolean(period.lineTotals?.lineCounts),
  importRules: rule => isString(rule.payeeKey) && isString(rule.categoryId),
  transactions: line => isLine(line, line.amount) && Number.isInteger(line.gstCents),
  payRuns: line => isLine(line, line.gross),
  fuelEntries: line => isLine(line, line.creditCents),
  manualEntries: line => isLine(line, line.amount),
};

/**
 * Detects a page that is valid JSON but does not hold this collection's records. Records are fully
 * validated when they are written, so reading checks only a few fields of each.
 */
export function isValidPage(collection, records) {
  return records.every(SHAPE_CHECKS[parseCollection(collection).recordType]);
}
