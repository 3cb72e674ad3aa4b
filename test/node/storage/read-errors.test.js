import { SEPTEMBER_QUARTER } from '../../fixtures/period-ranges';
import {
  buildSaleInputs,
  BUSINESS_INPUT,
  listKeys,
  openRepositories,
  openWithPeriod,
  restartRepositories,
  restoreText,
  SALE_INPUT,
} from './repository-setup';

let repositories, keyValueStore, periodId, julyPeriodId, pageKey, readTransactions;

beforeEach(async () => {
  const seed = await openWithPeriod();
  ({ repositories, keyValueStore, periodId, readTransactions } = seed);
  // The first page holds 150 of these sales and the second holds 10.
  await seed.saveTransactions(buildSaleInputs(160));
  [pageKey] = listKeys(keyValueStore, 'transactions');
  const { businessId } = seed;
  ({ id: julyPeriodId } = await repositories.createPeriod({ businessId, ...SEPTEMBER_QUARTER }));
});

function saveJulySale() {
  return repositories.saveLines(julyPeriodId, 'transactions', [SALE_INPUT]);
}

test('the first save of a new install can be retried after a read error', async () => {
  ({ repositories, keyValueStore } = await openRepositories());
  keyValueStore.failNextRead();
  await expect(repositories.saveBusiness(BUSINESS_INPUT)).rejects.toThrow('Failed to read');

  await repositories.saveBusiness(BUSINESS_INPUT);

  expect(repositories.getState().businesses).toHaveLength(1);
});

describe('a page that stays unreadable', () => {
  beforeEach(async () => {
    keyValueStore.failKeyReads(pageKey);
    await expect(readTransactions()).rejects.toThrow('Failed to read');
  });

  test('does not block a save to another period', async () => {
    expect((await saveJulySale()).savedLines).toHaveLength(1);
  });

  test('does not block the deletion of its period', async () => {
    await repositories.deletePeriod(periodId);

    expect(listKeys(keyValueStore)).not.toContain(pageKey);
  });

  test('does not block a start-up that checks every period', async () => {
    await keyValueStore.multiRemove(listKeys(keyValueStore, 'manifest'));

    const restarted = await openRepositories({ keyValueStore });

    expect(restarted.repositories.getState().periods).toHaveLength(2);
  });

  test('is named in the refusal of the first backup', async () => {
    await expect(repositories.createBackupFiles()).rejects.toMatchObject({
      userMessage: expect.stringContaining('Couldn’t read Wattle Lane Joinery, Oct–Dec 2026'),
    });
  });

  describe('when the backup is retried', () => {
    let file;

    beforeEach(async () => {
      await expect(repositories.createBackupFiles()).rejects.toThrow('unreadable');
      [file] = await repositories.createBackupFiles();
    });

    test('marks the file name as incomplete', () => {
      expect(file.fileName).toBe('Tallyroo-backup-incomplete-2027-01-08.json');
    });

    test('leaves out only its own period', async () => {
      const otherPhone = await openRepositories();

      await restoreText(otherPhone.repositories, file.text);

      expect(otherPhone.repositories.getState().periods).toMatchObject([SEPTEMBER_QUARTER]);
    });

    test('is not deleted by restoring that file', async () => {
      await restoreText(repositories, file.text);
      keyValueStore.clearFaults();

      expect(await readTransactions()).toHaveLength(160);
    });
  });
});

describe('a key that iOS drops after a read error', () => {
  beforeEach(async () => {
    keyValueStore.failKeyReads(pageKey, { dropsKey: true });
    await expect(readTransactions()).rejects.toThrow('Failed to read');
  });

  test('is not treated as a missing page', async () => {
    await expect(readTransactions()).rejects.toMatchObject({ code: 'restartRequired' });
  });

  test('returns after a restart, because writes are refused until then', async () => {
    await expect(saveJulySale()).rejects.toMatchObject({ code: 'restartRequired' });

    const restarted = await restartRepositories(keyValueStore);

    expect((await restarted.repositories.readLines(periodId)).transactions).toHaveLength(160);
  });
});

test.each([
  'Incorrect encoding of storage file: 10',
  'Failed to read storage file.Error Domain=NSCocoaErrorDomain Code=264 "The file"',
])('the other pages stay readable when iOS cannot decode one: %s', async message => {
  keyValueStore.failKeyReads(pageKey, { message, dropsKey: true });

  expect(await readTransactions()).toHaveLength(10);
});
