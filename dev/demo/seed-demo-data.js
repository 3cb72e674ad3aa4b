import { createRepositories } from '../../src/storage/create-repositories';
import { buildBookkeeperDemo } from './bookkeeper-demo';
import { buildExtremeDemo } from './extreme-demo';
import { buildSizedDemo } from './sized-demo';
import { buildStandardDemo } from './standard-demo';

const DEMO_BUILDERS = new Map([
  ['standard', buildStandardDemo],
  ['bookkeeper', buildBookkeeperDemo],
  ['extreme', buildExtremeDemo],
  ['small', () => buildSizedDemo(300)],
  ['large', () => buildSizedDemo(10_000)],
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

/** Stores `[{ business, periods }]`, where `periods` comes from `buildPeriods`. */
export async function seedBusinesses(repositories, businessSeeds) {
  for (const { business, periods } of businessSeeds) {
    const { id } = await repositories.saveBusiness({ ...BUSINESS_DEFAULTS, ...business });
    for (const period of periods) {
      await seedPeriod(repositories, id, period);
    }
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
  await seedBusinesses(repositories, buildDemo());
}
