import {
  buildSaleInputs,
  openWithPeriod,
  restartRepositories,
  SALE_INPUT,
} from './repository-setup';

const MAX_WRITTEN_BYTES = 512 * 1024;

let seed, storedLines, repositories, keyValueStore;

beforeAll(async () => {
  seed = await openWithPeriod();
  const inputs = buildSaleInputs(20_000, { description: '税'.repeat(120) });
  ({ savedLines: storedLines } = await seed.saveTransactions(inputs));
});

beforeEach(async () => {
  ({ repositories, keyValueStore } = await restartRepositories(seed.keyValueStore));
});

async function measureSaveBytes(inputs, options) {
  const { writtenBytes } = keyValueStore.getStatistics();
  await repositories.saveLines(seed.periodId, 'transactions', inputs, options);
  return keyValueStore.getStatistics().writtenBytes - writtenBytes;
}

describe('a period with 20,000 transactions', () => {
  test('survives a restart', async () => {
    const { transactions } = await repositories.readLines(seed.periodId);

    expect(transactions).toHaveLength(20_000);
    expect(transactions).toEqual(storedLines);
  });

  test('refuses one more', async () => {
    await expect(
      repositories.saveLines(seed.periodId, 'transactions', [SALE_INPUT]),
    ).rejects.toMatchObject({
      userMessage:
        'A period can hold up to 20,000 sales and purchases, and this would make 20,001. Nothing was saved.',
    });
  });

  test('writes at most 512 KB to edit, delete or add one line', async () => {
    const byteCounts = [
      await measureSaveBytes([{ id: storedLines[9000].id, amount: 5_50 }]),
      await measureSaveBytes([], { removedIds: [storedLines[0].id] }),
      await measureSaveBytes([SALE_INPUT]),
    ];

    expect(Math.max(...byteCounts)).toBeLessThanOrEqual(MAX_WRITTEN_BYTES);
  });

  test('has none of its lines read at start-up', () => {
    expect(keyValueStore.getStatistics().readBytes).toBeLessThan(2000);
  });

  test('gives autocomplete at most 1,000 lines', async () => {
    expect(await repositories.readRecentLines(seed.businessId, 'transactions')).toHaveLength(1000);
  });
});
