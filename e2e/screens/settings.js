import { chooseBackupFile, downloadBackup, openSettingsRow } from '../support/backup';
import { clickButton, clickTab } from '../support/navigation';

async function openSettingsTab(page, rowName, tabName) {
  await openSettingsRow(page, rowName);
  await clickTab(page, tabName);
}

/** Previews a backup that lacks the last period, and three transactions of the first. */
async function previewOlderBackup(page) {
  const file = await downloadBackup(page);
  const backup = JSON.parse(file.buffer);
  backup.periodRecords.pop();
  backup.periodRecords[0].transactions.splice(0, 3);
  await chooseBackupFile(page, { ...file, buffer: Buffer.from(JSON.stringify(backup)) });
  await page.getByText('Loses 3 entries.').waitFor();
  await page.getByRole('alert').waitFor({ state: 'hidden' });
}

export const screens = [
  { name: 'settings', demo: 'empty', showScreen: page => clickTab(page, 'Settings') },
  {
    name: 'settings-delete-dialog',
    demo: 'standard',
    showScreen: page => openSettingsRow(page, 'Delete all data'),
  },
  { name: 'rates-fuel', demo: 'empty', showScreen: page => openSettingsRow(page, 'Rates') },
  {
    name: 'rates-expired',
    demo: 'empty',
    today: '2027-08-01',
    showScreen: page => openSettingsRow(page, 'Rates'),
  },
  {
    name: 'rates-withholding',
    demo: 'empty',
    showScreen: page => openSettingsTab(page, 'Rates', 'Withholding'),
  },
  {
    name: 'rates-brackets',
    demo: 'empty',
    showScreen: async page => {
      await openSettingsTab(page, 'Rates', 'Withholding');
      await clickButton(page, /^Standard tax tables.*current$/);
    },
  },
  { name: 'rates-gst', demo: 'empty', showScreen: page => openSettingsTab(page, 'Rates', 'GST') },
  { name: 'help-first-bas', demo: 'empty', showScreen: page => openSettingsRow(page, 'Help') },
  {
    name: 'help-label',
    demo: 'empty',
    showScreen: async page => {
      await openSettingsTab(page, 'Help', 'Labels');
      await clickButton(page, /^GST on purchases/);
    },
  },
  {
    name: 'help-not-covered',
    demo: 'empty',
    showScreen: page => openSettingsTab(page, 'Help', 'Not covered'),
  },
  { name: 'backup-shared', demo: 'standard', showScreen: downloadBackup },
  {
    name: 'backup-business-sheet',
    demo: 'extreme',
    showScreen: async page => {
      await openSettingsRow(page, 'Back up and restore');
      await clickButton(page, 'Back up one business');
    },
  },
  {
    name: 'restore-refused',
    demo: 'empty',
    showScreen: async page => {
      await openSettingsRow(page, 'Back up and restore');
      await chooseBackupFile(page, {
        name: 'statement.csv',
        mimeType: 'text/csv',
        buffer: Buffer.from('Date,Amount'),
      });
      await page.getByText('Can’t restore this file').waitFor();
    },
  },
  { name: 'restore-preview', demo: 'standard', showScreen: previewOlderBackup },
];
