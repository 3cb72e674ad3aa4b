import { businessRecordSchema } from '../../lib/schemas/record-schemas';
import { getImportRuleCollection } from '../collections';
import { parseRecord } from '../invariants';
import { listPeriodDeletionChanges } from '../record-changes';

export async function saveBusiness({ store, getNow, createId }, input) {
  const storedBusiness = store.getState().businesses.find(({ id }) => id === input.id);
  const business = parseRecord(businessRecordSchema, {
    createdAt: getNow(),
    ...storedBusiness,
    ...input,
    id: input.id ?? createId(),
  });
  await store.commitChanges([{ collection: 'businesses', records: [business] }]);
  return business;
}

export function deleteBusiness({ store }, businessId) {
  return store.commitChanges([
    { collection: 'businesses', removedIds: [businessId] },
    { collection: getImportRuleCollection(businessId), clearsCollection: true },
    ...listPeriodDeletionChanges(store.listPeriods(businessId)),
  ]);
}
