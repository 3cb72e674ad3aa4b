import { screen } from '@testing-library/react-native';
import { buildManualEntry, buildPayRun } from '../../builders';
import { launchApp, openBusiness, renderApp } from '../../support/render-app';
import { pressButton, pressTab } from '../../support/user-actions';

const DAMAGED_TEXT = '[{"id":"pay","employeeLabel":"Cabinetm';

let services;

beforeEach(async () => {
  const period = {
    manualEntries: [buildManualEntry({ label: '1A', description: 'Pergola' })],
    payRuns: [buildPayRun()],
  };
  ({ services } = await renderApp({ businesses: [{ periods: [period] }] }));
  screen.unmount();
});

async function overwriteValues(keyPrefix, text) {
  const { getAllKeys, multiSet } = services.keyValueStore;
  const keys = (await getAllKeys()).filter(key => key.startsWith(keyPrefix));
  await multiSet(keys.map(key => [key, text]));
}

function findBusinessRow() {
  return screen.findByRole('button', { name: /^Wattle Lane Joinery/ });
}

describe.each([
  ['a read error', () => services.keyValueStore.failReads(), /restart your phone/],
  [
    'a newer format',
    () => overwriteValues('tallyroo-manifest', '{"formatVersion":99}'),
    /newer version of Tallyroo/,
  ],
])('%s at start-up', (_caseName, injectFault, expectedMessage) => {
  beforeEach(injectFault);

  test('is explained instead of Home', async () => {
    await launchApp({ services });

    expect(screen.getByText('Couldn’t open your records')).toBeOnTheScreen();
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('writes nothing, also on a retry', async () => {
    const { writeCount } = services.keyValueStore.getStatistics();

    await launchApp({ services });
    await pressButton('Try again');

    expect(services.keyValueStore.getStatistics().writeCount).toBe(writeCount);
  });
});

test('a retry opens Home once start-up can read', async () => {
  services.keyValueStore.failNextRead();
  await launchApp({ services });

  await pressButton('Try again');

  expect(await findBusinessRow()).toBeOnTheScreen();
});

describe('a damaged page', () => {
  beforeEach(async () => {
    await overwriteValues('tallyroo:payRuns', DAMAGED_TEXT);
    await launchApp({ services });
    // Settings is mounted before the damage is found.
    await pressTab('Settings');
    await pressTab('Home');
    await openBusiness();
    await pressButton(/^Oct–Dec 2026/);
  });

  test('is reported in a toast', async () => {
    expect(
      await screen.findByText(/^Some saved records are damaged.*See Settings/),
    ).toBeOnTheScreen();
  });

  test('leaves the other records of the period readable', async () => {
    expect(await screen.findByText('Pergola')).toBeOnTheScreen();
  });

  test('can be exported from Settings without a restart', async () => {
    await pressButton('Back');
    await pressButton('Back');
    await pressTab('Settings');

    await pressButton('Export damaged records');

    expect(services.shareText).toHaveBeenCalledWith(expect.stringContaining(DAMAGED_TEXT), {
      fileName: 'Tallyroo-damaged-records-2027-01-08.txt',
      mimeType: 'text/plain',
    });
  });
});

describe('a read error in a period', () => {
  beforeEach(async () => {
    await launchApp({ services });
    await openBusiness();
    services.keyValueStore.failReads();
    await pressButton(/^Oct–Dec 2026/);
  });

  test('is shown instead of an empty period', async () => {
    expect(await screen.findByText('Couldn’t read this period')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add' })).toBeNull();
  });

  test('is cleared by a successful retry', async () => {
    services.keyValueStore.clearFaults();

    await pressButton('Try again');

    expect(await screen.findByText('Pergola')).toBeOnTheScreen();
  });
});

describe('a render error', () => {
  let getNowSpy, consoleErrorSpy;

  beforeEach(async () => {
    // React logs every error that a boundary catches.
    consoleErrorSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
    // An invalid clock makes Home throw when it formats today's date.
    getNowSpy = jest.spyOn(services, 'getNow').mockReturnValue(NaN);
    await launchApp({ services });
  });

  afterEach(() => consoleErrorSpy.mockRestore());

  test('shows the recovery screen', () => {
    expect(screen.getByText('Everything you saved is still on your phone.')).toBeOnTheScreen();
  });

  test('is cleared by a successful retry', async () => {
    getNowSpy.mockRestore();

    await pressButton('Try again');

    expect(await findBusinessRow()).toBeOnTheScreen();
  });
});
