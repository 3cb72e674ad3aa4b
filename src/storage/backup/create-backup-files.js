import { AppError } from '../../lib/app-error';
import { sumBy } from '../../lib/arrays';
import { toIsoDate } from '../../lib/dates';
import { buildFileName } from '../../lib/file-names';
import { formatPeriodName } from '../../lib/period-dates';
import { countUtf8Bytes } from '../byte-size';
import { getFormatVersion } from '../migrations';
import { readImportRules } from '../repositories/import-rules';
import { BACKUP_FILE_TYPE, MAX_BACKUP_BYTES } from './backup-format';

/** A period is left out, as null, only after a refusal has told the user that it would be. */
async function readBackupPeriod({ store, unreadablePeriodIds }, period) {
  try {
    const periodRecords = await store.readPeriodRecords(period.id);
    unreadablePeriodIds.delete(period.id);
    return periodRecords;
  } catch (error) {
    if (unreadablePeriodIds.has(period.id)) {
      return null;
    }
    unreadablePeriodIds.add(period.id);
    throw new AppError(
      'periodUnreadable',
      `period ${period.id} is unreadable: ${error.message}`,
      `Couldn’t read ${store.getBusiness(period.businessId).name}, ${formatPeriodName(period)}, so no backup was made. Try again. If it still can’t be read, the backup will leave it out.`,
    );
  }
}

/** Serialises one period at a time, so that only one period's lines are in memory as objects. */
async function serialisePeriods(context, periods) {
  const serialisedPeriods = [];
  for (const storedPeriod of periods) {
    const periodRecords = await readBackupPeriod(context, storedPeriod);
    if (periodRecords) {
      const { period, ...lines } = periodRecords;
      const { lineTotals, ...periodFields } = period;
      const text = JSON.stringify({ period: periodFields, ...lines });
      serialisedPeriods.push({ period, text, byteCount: countUtf8Bytes(text) + ','.length });
    }
    context.store.evictUnreferencedLines();
  }
  return serialisedPeriods;
}

function formatBackup({ serialisedPeriods, ...header }) {
  const headerFields = JSON.stringify(header).slice(1, -1);
  const periodTexts = serialisedPeriods.map(({ text }) => text);
  return `{${headerFields},"periodRecords":[${periodTexts.join(',')}]}`;
}

function measureBackup(backup) {
  const headerBytes = countUtf8Bytes(formatBackup({ ...backup, serialisedPeriods: [] }));
  return headerBytes + sumBy(backup.serialisedPeriods, ({ byteCount }) => byteCount);
}

function selectBusiness(backup, business) {
  return {
    ...backup,
    settings: null,
    businesses: [business],
    importRules: backup.importRules.filter(rule => rule.businessId === business.id),
    serialisedPeriods: backup.serialisedPeriods.filter(
      ({ period }) => period.businessId === business.id,
    ),
  };
}

/** Halves one business's backup by period until each part is at most `maxBytes`. */
function splitByPeriod(backup, maxBytes) {
  if (measureBackup(backup) <= maxBytes) {
    return [backup];
  }
  const { serialisedPeriods, businesses } = backup;
  if (serialisedPeriods.length <= 1) {
    const periodNames = serialisedPeriods.map(({ period }) => formatPeriodName(period));
    throw new AppError(
      'periodTooLarge',
      `one period of business ${businesses[0].id} exceeds ${maxBytes} bytes`,
      `${[businesses[0].name, ...periodNames].join(', ')} is too large for a backup file. Share its lines as a CSV instead.`,
    );
  }
  const middleIndex = Math.ceil(serialisedPeriods.length / 2);
  return [serialisedPeriods.slice(0, middleIndex), serialisedPeriods.slice(middleIndex)].flatMap(
    half => splitByPeriod({ ...backup, isPartial: true, serialisedPeriods: half }, maxBytes),
  );
}

function createFile(backup, index, backups) {
  const { isIncomplete } = backup;
  const title = isIncomplete ? 'Tallyroo backup incomplete' : 'Tallyroo backup';
  const businessName = backup.settings ? null : backup.businesses[0].name;
  const fileNumber = backups.length > 1 ? `${index + 1} of ${backups.length}` : '';
  const nameParts = [title, businessName ?? '', toIsoDate(backup.createdAt), fileNumber];
  return {
    fileName: buildFileName(nameParts, 'json'),
    text: formatBackup(backup),
    businessName,
    isIncomplete,
  };
}

/**
 * Returns `[{ fileName, text, businessName, isIncomplete }]` for everything, or for `businessId`
 * alone. Above `maxBytes` there is one file per business, and several for a business that is itself
 * larger. `isIncomplete` is true on every file when an unreadable period was left out.
 */
export async function createBackupFiles(context, { businessId, maxBytes = MAX_BACKUP_BYTES } = {}) {
  const { store, migrations, getNow } = context;
  const state = store.getState();
  const businesses = businessId ? [store.getBusiness(businessId)] : state.businesses;
  const periods = businessId ? store.listPeriods(businessId) : state.periods;
  const ruleLists = await Promise.all(businesses.map(({ id }) => readImportRules(context, id)));
  const serialisedPeriods = await serialisePeriods(context, periods);
  const isIncomplete = serialisedPeriods.length < periods.length;
  const backup = {
    fileType: BACKUP_FILE_TYPE,
    formatVersion: getFormatVersion(migrations),
    createdAt: getNow(),
    isPartial: isIncomplete,
    isIncomplete,
    settings: state.settings,
    businesses,
    importRules: ruleLists.flat(),
    serialisedPeriods,
  };

  const backups =
    businessId || measureBackup(backup) > maxBytes
      ? businesses.flatMap(business => splitByPeriod(selectBusiness(backup, business), maxBytes))
      : [backup];
  return backups.map(createFile);
}
