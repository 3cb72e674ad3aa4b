import { AppError } from '../../lib/app-error';

/** The value of `fileType`, the first field of every backup file. */
export const BACKUP_FILE_TYPE = 'tallyroo-backup';
export const MAX_BACKUP_BYTES = 50 * 1024 * 1024;

export function assertBackupSize(sizeBytes) {
  if (sizeBytes > MAX_BACKUP_BYTES) {
    throw new AppError(
      'backupTooLarge',
      `sizeBytes must be at most ${MAX_BACKUP_BYTES}, received ${sizeBytes}`,
      'This file is over 50 MB, and a Tallyroo backup never is. Choose another file.',
    );
  }
}
