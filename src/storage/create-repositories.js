import { createRecordStore } from './create-record-store';
import { createStorage } from './create-storage';
import { createTaskQueue } from './create-task-queue';
import { isValidPage } from './is-valid-page';
import { MIGRATIONS } from './migrations';
import { createBackupFiles } from './backup/create-backup-files';
import { previewRestore, restoreBackup } from './backup/restore-backup';
import { deleteBusiness, saveBusiness } from './repositories/businesses';
import { deleteImportRule, loadImportRules, saveImportRule } from './repositories/import-rules';
import { loadLines, readLines, readRecentLines } from './repositories/line-reads';
import { deleteLines, moveLine, saveLines } from './repositories/line-writes';
import { openRecords } from './repositories/open-records';
import {
  acknowledgeDamage,
  createPeriod,
  deletePeriod,
  finalisePeriod,
  reopenPeriod,
  updatePeriod,
} from './repositories/periods';
import { deleteAllData, updateSettings } from './repositories/settings';

/**
 * Returns the app's only access to records. Operations run one at a time, each write is one
 * commit, and state changes only after that commit is stored.
 */
export function createRepositories({
  keyValueStore,
  rateTable,
  getNow,
  createId,
  onCorruptDocument,
  migrations = MIGRATIONS,
}) {
  const storage = createStorage(keyValueStore, { onCorruptDocument, isValidPage, migrations });
  const store = createRecordStore(storage);
  const enqueueTask = createTaskQueue();
  const context = {
    storage,
    store,
    rateTable,
    migrations,
    getNow,
    createId,
    runOperation,
    unreadablePeriodIds: new Set(),
  };
  let isOpen = false;

  function runOperation(operation) {
    return enqueueTask(async () => {
      try {
        if (!isOpen) {
          await openRecords(context);
          isOpen = true;
        }
        return await operation();
      } finally {
        store.evictUnreferencedLines();
      }
    });
  }

  function bindOperation(operation) {
    return (...args) => runOperation(() => operation(context, ...args));
  }

  return {
    getState: store.getState,
    subscribeToState: store.subscribeToState,
    openRecords: () => runOperation(store.getState),
    updateSettings: bindOperation(updateSettings),
    deleteAllData: bindOperation(deleteAllData),
    readDamagedText: () => runOperation(storage.readQuarantinedText),

    saveBusiness: bindOperation(saveBusiness),
    deleteBusiness: bindOperation(deleteBusiness),

    createPeriod: bindOperation(createPeriod),
    updatePeriod: bindOperation(updatePeriod),
    finalisePeriod: bindOperation(finalisePeriod),
    reopenPeriod: bindOperation(reopenPeriod),
    deletePeriod: bindOperation(deletePeriod),
    acknowledgeDamage: bindOperation(acknowledgeDamage),

    /** Every call, even one that rejects, needs its own `releaseLines` call. */
    loadLines(periodId) {
      store.changeReferenceCount(periodId, 1);
      return runOperation(() => loadLines(context, periodId));
    },
    releaseLines(periodId) {
      store.changeReferenceCount(periodId, -1);
      return enqueueTask(store.evictUnreferencedLines);
    },
    readLines: bindOperation(readLines),
    readRecentLines: bindOperation(readRecentLines),
    saveLines: bindOperation(saveLines),
    deleteLines: bindOperation(deleteLines),
    moveLine: bindOperation(moveLine),

    loadImportRules: bindOperation(loadImportRules),
    saveImportRule: bindOperation(saveImportRule),
    deleteImportRule: bindOperation(deleteImportRule),

    createBackupFiles: bindOperation(createBackupFiles),
    previewRestore: bindOperation(previewRestore),
    restoreBackup: bindOperation(restoreBackup),
  };
}
