// The format-1 fixtures stand for data on users' phones. Never regenerate them.
import { MIGRATIONS } from '../../../src/storage/migrations';
import { createFakeKeyValueStore } from '../../fakes/create-fake-key-value-store';
import backupFixture from '../../fixtures/format-1-backup.json';
import storeFixture from '../../fixtures/format-1-store.json';
import {
  listKeys,
  openRepositories,
  readAllRecords,
  restartRepositories,
  restoreText,
} from './repository-setup';

function appendSuffix(recordType, record) {
  return recordType === 'transactions'
    ? { ...record, description: `${record.description} (migrated)` }
    : record;
}

const migrations = [...MIGRATIONS, appendSuffix];

function createFixtureStore() {
  return createFakeKeyValueStore({ entries: Object.entries(storeFixture) });
}

function openStoreFixture(options) {
  return openRepositories({ keyValueStore: createFixtureStore(), ...options });
}

async function restoreBackupFixture(options) {
  const setup = await openRepositories(options);
  await restoreText(setup.repositories, JSON.stringify(backupFixture));
  return setup;
}

async function readDescriptionAfterRestart(keyValueStore) {
  const { repositories } = await restartRepositories(keyValueStore, { migrations });
  const { lines } = await readAllRecords(repositories);
  return lines[0].transactions[0].description;
}

describe.each([
  ['a format 1 store', openStoreFixture],
  ['a format 1 backup', restoreBackupFixture],
])('%s', (_, openFixture) => {
  test('opens with every kind of record', async () => {
    const { repositories } = await openFixture();

    expect(await readAllRecords(repositories)).toMatchObject({
      settings: { disclaimerAccepted: true, roundSummary: false },
      businesses: [{ name: 'Wattle Lane Joinery' }],
      periods: [{ status: 'finalised', lineTotals: { labelCents: { G1: 110_00, '1A': 110_00 } } }],
      lines: [
        {
          transactions: [{ amount: 110_00, gstCents: 10_00 }],
          payRuns: [{ gross: 1450_00 }],
          fuelEntries: [{ litres: 100 }],
          manualEntries: [{ label: '1A', amount: 100_00 }],
        },
      ],
      importRules: [[{ payeeKey: 'timber yard' }]],
    });
  });

  test('is migrated exactly once', async () => {
    const { keyValueStore } = await openFixture({ migrations });

    expect(await readDescriptionAfterRestart(keyValueStore)).toBe('Kitchen shelves (migrated)');
  });
});

test('a migration that is interrupted at any write is applied exactly once', async () => {
  const { writeCount } = (await openStoreFixture({ migrations })).keyValueStore.getStatistics();
  expect(writeCount).toBeGreaterThan(0);

  for (let writeIndex = 0; writeIndex < writeCount; writeIndex += 1) {
    const keyValueStore = createFixtureStore();
    keyValueStore.killProcessAfterWrites(writeIndex);
    await Promise.allSettled([openRepositories({ keyValueStore, migrations })]);

    expect(await readDescriptionAfterRestart(keyValueStore)).toBe('Kitchen shelves (migrated)');
  }
});

test('a migration leaves a damaged page for the quarantine', async () => {
  const keyValueStore = createFixtureStore();
  await keyValueStore.setItem(listKeys(keyValueStore, 'businesses')[0], '[{"name":"Watt');

  const { repositories } = await openRepositories({ keyValueStore, migrations });

  expect(await repositories.readDamagedText()).toContain('[{"name":"Watt');
});

test('a store in a newer format is refused without a write', async () => {
  const keyValueStore = (await openStoreFixture({ migrations })).keyValueStore.restartProcess();

  await expect(openRepositories({ keyValueStore })).rejects.toMatchObject({ code: 'newerFormat' });

  expect(keyValueStore.getStatistics().writeCount).toBe(0);
});
