import bundledRateTable from '../../../src/data/rate-table.json';
import { createRepositories } from '../../../src/storage/create-repositories';
import { createFakeKeyValueStore } from '../../fakes/create-fake-key-value-store';
import { DECEMBER_QUARTER } from '../../fixtures/period-ranges';

export const NOW = new Date(2027, 0, 8, 12).getTime();
export const BUSINESS_INPUT = { name: 'Wattle Lane Joinery', gstBasis: 'cash', cycle: 'quarterly' };
export const SALE_INPUT = {
  kind: 'sale',
  description: 'Kitchen shelves',
  amount: 110_00,
  includesGst: true,
  gstStatus: 'taxable',
  date: '2026-11-16',
};
export const RULE_INPUT = {
  payeeKey: 'timber yard',
  payeeName: 'Timber Yard',
  direction: 'out',
  categoryId: 'tradingStock',
};

/** Ids are `<idPrefix>-1`, `<idPrefix>-2` and so on. */
export async function openRepositories({
  keyValueStore = createFakeKeyValueStore(),
  idPrefix = 'id',
  ...options
} = {}) {
  let idCount = 0;
  const onCorruptDocument = jest.fn();
  const repositories = createRepositories({
    keyValueStore,
    rateTable: bundledRateTable,
    getNow: () => NOW,
    createId: () => `${idPrefix}-${(idCount += 1)}`,
    onCorruptDocument,
    ...options,
  });
  await repositories.openRecords();
  return { repositories, keyValueStore, onCorruptDocument };
}

export function restartRepositories(keyValueStore, options) {
  const restartedStore = keyValueStore.restartProcess();
  return openRepositories({ keyValueStore: restartedStore, idPrefix: 'restarted', ...options });
}

/** Opens repositories that hold one business and its October to December 2026 draft. */
export async function openWithPeriod(options) {
  const setup = await openRepositories(options);
  const { repositories } = setup;
  const { id: businessId } = await repositories.saveBusiness(BUSINESS_INPUT);
  const { id: periodId } = await repositories.createPeriod({ businessId, ...DECEMBER_QUARTER });
  return {
    ...setup,
    businessId,
    periodId,
    getPeriod: () => repositories.getState().periods.find(period => period.id === periodId),
    readTransactions: async () => (await repositories.readLines(periodId)).transactions,
    saveTransactions: (inputs, saveOptions) =>
      repositories.saveLines(periodId, 'transactions', inputs, saveOptions),
  };
}

export function buildSaleInputs(count, overrides) {
  return Array.from({ length: count }, () => ({ ...SALE_INPUT, ...overrides }));
}

export async function readAllRecords(repositories) {
  const { settings, businesses, periods } = repositories.getState();
  return {
    settings,
    businesses,
    periods,
    lines: await Promise.all(periods.map(({ id }) => repositories.readLines(id))),
    importRules: await Promise.all(businesses.map(({ id }) => repositories.loadImportRules(id))),
  };
}

export function listKeys(keyValueStore, keyPart = '') {
  const keys = keyValueStore.listDurableEntries().map(([key]) => key);
  return keys.filter(key => key.includes(keyPart));
}

export async function restoreText(repositories, text) {
  await repositories.restoreBackup(await repositories.previewRestore(text));
}
