import { screen } from '@testing-library/react-native';
import backup from '../../fixtures/format-1-backup.json';
import { pressButton } from '../../support/user-actions';
import { JOINERY, renderSettingsRow } from './settings-setup';

/** The fixture's first business, which has one rule and one period. */
const BACKUP_TEXT = JSON.stringify({
  ...backup,
  businesses: backup.businesses.slice(0, 1),
  importRules: backup.importRules.slice(0, 1),
  periodRecords: backup.periodRecords.slice(0, 1),
});

let services, readStoredRecords;

beforeEach(async () => {
  ({ services, readStoredRecords } = await renderSettingsRow('Back up and restore', {
    businesses: [JOINERY],
  }));
});

async function chooseFile() {
  await pressButton('Restore a backup');
  await pressButton('Choose file');
}

function chooseText(text) {
  services.setNextPickedFile({ name: 'backup.json', text });
  return chooseFile();
}

test('keeps asking for a file after the picker is cancelled', async () => {
  await chooseFile();

  expect(screen.getByRole('button', { name: 'Choose file' })).toBeOnTheScreen();
});

test('refuses a file over 50 MB without reading it', async () => {
  const readText = jest.fn();
  services.pickFile.mockResolvedValueOnce({ name: 'video.mp4', sizeBytes: 52_428_801, readText });

  await chooseFile();

  expect(screen.getByText(/This file is over 50 MB/)).toBeOnTheScreen();
  expect(readText).not.toHaveBeenCalled();
});

test.each([
  ['a CSV file', 'Date,Amount', /isn’t a Tallyroo backup/],
  ['a truncated backup', BACKUP_TEXT.slice(0, -40), /backup is incomplete/],
  ['a newer format', JSON.stringify({ ...backup, formatVersion: 99 }), /newer version/],
])('says why it refuses %s', async (_caseName, text, expectedMessage) => {
  await chooseText(text);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('shows a busy state while it reads the file', async () => {
  const readText = () => new Promise(() => {});
  services.pickFile.mockResolvedValueOnce({ name: 'backup.json', sizeBytes: 1000, readText });

  await chooseFile();

  expect(screen.getByRole('button', { name: 'Checking the file' })).toBeBusy();
});

describe('a backup of another business', () => {
  beforeEach(() => chooseText(BACKUP_TEXT));

  test('is previewed as an addition', async () => {
    expect(await screen.findByText('Will be added')).toBeOnTheScreen();
    expect(screen.getByText('1 business on this phone won’t be touched.')).toBeOnTheScreen();
  });

  test('is stored beside the business on the phone', async () => {
    await pressButton('Restore');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
    expect((await readStoredRecords()).businesses).toHaveLength(2);
  });

  test('changes nothing when the disk fills during the restore', async () => {
    const expectedRecords = await readStoredRecords();
    services.keyValueStore.fillDiskAfterWrites(2);

    await pressButton('Restore');

    expect(await screen.findByText(/nothing was changed/)).toBeOnTheScreen();
    expect(await readStoredRecords()).toEqual(expectedRecords);
  });
});

describe('a backup that lacks one of the two sales on the phone', () => {
  const readStoredSales = async () => (await readStoredRecords()).periods[0].transactions;

  beforeEach(async () => {
    await pressButton('Back up everything');
    await screen.findByText(/^Sharing closed/);
    const olderBackup = JSON.parse(services.shareText.mock.lastCall[0]);
    olderBackup.periodRecords[0].transactions.pop();
    await chooseText(JSON.stringify(olderBackup));
  });

  test('is previewed with the period and what it loses', async () => {
    expect(await screen.findByText('Oct–Dec 2026 · Wattle Lane Joinery')).toBeOnTheScreen();
    expect(screen.getByText('Loses 1 entry.')).toBeOnTheScreen();
  });

  test('replaces nothing after Cancel', async () => {
    await pressButton('Restore');
    await pressButton('Cancel');

    expect(await readStoredSales()).toHaveLength(2);
  });

  test('replaces the sales after confirmation', async () => {
    await pressButton('Restore');
    await pressButton('Replace');

    expect(await screen.findByText('Restored 1 business')).toBeOnTheScreen();
    expect(await readStoredSales()).toHaveLength(1);
  });
});
