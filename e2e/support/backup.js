import fs from 'node:fs/promises';
import { clickButton, clickTab } from './navigation';

export async function openSettingsRow(page, name) {
  await clickTab(page, 'Settings');
  await clickButton(page, name);
}

/** Goes from a tab to the backup screen, and returns the download as `{ name, mimeType, buffer }`. */
export async function downloadBackup(page) {
  await openSettingsRow(page, 'Back up and restore');
  const downloadPromise = page.waitForEvent('download');
  await clickButton(page, 'Back up everything');
  const download = await downloadPromise;
  await page.getByRole('alert').waitFor();
  const buffer = await fs.readFile(await download.path());
  return { name: download.suggestedFilename(), mimeType: 'application/json', buffer };
}

/** Goes from the backup screen to the restore screen, and picks `file`. */
export async function chooseBackupFile(page, file) {
  await clickButton(page, 'Restore a backup');
  const chooserPromise = page.waitForEvent('filechooser');
  await clickButton(page, 'Choose file');
  await (await chooserPromise).setFiles(file);
}
