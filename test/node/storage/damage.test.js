import { buildFuelEntry } from '../../builders';
import { DECEMBER_QUARTER, SEPTEMBER_QUARTER } from '../../fixtures/period-ranges';
import {
  buildSaleInputs,
  listKeys,
  openWithPeriod,
  readAllRecords,
  restartRepositories,
  SALE_INPUT,
} from './repository-setup';

const TRUNCATED_TEXT = '[{"id":"sale","description":"Kitch';

let seed;

beforeEach(async () => {
  seed = await openWithPeriod();
  // The first page holds 150 of these sales and the second holds 10.
  await seed.saveTransactions(buildSaleInputs(160));
});

/** Replaces the value of each key with `text`, or removes the key when `text` is null. */
async function restartWithDamage(keys, text = TRUNCATED_TEXT) {
  const damagedStore = seed.keyValueStore.restartProcess();
  if (text === null) {
    await damagedStore.multiRemove(keys);
  } else {
    await damagedStore.multiSet(keys.map(key => [key, text]));
  }
  return restartRepositories(damagedStore);
}

function damageFirstPage(collection, text) {
  return restartWithDamage(listKeys(seed.keyValueStore, `:${collection}`).slice(0, 1), text);
}

function damageBothCopies(collection, text) {
  return restartWithDamage(listKeys(seed.keyValueStore, collection), text);
}

async function editStoredText(key, pattern, replacement) {
  const text = await seed.keyValueStore.getItem(key);
  return restartWithDamage([key], text.replace(pattern, replacement));
}

describe.each([
  ['unparseable', TRUNCATED_TEXT],
  ['empty', ''],
  ['not an array', '{"id":"sale"}'],
  ['an array of other records', '[{"id":"sale"}]'],
  ['missing', null],
])('a line page that is %s', (_, text) => {
  test('leaves the other pages readable', async () => {
    const { repositories } = await damageFirstPage('transactions', text);

    expect((await repositories.loadLines(seed.periodId)).transactions).toHaveLength(10);
  });

  test('is reported once', async () => {
    const { repositories, onCorruptDocument } = await damageFirstPage('transactions', text);

    await repositories.readLines(seed.periodId);
    await repositories.readLines(seed.periodId);

    expect(onCorruptDocument).toHaveBeenCalledTimes(1);
  });

  test('durably marks the period and corrects its totals', async () => {
    const damaged = await damageFirstPage('transactions', text);
    await damaged.repositories.loadLines(seed.periodId);

    const { repositories } = await restartRepositories(damaged.keyValueStore);

    expect(repositories.getState().periods).toMatchObject([
      { hasDamagedRecords: true, lineTotals: { labelCents: { '1A': 100_00 } } },
    ]);
  });
});

describe('quarantined text', () => {
  test('is null when nothing is damaged', async () => {
    expect(await seed.repositories.readDamagedText()).toBeNull();
  });

  test('survives the next save to its collection', async () => {
    const { repositories } = await damageFirstPage('transactions');

    await repositories.saveLines(seed.periodId, 'transactions', [SALE_INPUT]);

    expect(await repositories.readDamagedText()).toContain(TRUNCATED_TEXT);
  });

  test('is stored on a retry when its first write fails', async () => {
    const { repositories, keyValueStore } = await damageFirstPage('transactions');
    keyValueStore.failNextWrite();
    await expect(repositories.readLines(seed.periodId)).rejects.toThrow('disk is full');

    await repositories.readLines(seed.periodId);

    expect(await repositories.readDamagedText()).toContain(TRUNCATED_TEXT);
  });

  test('is removed by deleteAllData', async () => {
    const { repositories, keyValueStore } = await damageFirstPage('businesses');

    await repositories.deleteAllData();

    expect(JSON.stringify(keyValueStore.listDurableEntries())).not.toContain('Kitch');
  });
});

test('acknowledging damage clears hasDamagedRecords of a finalised period permanently', async () => {
  await seed.repositories.finalisePeriod(seed.periodId);
  const { repositories } = await damageFirstPage('transactions');
  await repositories.readLines(seed.periodId);

  await repositories.acknowledgeDamage(seed.periodId);
  await repositories.readLines(seed.periodId);

  expect(repositories.getState().periods[0].hasDamagedRecords).toBe(false);
});

test('a lost line key marks its period at start-up', async () => {
  const { repositories } = await damageFirstPage('transactions', null);

  expect(repositories.getState().periods[0].hasDamagedRecords).toBe(true);
});

describe.each([
  ['unparseable', TRUNCATED_TEXT],
  ['missing', null],
])('when %s', (_, text) => {
  test('the businesses page is recovered from its replica', async () => {
    const { repositories } = await damageFirstPage('businesses', text);

    expect(repositories.getState().businesses).toEqual(seed.repositories.getState().businesses);
  });

  test('the periods page is recovered with its status and instalment', async () => {
    const instalment = { instalmentMethod: 'amount', notionalAmount: 1200_00 };
    await seed.repositories.updatePeriod(seed.periodId, instalment);
    await seed.repositories.finalisePeriod(seed.periodId);

    const { repositories } = await damageFirstPage('periods', text);

    expect(repositories.getState().periods).toEqual([
      { ...seed.getPeriod(), hasDamagedRecords: true },
    ]);
  });

  test('both copies of a business are rebuilt for the periods that refer to it', async () => {
    const { repositories } = await damageBothCopies('businesses', text);

    expect(repositories.getState().businesses).toMatchObject([
      { id: seed.businessId, name: 'Recovered business 1', cycle: 'quarterly' },
    ]);
  });

  test('both copies of a period are rebuilt from the lines that refer to it', async () => {
    const { repositories } = await damageBothCopies('periods', text);

    expect(repositories.getState().periods).toMatchObject([
      {
        id: seed.periodId,
        businessId: seed.businessId,
        ...DECEMBER_QUARTER,
        hasDamagedRecords: true,
        lineTotals: { labelCents: { '1A': 1600_00 } },
      },
    ]);
  });

  describe.each([
    ['the primary manifest', ['tallyroo-manifest']],
    ['both manifests', ['tallyroo-manifest', 'tallyroo-manifest-replica']],
  ])('recovering %s', (_name, manifestKeys) => {
    test('keeps every record, also after the next save', async () => {
      const damaged = await restartWithDamage(manifestKeys, text);
      await damaged.repositories.updateSettings({});

      const { repositories } = await restartRepositories(damaged.keyValueStore);

      expect(await readAllRecords(repositories)).toEqual(await readAllRecords(seed.repositories));
    });

    test('does not recover deleted records whose pages are still stored', async () => {
      seed.keyValueStore.multiRemove = () => Promise.reject(new Error('disk I/O error'));
      await seed.repositories.deleteBusiness(seed.businessId);

      const { repositories } = await restartWithDamage(manifestKeys, text);

      expect(repositories.getState()).toMatchObject({ businesses: [], periods: [] });
    });
  });
});

test('recovering the primary manifest ignores the pages of an interrupted commit', async () => {
  seed.keyValueStore.killProcessAfterWrites(1);
  await expect(
    seed.repositories.createPeriod({ businessId: seed.businessId, ...SEPTEMBER_QUARTER }),
  ).rejects.toThrow('terminated');

  const { repositories } = await restartWithDamage(['tallyroo-manifest']);

  expect(repositories.getState().periods).toHaveLength(1);
});

test('a manifest with an altered commit number rolls back no committed page', async () => {
  const { repositories } = await editStoredText('tallyroo-manifest', /Number":\d+/, 'Number":1');

  await repositories.updateSettings({});

  expect(await readAllRecords(repositories)).toEqual(await readAllRecords(seed.repositories));
});

test('an altered line marks its period and corrects the totals', async () => {
  const [key] = listKeys(seed.keyValueStore, 'transactions');
  const { repositories } = await editStoredText(key, '"gstCents":1000', '"gstCents":9000');

  await repositories.readLines(seed.periodId);

  expect(repositories.getState().periods).toMatchObject([
    { hasDamagedRecords: true, lineTotals: { labelCents: { '1A': 1680_00 } } },
  ]);
});

test('an unrelated key does not hide the loss of a page', async () => {
  await seed.keyValueStore.setItem('unrelated', 'value');

  const { repositories } = await damageFirstPage('periods', null);

  expect(repositories.getState().periods).toHaveLength(1);
});

test('a damaged fuel page that start-up reads marks its period', async () => {
  const entryWithoutRate = buildFuelEntry({ date: '2035-01-01' });
  await seed.repositories.saveLines(seed.periodId, 'fuelEntries', [entryWithoutRate]);

  const { repositories } = await damageFirstPage('fuelEntries');

  expect(repositories.getState().periods[0].hasDamagedRecords).toBe(true);
});
