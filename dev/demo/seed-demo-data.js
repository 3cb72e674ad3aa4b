import { createRepositories } from '../../src/storage/create-repositories';
import { buildBookkeeperDemo } from './bookkeeper-demo';
import { buildExtremeDemo } from './extreme-demo';
import { buildLargeDemo } from './large-demo';
import { buildStandardDemo } from './standard-demo';

const DEMO_BUILDERS = new Map([
  ['standard', buildStandardDemo],
  ['bookkeeper', buildBookkeeperDemo],
  ['extreme', buildExtremeDemo],
  ['large', buildLargeDemo],
  ['empty', () => []],
]);

const BUSINESS_DEFAULTS = {
  abn: null,
  gstBasis: 'cash',
  cycle: 'quarterly',
  withholdingCycle: 'quarterly',
};

async function seedPeriod(repositories, businessId, { range, changes, lines, isFinalised }) {
  const period = await repositories.createPeriod({ businessId, ...range });
  if (changes) {
    await repositories.updatePeriod(period.id, { ...changes, isInstalmentCarriedForward: false });
  }
  for (const [lineType, inputs] of Object.entries(lines)) {
    await repositories.saveLines(period.id, lineType, inputs);
  }
  if (isFinalised) {
    await repositories.finalisePeriod(period.id);
  }
}

/** Stores the demo set `demoName` and accepts the disclaimer, unless the store has a business. */
export async function seedDemoData(demoName, { keyValueStore, getNow, createId }, rateTable) {
  const buildDemo = DEMO_BUILDERS.get(demoName);
  if (!buildDemo) {
    const demoNames = [...DEMO_BUILDERS.keys()].join(', ');
    throw new Error(`demoName must be one of ${demoNames}, received ${demoName}`);
  }
  const repositories = createRepositories({
    keyValueStore,
    rateTable,
    getNow,
    createId,
    onCorruptDocument: console.error,
  });
  await repositories.openRecords();
  if (repositories.getState().businesses.length > 0) {
    return;
  }
  await repositories.updateSettings({ disclaimerAccepted: true });
  for (const { business, periods } of buildDemo()) {
    const { id } = await repositories.saveBusiness({ ...BUSINESS_DEFAULTS, ...business });
    for (const period of periods) {
      await seedPeriod(repositories, id, period);
    }
  }
}
