import { AppError } from '../../lib/app-error';
import { sumBy } from '../../lib/arrays';
import { countRecords } from '../../lib/backup/record-counts';
import { listReplacedPeriods } from '../../lib/backup/replaced-periods';
import { LINE_TYPES } from '../../lib/schemas/line-fields';
import { getImportRuleCollection, getLineCollection } from '../collections';
import { addLineTotals, createSettingsChange, listPeriodDeletionChanges } from '../record-changes';
import { fillMissingFuelRates } from '../repositories/missing-fuel-rates';
import { parseBackup } from './parse-backup';
import { reconcileDerivedFields } from './reconcile-derived-fields';

function assertNoIdCollision(backup, storedPeriods) {
  const backupPeriods = backup.periodRecords.map(({ period }) => period);
  const businessIdsByPeriodId = new Map(
    storedPeriods.map(({ id, businessId }) => [id, businessId]),
  );
  const collidingPeriod = backupPeriods.find(
    ({ id, businessId }) => (businessIdsByPeriodId.get(id) ?? businessId) !== businessId,
  );
  if (collidingPeriod) {
    throw new AppError(
      'backupConflict',
      `period id ${collidingPeriod.id} belongs to another stored business`,
      'A period in this backup belongs to a different business on this phone, so nothing was restored.',
    );
  }
}

function describeBusiness(business, backup, storedBusinesses, replacedPeriods) {
  const storedBusiness = storedBusinesses.find(({ id }) => id === business.id);
  const storedPeriods = replacedPeriods.filter(period => period.businessId === business.id);
  const fileRecords = backup.periodRecords.filter(
    ({ period }) => period.businessId === business.id,
  );
  const countFileLines = lines => sumBy(LINE_TYPES, lineType => lines[lineType].length);

  return {
    id: business.id,
    name: business.name,
    periodCount: fileRecords.length,
    lineCount: sumBy(fileRecords, countFileLines),
    replaces: storedBusiness ? { name: storedBusiness.name, ...countRecords(storedPeriods) } : null,
  };
}

/**
 * Validates `text` and returns `{ createdAt, businesses, keptBusinessCount, backup }`.
 * A business is `{ id, name, periodCount, lineCount, replaces }`, where `replaces` has the name
 * and counts of what the phone would lose, or is null for a business that the phone lacks.
 */
export function previewRestore({ store, migrations }, text) {
  const backup = parseBackup(text, migrations);
  const state = store.getState();
  assertNoIdCollision(backup, state.periods);
  const replacedPeriods = listReplacedPeriods(backup, state.periods);
  const businesses = backup.businesses.map(business =>
    describeBusiness(business, backup, state.businesses, replacedPeriods),
  );
  const replacedCount = businesses.filter(business => business.replaces).length;
  return {
    createdAt: backup.createdAt,
    businesses,
    keptBusinessCount: state.businesses.length - replacedCount,
    backup,
  };
}

function mergeSettings(storedSettings, { settings, createdAt, isIncomplete }) {
  if (settings === null) {
    return storedSettings;
  }
  return {
    disclaimerAccepted: storedSettings.disclaimerAccepted || settings.disclaimerAccepted,
    roundSummary: settings.roundSummary,
    lastBackupAt: storedSettings.lastBackupAt ?? (isIncomplete ? null : createdAt),
  };
}

export async function restoreBackup(context, { backup }) {
  const { settings, periods } = context.store.getState();
  assertNoIdCollision(backup, periods);
  const periodRecords = backup.periodRecords.map(fileRecords =>
    reconcileDerivedFields(fileRecords, context.rateTable),
  );
  await context.store.commitChanges([
    createSettingsChange(mergeSettings(settings, backup)),
    { collection: 'businesses', records: backup.businesses },
    ...backup.businesses.map(business => ({
      collection: getImportRuleCollection(business.id),
      clearsCollection: true,
      records: backup.importRules.filter(rule => rule.businessId === business.id),
    })),
    ...listPeriodDeletionChanges(listReplacedPeriods(backup, periods)),
    { collection: 'periods', records: periodRecords.map(addLineTotals) },
    ...periodRecords.flatMap(({ period, ...lines }) =>
      LINE_TYPES.map(lineType => ({
        collection: getLineCollection(lineType, period),
        records: lines[lineType],
      })),
    ),
  ]);
  await fillMissingFuelRates(context);
}
