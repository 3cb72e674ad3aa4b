import fs from 'node:fs/promises';
import { clickButton } from './navigation';

/** Clicks the button `name`, and returns the download as `{ name, buffer }`. */
export async function downloadFile(page, name) {
  const downloadPromise = page.waitForEvent('download');
  await clickButton(page, name);
  const download = await downloadPromise;
  return { name: download.suggestedFilename(), buffer: await fs.readFile(await download.path()) };
}

/** Clicks the button `name`, and returns the file chooser that it opens. */
export async function openFileChooser(page, name) {
  const chooserPromise = page.waitForEvent('filechooser');
  await clickButton(page, name);
  return chooserPromise;
}
