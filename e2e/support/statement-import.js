import { openFileChooser } from './files';
import { clickButton } from './navigation';

/** Goes from a period's workspace to the import screen, and returns its open file chooser. */
export async function openImport(page) {
  await clickButton(page, 'Period options');
  return openFileChooser(page, 'Import bank statement');
}

export async function chooseStatement(page, text, name = 'statement.csv') {
  const chooser = await openImport(page);
  await chooser.setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(text) });
}
