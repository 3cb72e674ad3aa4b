import { getGroupKey } from '../../lib/import/rules/import-rules';
import { importRuleRecordSchema } from '../../lib/schemas/record-schemas';
import { getImportRuleCollection } from '../collections';
import { parseRecord } from '../invariants';
import { mergeRecords } from './merge-records';

/** A business has at most one rule for each key. */
export function getRuleKey({ direction, payeeKey }) {
  return getGroupKey(direction, payeeKey);
}

export function readImportRules({ storage }, businessId) {
  return storage.getAll(getImportRuleCollection(businessId));
}

/** Returns the result of `mergeRecords` and the `changes` that store it. */
export async function planRuleEdit(context, businessId, { inputs, removedIds = [] }) {
  const storedRules = await readImportRules(context, businessId);
  const idsByKey = new Map(storedRules.map(rule => [getRuleKey(rule), rule.id]));
  const inputsByKey = new Map(inputs.map(input => [getRuleKey(input), input]));
  const keyedInputs = [...inputsByKey].map(([key, input]) => ({ ...input, id: idsByKey.get(key) }));

  const edit = mergeRecords(
    storedRules,
    { inputs: keyedInputs, removedIds },
    (storedRule, input, id) =>
      parseRecord(importRuleRecordSchema, { ...storedRule, ...input, id, businessId }),
    context.createId,
  );
  const collection = getImportRuleCollection(businessId);
  const isEmpty = inputs.length === 0 && removedIds.length === 0;
  const changes = isEmpty ? [] : [{ collection, records: edit.savedRecords, removedIds }];
  return { ...edit, changes };
}

export async function loadImportRules(context, businessId) {
  const { importRulesByBusinessId } = context.store.getState();
  if (importRulesByBusinessId[businessId]) {
    return importRulesByBusinessId[businessId];
  }
  const rules = await readImportRules(context, businessId);
  context.store.updateState({
    importRulesByBusinessId: { ...importRulesByBusinessId, [businessId]: rules },
  });
  return rules;
}

export async function saveImportRule(context, rule) {
  const business = context.store.getBusiness(rule.businessId);
  const { changes, savedRecords } = await planRuleEdit(context, business.id, { inputs: [rule] });
  await context.store.commitChanges(changes);
  return savedRecords[0];
}

export function deleteImportRule({ store }, businessId, ruleId) {
  const collection = getImportRuleCollection(businessId);
  return store.commitChanges([{ collection, removedIds: [ruleId] }]);
}
