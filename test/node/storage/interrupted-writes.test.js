import { isDeepStrictEqual } from 'node:util';
import { buildFuelEntry, buildPayRun } from '../../builders';
import {
  buildSaleInputs,
  listKeys,
  openWithPeriod,
  readAllRecords,
  restartRepositories,
  restoreText,
  RULE_INPUT,
  SALE_INPUT,
} from './repository-setup';

let seed;

beforeAll(async () => {
  seed = await openWithPeriod();
  const { repositories, periodId, saveTransactions } = seed;
  await saveTransactions([{ ...SALE_INPUT, id: 'sale' }], { importRules: [RULE_INPUT] });
  await repositories.saveLines(periodId, 'payRuns', [buildPayRun()]);
  [seed.backupFile] = await repositories.createBackupFiles();
  await saveTransactions(buildSaleInputs(200));
  await repositories.saveLines(periodId, 'fuelEntries', [buildFuelEntry()]);
});

const ACTIONS = {
  save: ({ saveLines }) => saveLines(seed.periodId, 'transactions', [{ id: 'sale', amount: 5_50 }]),
  'bulk add': ({ saveLines }) =>
    saveLines(seed.periodId, 'transactions', buildSaleInputs(400), {
      importRules: [{ ...RULE_INPUT, payeeKey: 'hardware store' }],
    }),
  move: ({ moveLine }) =>
    moveLine(seed.periodId, 'transactions', { id: 'sale', date: '2027-01-04' }),
  'cascade delete': ({ deleteBusiness }) => deleteBusiness(seed.businessId),
  restore: repositories => restoreText(repositories, seed.backupFile.text),
  'delete all': ({ deleteAllData }) => deleteAllData(),
};

/** Runs `action` once for each of its writes, with `faultName` triggered at that write. */
async function interruptEachWrite(action, faultName) {
  const reference = await restartRepositories(seed.keyValueStore);
  const oldRecords = await readAllRecords(reference.repositories);
  await action(reference.repositories);
  const newRecords = await readAllRecords(reference.repositories);
  expect(isDeepStrictEqual(oldRecords, newRecords)).toBe(false);

  const runs = [];
  const { writeCount } = reference.keyValueStore.getStatistics();
  for (let writeIndex = 0; writeIndex < writeCount; writeIndex += 1) {
    const { repositories, keyValueStore } = await restartRepositories(seed.keyValueStore);
    keyValueStore[faultName](writeIndex);
    const [{ status }] = await Promise.allSettled([action(repositories)]);
    const isCommitted = status === 'fulfilled';
    runs.push({
      repositories,
      keyValueStore,
      expectedRecords: isCommitted ? newRecords : oldRecords,
      uninterruptedStore: isCommitted ? reference.keyValueStore : seed.keyValueStore,
    });
  }
  return runs;
}

describe.each(Object.entries(ACTIONS))('%s', (_, action) => {
  test('is atomic when the process terminates at any write', async () => {
    for (const run of await interruptEachWrite(action, 'killProcessAfterWrites')) {
      const { repositories, onCorruptDocument } = await restartRepositories(run.keyValueStore);

      expect(await readAllRecords(repositories)).toEqual(run.expectedRecords);
      expect(onCorruptDocument).not.toHaveBeenCalled();
    }
  });

  test('is atomic in the running app when the disk fills at any write', async () => {
    for (const run of await interruptEachWrite(action, 'fillDiskAfterWrites')) {
      expect(await readAllRecords(run.repositories)).toEqual(run.expectedRecords);
    }
  });

  test('keeps its outcome when a full disk is freed and a later save succeeds', async () => {
    for (const run of await interruptEachWrite(action, 'fillDiskAfterWrites')) {
      run.keyValueStore.clearFaults();
      await run.repositories.updateSettings({});

      const { repositories } = await restartRepositories(run.keyValueStore);
      expect(await readAllRecords(repositories)).toEqual(run.expectedRecords);
    }
  });

  test('leaves no orphan page after a restart and one more save', async () => {
    const listRecordKeys = store =>
      listKeys(store)
        .filter(key => !key.includes('settings'))
        .sort();

    for (const run of await interruptEachWrite(action, 'killProcessAfterWrites')) {
      const { repositories, keyValueStore } = await restartRepositories(run.keyValueStore);
      await repositories.updateSettings({});

      expect(listRecordKeys(keyValueStore)).toEqual(listRecordKeys(run.uninterruptedStore));
    }
  });
});

test('start-up removes the text that an interrupted delete all left behind', async () => {
  const { repositories, keyValueStore } = await restartRepositories(seed.keyValueStore);
  keyValueStore.multiRemove = () => Promise.reject(new Error('disk I/O error'));
  await repositories.deleteAllData();

  const restarted = await restartRepositories(keyValueStore);

  expect(JSON.stringify(restarted.keyValueStore.listDurableEntries())).not.toMatch(
    /Wattle|Kitchen/,
  );
});
