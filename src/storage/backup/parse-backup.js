import { z } from 'zod/v3';
import { AppError } from '../../lib/app-error';
import { groupBy } from '../../lib/arrays';
import { LINE_TYPES } from '../../lib/schemas/line-fields';
import {
  businessRecordSchema,
  importRuleRecordSchema,
  periodRecordSchema,
  settingsRecordSchema,
  timestampSchema,
} from '../../lib/schemas/record-schemas';
import { countUtf8Bytes } from '../byte-size';
import {
  assertLineCount,
  assertPeriodRange,
  assertUniqueImportKeys,
  assertUniqueValues,
  assertValidLine,
  parseRecord,
} from '../invariants';
import { assertSupportedFormat, getFormatVersion, migrateRecords } from '../migrations';
import { getRuleKey } from '../repositories/import-rules';
import { assertBackupSize, BACKUP_FILE_TYPE } from './backup-format';

const headerSchema = z.object({
  formatVersion: z.number().int().min(1),
  createdAt: timestampSchema,
  isPartial: z.boolean(),
  isIncomplete: z.boolean().default(false),
});

function createNotBackupError() {
  return new AppError(
    'notBackup',
    `fileType must be ${BACKUP_FILE_TYPE}`,
    'This isn’t a Tallyroo backup. Choose a file whose name starts with “Tallyroo-backup”.',
  );
}

function parseFile(text) {
  if (!text.startsWith('{') || !text.includes(`"${BACKUP_FILE_TYPE}"`)) {
    throw createNotBackupError();
  }
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new AppError(
      'backupTruncated',
      `backup is not valid JSON: ${error.message}`,
      'This backup is incomplete. It may have been cut short while it was copied. Download or send it again.',
    );
  }
}

function assertReferences(records, fieldName, ids) {
  const idSet = new Set(ids);
  const orphan = records.find(record => !idSet.has(record[fieldName]));
  if (orphan) {
    throw new Error(
      `${fieldName} of record ${orphan.id} is invalid, received ${orphan[fieldName]}`,
    );
  }
}

/** Migrates each record to the current format and validates its fields. */
function parseContents(file, migrations) {
  const header = parseRecord(headerSchema, file);

  function parseRecords(recordType, records, schema) {
    const migratedRecords = migrateRecords(recordType, records, header.formatVersion, migrations);
    return migratedRecords.map(record => parseRecord(schema, record));
  }

  function parsePeriodRecords(fileRecords) {
    const [period] = parseRecords('periods', [fileRecords.period], periodRecordSchema);
    const periodRecords = { period };
    LINE_TYPES.forEach(lineType => {
      const lines = migrateRecords(
        lineType,
        fileRecords[lineType],
        header.formatVersion,
        migrations,
      );
      lines.forEach(line => assertValidLine(lineType, line));
      periodRecords[lineType] = lines;
    });
    return periodRecords;
  }

  const fileSettings = file.settings === null ? [] : [file.settings];
  return {
    ...header,
    settings: parseRecords('settings', fileSettings, settingsRecordSchema)[0] ?? null,
    businesses: parseRecords('businesses', file.businesses, businessRecordSchema),
    importRules: parseRecords('importRules', file.importRules, importRuleRecordSchema),
    periodRecords: file.periodRecords.map(parsePeriodRecords),
  };
}

function assertInvariants({ businesses, importRules, periodRecords }) {
  const listIds = records => records.map(record => record.id);
  const periods = periodRecords.map(({ period }) => period);
  assertUniqueValues('business id', listIds(businesses));
  assertUniqueValues('period id', listIds(periods));
  assertReferences([...periods, ...importRules], 'businessId', listIds(businesses));

  groupBy(periods, period => period.businessId).forEach(businessPeriods => {
    businessPeriods.forEach(period => assertPeriodRange(period, businessPeriods));
  });
  groupBy(importRules, rule => rule.businessId).forEach(rules => {
    assertUniqueValues('rule id', listIds(rules));
    assertUniqueValues('rule key', rules.map(getRuleKey));
  });
  periodRecords.forEach(({ period, ...lines }) => {
    LINE_TYPES.forEach(lineType => {
      assertLineCount(lineType, lines[lineType]);
      assertUniqueValues('line id', listIds(lines[lineType]));
      assertReferences(lines[lineType], 'periodId', [period.id]);
    });
    assertUniqueImportKeys(lines.transactions);
  });
}

/** Returns the validated contents of a backup file in the current format, or throws an AppError. */
export function parseBackup(text, migrations) {
  // The length is a lower bound of the size, and refuses a huge file without scanning it.
  assertBackupSize(text.length);
  assertBackupSize(countUtf8Bytes(text));
  const file = parseFile(text.trim());
  if (file.fileType !== BACKUP_FILE_TYPE) {
    throw createNotBackupError();
  }
  assertSupportedFormat(file.formatVersion, getFormatVersion(migrations));
  try {
    const backup = parseContents(file, migrations);
    assertInvariants(backup);
    return backup;
  } catch (error) {
    throw new AppError(
      'backupInvalid',
      error.message,
      'Some records in this backup are damaged or have been edited, so nothing was restored. Try another backup.',
    );
  }
}
