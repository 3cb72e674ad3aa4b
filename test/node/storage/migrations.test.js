// The format-1 fixtures stand for data on users' phones. Never regenerate them.
import { LINE_TYPES } from '../../../src/lib/schemas/line-fields';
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
  test('opens with every field of every record', async () => {
    const { repositories } = await openFixture();

    const { importRules, ...records } = await readAllRecords(repositories);

    expect({ ...records, importRules: importRules.flat() }).toMatchObject({
      settings: { disclaimerAccepted: true, roundSummary: false },
      businesses: backupFixture.businesses,
      periods: backupFixture.periodRecords.map(({ period }) => period),
      lines: backupFixture.periodRecords.map(({ period, ...lines }) => lines),
      importRules: backupFixture.importRules,
    });
  });

  test('opens with the totals of its lines', async () => {
    const { repositories } = await openFixture();

    const { periods } = await readAllRecords(repositories);

    expect(periods.slice(0, 2).map(period => period.lineTotals.labelCents)).toEqual([
      { G1: 110_00, '1A': 110_00, '1B': 0, '5B': 0, '7C': 0, '7D': 53_70 },
      { G1: 2019_40, '1A': 167_00, '1B': 14_80, '5B': 60_00, '7C': 70_00, '7D': 368_38 },
    ]);
  });

  test('is migrated exactly once', async () => {
    const { keyValueStore } = await openFixture({ migrations });

    expect(await readDescriptionAfterRestart(keyValueStore)).toBe('Kitchen shelves (migrated)');
  });
});

// These fail when a stored field changes without a migration. Point them at the newest fixtures.
describe('the current format', () => {
  test('backs up the store fixture as the backup fixture', async () => {
    const { repositories } = await openStoreFixture({ getNow: () => backupFixture.createdAt });

    const [{ text }] = await repositories.createBackupFiles();

    expect(JSON.parse(text)).toEqual(backupFixture);
  });

  test('restores the backup fixture with the totals of the store fixture', async () => {
    const restored = await restoreBackupFixture();
    const stored = await openStoreFixture();

    expect(restored.repositories.getState().periods).toEqual(
      stored.repositories.getState().periods,
    );
  });

  test.each(LINE_TYPES)('saves %s with the fields that the fixtures have', async lineType => {
    const { repositories } = await openStoreFixture();
    const [line] = backupFixture.periodRecords[1][lineType];

    const { savedLines } = await repositories.saveLines(line.periodId, lineType, [line]);

    expect(savedLines).toEqual([line]);
  });
});

test('a format 1 store keeps its quarantined text through a migration', async () => {
  const { repositories } = await openStoreFixture({ migrations });

  expect(await repositories.readDamagedText()).toContain('[{"kind":"sale","descr');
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
