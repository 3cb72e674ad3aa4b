import { periodRecordSchema } from '../../lib/schemas/record-schemas';
import { assertDraftPeriod, assertPeriodRange, parseRecord } from '../invariants';
import { createPeriodChange, listPeriodDeletionChanges } from '../record-changes';
import { buildDraftPeriod } from './draft-periods';
import { fillMissingFuelRates } from './missing-fuel-rates';

/** These fields change no figure, so a finalised period accepts them. */
const CHECKLIST_FIELDS = ['dismissedFindingIds', 'copiedLabels'];

export async function createPeriod({ store, createId }, { businessId, ...range }) {
  const business = store.getBusiness(businessId);
  const period = buildDraftPeriod(createId(), business, range, store.listPeriods(businessId));
  await store.commitChanges([createPeriodChange(period, {})]);
  return store.getPeriod(period.id);
}

async function writePeriodFields(store, periodId, fields) {
  const period = { ...store.getPeriod(periodId), ...fields };
  await store.commitChanges([{ collection: 'periods', records: [period] }]);
  return period;
}

/** `changes` cannot set the ids, the status, the damage mark or the totals. */
export async function updatePeriod({ store }, periodId, changes) {
  const storedPeriod = store.getPeriod(periodId);
  if (Object.keys(changes).some(fieldName => !CHECKLIST_FIELDS.includes(fieldName))) {
    assertDraftPeriod(storedPeriod);
  }
  const { id, businessId, status, finalisedAt, hasDamagedRecords, ...editableFields } = parseRecord(
    periodRecordSchema,
    { ...storedPeriod, ...changes },
  );
  const { startDate, endDate } = editableFields;
  if (startDate === storedPeriod.startDate && endDate === storedPeriod.endDate) {
    return writePeriodFields(store, periodId, editableFields);
  }

  // Withholding is totalled by month of the period, so a new range needs new totals.
  assertPeriodRange({ ...storedPeriod, startDate, endDate }, store.getState().periods);
  const { period, ...lines } = await store.readPeriodRecords(periodId);
  await store.commitChanges([createPeriodChange({ ...period, ...editableFields }, lines)]);
  return store.getPeriod(periodId);
}

export function finalisePeriod({ store, getNow }, periodId) {
  const finalisedAt = store.getPeriod(periodId).finalisedAt ?? getNow();
  return writePeriodFields(store, periodId, { status: 'finalised', finalisedAt });
}

export async function reopenPeriod(context, periodId) {
  await writePeriodFields(context.store, periodId, { status: 'draft', finalisedAt: null });
  await fillMissingFuelRates(context);
  return context.store.getPeriod(periodId);
}

export function acknowledgeDamage({ store }, periodId) {
  return writePeriodFields(store, periodId, { hasDamagedRecords: false });
}

export function deletePeriod({ store }, periodId) {
  return store.commitChanges(listPeriodDeletionChanges([store.getPeriod(periodId)]));
}
