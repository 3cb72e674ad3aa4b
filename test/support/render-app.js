import { act, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../App';
import bundledRateTable from '../../src/data/rate-table.json';
import { createRepositories } from '../../src/storage/create-repositories';
import { createFakeServices } from '../fakes/create-fake-services';
import { pressButton, pressTab } from './user-actions';

const DEFAULT_BUSINESS = {
  name: 'Wattle Lane Joinery',
  abn: null,
  gstBasis: 'cash',
  cycle: 'quarterly',
  withholdingCycle: 'quarterly',
};

const DEFAULT_RANGE = { startDate: '2026-10-01', endDate: '2026-12-31' };

async function openRepositories(services, rateTable) {
  const repositories = createRepositories({ ...services, rateTable, onCorruptDocument: jest.fn() });
  await repositories.openRecords();
  return repositories;
}

async function seedPeriod(repositories, businessId, periodSeed) {
  const { startDate, endDate, status, ...content } = { ...DEFAULT_RANGE, ...periodSeed };
  const {
    transactions = [],
    payRuns = [],
    fuelEntries = [],
    manualEntries = [],
    ...changes
  } = content;
  const period = await repositories.createPeriod({ businessId, startDate, endDate });
  await repositories.updatePeriod(period.id, changes);
  const linesByType = { transactions, payRuns, fuelEntries, manualEntries };
  for (const [lineType, lines] of Object.entries(linesByType)) {
    const inputs = lines.map(({ id, periodId, ...input }) => input);
    await repositories.saveLines(period.id, lineType, inputs);
  }
  if (status === 'finalised') {
    await repositories.finalisePeriod(period.id);
  }
}

/**
 * Stores `businesses`, then renders the whole app. A business has optional fields and `periods`;
 * a period (October to December 2026 by default) has optional fields and arrays of lines.
 */
export async function renderApp({
  businesses = [],
  settings = { disclaimerAccepted: true },
  rateTable = bundledRateTable,
  services = createFakeServices(),
} = {}) {
  const repositories = await openRepositories(services, rateTable);
  await repositories.updateSettings(settings);
  for (const { periods = [], ...fields } of businesses) {
    const business = await repositories.saveBusiness({ ...DEFAULT_BUSINESS, ...fields });
    for (const periodSeed of periods) {
      await seedPeriod(repositories, business.id, periodSeed);
    }
  }
  return launchApp({ services, rateTable });
}

/**
 * Renders the whole app on the content of `services.keyValueStore`. The returned functions read what
 * a restart would find. `readStoredLines(lineType)` reads October to December 2026.
 */
export async function launchApp({
  services = createFakeServices(),
  rateTable = bundledRateTable,
} = {}) {
  services.hideSplashScreen.mockClear();
  render(<App services={services} rateTable={rateTable} />);
  await waitFor(() => expect(services.hideSplashScreen).toHaveBeenCalled());
  await act(async () => {});

  async function readStoredRecords() {
    const { getState, readLines } = await openRepositories(services, rateTable);
    const { settings, businesses, periods } = getState();
    const periodsWithLines = periods.map(async period => ({
      ...period,
      ...(await readLines(period.id)),
    }));
    return { settings, businesses, periods: await Promise.all(periodsWithLines) };
  }
  async function readStoredPeriod(startDate = DEFAULT_RANGE.startDate) {
    const { periods } = await readStoredRecords();
    return periods.find(period => period.startDate === startDate);
  }

  async function readStoredLines(lineType) {
    return (await readStoredPeriod())[lineType];
  }

  return { services, readStoredRecords, readStoredPeriod, readStoredLines };
}

/** Renders the app with one business, and opens the workspace of its October to December 2026. */
export async function renderWorkspace({
  business,
  period = {},
  earlierPeriods = [],
  tab,
  ...options
} = {}) {
  const app = await renderApp({
    businesses: [{ ...business, periods: [...earlierPeriods, period] }],
    ...options,
  });
  await openBusiness(business?.name);
  await pressButton(/^Oct–Dec 2026/);
  await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull());
  if (tab) {
    await pressTab(tab);
  }
  return app;
}

export function openBusiness(name = DEFAULT_BUSINESS.name) {
  return pressButton(new RegExp(`^${name}`));
}
