import { screen } from '@testing-library/react-native';
import { buildSale } from '../../builders';
import { pressButton } from '../../support/user-actions';
import { HAULAGE, JOINERY, renderSettingsRow } from './settings-setup';

// A limit that 40 sales exceed and 20 do not.
jest.mock('../../../src/storage/backup/backup-format', () => ({
  ...jest.requireActual('../../../src/storage/backup/backup-format'),
  MAX_BACKUP_BYTES: 12_000,
}));

function renderBackup(businesses = [JOINERY, HAULAGE]) {
  return renderSettingsRow('Back up and restore', { businesses });
}

async function shareBackup(buttonName) {
  await pressButton(buttonName);
  await screen.findByText(/^Sharing closed/, { includeHiddenElements: true });
}

function listSharedBusinessNames({ shareText }) {
  return shareText.mock.calls.map(([text]) => JSON.parse(text).businesses.map(({ name }) => name));
}

test('shares every business in one dated file', async () => {
  const { services } = await renderBackup();

  await shareBackup('Back up everything');

  expect(listSharedBusinessNames(services)).toEqual([['Wattle Lane Joinery', 'Redgum Haulage']]);
  expect(services.shareText.mock.lastCall[1]).toEqual({
    fileName: 'Tallyroo-backup-2027-01-08.json',
    mimeType: 'application/json',
  });
});

test('shows the date of a full backup in Settings', async () => {
  await renderBackup();

  await shareBackup('Back up everything');
  await pressButton('Back');

  expect(screen.getByText('Last backup file made 8 Jan 2027')).toBeOnTheScreen();
});

test('shares only the chosen business', async () => {
  const { services } = await renderBackup();

  await pressButton('Back up one business');
  await shareBackup('Redgum Haulage');

  expect(listSharedBusinessNames(services)).toEqual([['Redgum Haulage']]);
});

test.each([
  ['does not count one of two businesses', [JOINERY, HAULAGE], 'None yet'],
  ['counts the only business', [HAULAGE], '8 Jan 2027'],
])('%s as the last full backup', async (_caseName, businesses, expectedText) => {
  await renderBackup(businesses);

  await pressButton('Back up one business');
  await shareBackup('Redgum Haulage');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('records no backup when sharing fails', async () => {
  const { services } = await renderBackup();
  services.shareText.mockRejectedValueOnce(new Error('disk is full'));

  await pressButton('Back up everything');

  expect(await screen.findByText(/^Couldn’t share/)).toBeOnTheScreen();
  expect(screen.getByText('None yet')).toBeOnTheScreen();
});

test('shares nothing when a period cannot be read', async () => {
  const { services } = await renderBackup();
  services.keyValueStore.failNextRead();

  await pressButton('Back up everything');

  expect(await screen.findByText(/no backup was made/)).toBeOnTheScreen();
  expect(services.shareText).not.toHaveBeenCalled();
});

describe('a backup that omits an unreadable period', () => {
  let services;

  beforeEach(async () => {
    ({ services } = await renderBackup());
    const keys = await services.keyValueStore.getAllKeys();
    services.keyValueStore.failKeyReads(keys.find(key => key.includes('transactions')));
    await pressButton('Back up everything');
    await screen.findByText(/no backup was made/);
    await shareBackup('Back up everything');
  });

  test('is not the last full backup', () => {
    expect(screen.getByText('None yet')).toBeOnTheScreen();
  });

  test('is marked incomplete in the preview of a restore', async () => {
    services.setNextPickedFile({ text: services.shareText.mock.lastCall[0] });

    await pressButton('Restore a backup');
    await pressButton('Choose file');

    expect(await screen.findByText(/^It leaves out a period/)).toBeOnTheScreen();
  });
});

describe('a backup over the size limit', () => {
  const periods = [{ transactions: Array.from({ length: 20 }, () => buildSale()) }];

  beforeEach(async () => {
    await renderBackup([JOINERY, HAULAGE].map(business => ({ ...business, periods })));
    await pressButton('Back up everything');
    await shareBackup(/^Wattle Lane Joinery, File 1 of 2/);
  });

  test('is not the last full backup while a file remains', async () => {
    await pressButton('Close');

    expect(screen.getByText('None yet')).toBeOnTheScreen();
  });

  test('is the last full backup once every file has been shared', async () => {
    await pressButton('Redgum Haulage, File 2 of 2 · Not saved yet');
    await screen.findByText('File 2 of 2 · Opened for sharing');
    await pressButton('Close');

    expect(screen.getByText('8 Jan 2027')).toBeOnTheScreen();
  });
});
