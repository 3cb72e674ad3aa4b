// Builders of the changes that `commitChanges` takes.
import { LINE_TYPES } from '../lib/schemas/line-fields';
import { settingsRecordSchema } from '../lib/schemas/record-schemas';
import { sumLines } from '../lib/tax/line-totals';
import { getLineCollection } from './collections';
import { parseRecord } from './invariants';

export function createSettingsChange(settings) {
  const record = { id: 'settings', ...parseRecord(settingsRecordSchema, settings) };
  return { collection: 'settings', records: [record] };
}

export function addLineTotals(periodRecords) {
  return { ...periodRecords.period, lineTotals: sumLines(periodRecords) };
}

/** Stores `period` with the totals of `lines`, which must be all of its lines. */
export function createPeriodChange(period, lines) {
  return { collection: 'periods', records: [addLineTotals({ period, ...lines })] };
}

export function listPeriodDeletionChanges(periods) {
  const lineCollections = periods.flatMap(period =>
    LINE_TYPES.map(lineType => getLineCollection(lineType, period)),
  );
  return [
    { collection: 'periods', removedIds: periods.map(period => period.id) },
    ...lineCollections.map(collection => ({ collection, clearsCollection: true })),
  ];
}
