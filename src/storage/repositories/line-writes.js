import { isDateInRange } from '../../lib/period-dates';
import { deriveLine } from '../../lib/tax/derive-line';
import { getLineCollection } from '../collections';
import {
  assertDraftPeriod,
  assertLineCount,
  assertUniqueImportKeys,
  assertValidLine,
} from '../invariants';
import { createPeriodChange } from '../record-changes';
import { planRuleEdit, readImportRules } from './import-rules';
import { invertEdit, mapPrecedingIds, mergeRecords } from './merge-records';
import { buildDraftPeriod, findFreeRange } from './draft-periods';

/** Returns the result of `mergeRecords` and the `changes` that store it with the new totals. */
function planLineEdit({ rateTable, createId }, periodRecords, lineType, lineInputs) {
  const { inputs, removedIds, precedingIdsById } = lineInputs;
  const { period, ...lines } = periodRecords;
  assertDraftPeriod(period);

  let hasNewImportKey = false;
  function buildLine(storedLine, input, id) {
    const fields = { ...storedLine, ...input, id, periodId: period.id };
    const line = deriveLine(lineType, fields, rateTable);
    assertValidLine(lineType, line);
    hasNewImportKey ||= Boolean(line.importKey) && line.importKey !== storedLine?.importKey;
    return line;
  }

  const edit = mergeRecords(lines[lineType] ?? [], { inputs, removedIds }, buildLine, createId);
  assertLineCount(lineType, edit.allRecords);
  if (hasNewImportKey) {
    assertUniqueImportKeys(edit.allRecords);
  }
  const changes = [
    {
      collection: getLineCollection(lineType, period),
      records: edit.savedRecords,
      removedIds,
      precedingIdsById,
    },
    createPeriodChange(period, { ...lines, [lineType]: edit.allRecords }),
  ];
  return { ...edit, changes };
}

export async function saveLines(
  context,
  periodId,
  lineType,
  inputs,
  { removedIds = [], importRules = [] } = {},
) {
  const { store } = context;
  const { businessId } = store.getPeriod(periodId);

  async function commitEdit(periodRecords, lineInputs, ruleInputs) {
    const lineEdit = planLineEdit(context, periodRecords, lineType, lineInputs);
    const ruleEdit = await planRuleEdit(context, businessId, ruleInputs);
    await store.commitChanges([...lineEdit.changes, ...ruleEdit.changes]);
    return { lineEdit, ruleEdit };
  }

  const previousRecords = await store.readPeriodRecords(periodId);
  const { lineEdit, ruleEdit } = await commitEdit(
    previousRecords,
    { inputs, removedIds },
    { inputs: importRules },
  );

  async function undoEdit() {
    const periodRecords = await store.readPeriodRecords(periodId);
    const precedingIdsById = mapPrecedingIds(previousRecords[lineType], removedIds);
    await commitEdit(
      periodRecords,
      { ...invertEdit(lineEdit, periodRecords[lineType]), precedingIdsById },
      invertEdit(ruleEdit, await readImportRules(context, businessId)),
    );
  }

  return { savedLines: lineEdit.savedRecords, undoChange: () => context.runOperation(undoEdit) };
}

export async function deleteLines(context, periodId, lineType, removedIds) {
  const { undoChange } = await saveLines(context, periodId, lineType, [], { removedIds });
  return { undoChange };
}

/** Returns the records of the period that contains `date`, or of a new draft that would. */
function readRecordsForDate({ store, createId }, businessId, date) {
  const periods = store.listPeriods(businessId);
  const storedPeriod = periods.find(period => isDateInRange(date, period));
  if (storedPeriod) {
    return store.readPeriodRecords(storedPeriod.id);
  }
  const business = store.getBusiness(businessId);
  const range = findFreeRange(business, date, periods);
  return { period: buildDraftPeriod(createId(), business, range, periods) };
}

export async function moveLine(context, periodId, lineType, input) {
  const { store } = context;
  const source = await store.readPeriodRecords(periodId);
  const target = await readRecordsForDate(context, source.period.businessId, input.date);
  const storedLine = source[lineType].find(line => line.id === input.id);

  const addition = { inputs: [{ ...storedLine, ...input }], removedIds: [] };
  const { changes } = planLineEdit(context, target, lineType, addition);
  if (storedLine && target.period.id !== periodId) {
    const removal = { inputs: [], removedIds: [storedLine.id] };
    changes.push(...planLineEdit(context, source, lineType, removal).changes);
  }
  await store.commitChanges(changes);
  return { period: store.getPeriod(target.period.id) };
}
