import { AppError } from '../lib/app-error';

/**
 * The migration at index 0 converts format 1 to format 2, and so on. Each is a function
 * `(recordType, record) => record`. Append only: a released migration is never edited.
 */
export const MIGRATIONS = [];

export function getFormatVersion(migrations) {
  return migrations.length + 1;
}

export function assertSupportedFormat(formatVersion, supportedVersion) {
  if (formatVersion > supportedVersion) {
    throw new AppError(
      'newerFormat',
      `formatVersion must be at most ${supportedVersion}, received ${formatVersion}`,
      'These records were saved by a newer version of Tallyroo. Update the app to open them. Nothing has been changed.',
    );
  }
}

/** Converts stored or backed-up `records` from `formatVersion` to the current format. */
export function migrateRecords(recordType, records, formatVersion, migrations) {
  return migrations
    .slice(formatVersion - 1)
    .reduce(
      (olderRecords, migrateRecord) =>
        olderRecords.map(record => migrateRecord(recordType, record)),
      records,
    );
}
