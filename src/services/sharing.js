import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { AppError } from '../lib/app-error';
import { prepareExportFile } from './cached-files';

// Lengths are in points, 72 to the inch.
const A4_PRINT_OPTIONS = {
  width: 595,
  height: 842,
  // iOS only. Android takes its margins from the `@page` rule of the HTML.
  margins: { top: 42, right: 42, bottom: 42, left: 42 },
  // Android only. Without it, the WebView applies the system font scale to the PDF.
  textZoom: 100,
};

async function assertSharingAvailable() {
  if (!(await isAvailableAsync())) {
    throw new AppError(
      'sharingUnavailable',
      'Sharing.isAvailableAsync returned false',
      'Sharing isn’t available on this device.',
    );
  }
}

/**
 * Shares `text` as a UTF-8 file, and resolves when the sheet closes, also after a cancel. Android
 * reads `mimeType`; iOS derives the type identifier from the extension of `fileName`.
 */
export async function shareText(text, { fileName, mimeType }) {
  await assertSharingAvailable();
  const exportFile = prepareExportFile(fileName);
  exportFile.write(text);
  await shareAsync(exportFile.uri, { mimeType });
}

/** Shares `html` as an A4 PDF, and resolves when the sheet closes, also after a cancel. */
export async function sharePdf(html, { fileName }) {
  await assertSharingAvailable();
  const printResult = await printToFileAsync({ html, ...A4_PRINT_OPTIONS });
  const exportFile = prepareExportFile(fileName);
  await new File(printResult.uri).move(exportFile, { overwrite: true });
  await shareAsync(exportFile.uri, { mimeType: 'application/pdf' });
}
