import { downloadFile, openFileChooser } from './files';
import { clickButton, clickTab } from './navigation';

export async function openSettingsRow(page, name) {
  await clickTab(page, 'Settings');
  await clickButton(page, name);
}

/** Goes from a tab to the backup screen, and returns the download as `{ name, mimeType, buffer }`. */
export async function downloadBackup(page) {
  await openSettingsRow(page, 'Back up and restore');
  const file = await downloadFile(page, 'Back up everything');
  await page.getByText(/^Tallyroo made the file/).waitFor();
  return { ...file, mimeType: 'application/json' };
}

/** Goes from the backup screen to the restore screen, and picks `file`. */
export async function chooseBackupFile(page, file) {
  await clickButton(page, 'Restore a backup');
  const chooser = await openFileChooser(page, 'Choose file');
  await chooser.setFiles(file);
}
