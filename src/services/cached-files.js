import { Directory, File, Paths } from 'expo-file-system';

const EXPORT_DIRECTORY_NAME = 'Exports';
// expo-print and expo-document-picker write to these cache directories on both platforms.
const PRINT_DIRECTORY_NAME = 'Print';
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

// On Android the receiving app can read a shared file after the share sheet has closed.
const EXPORT_RETENTION_MS = 24 * 60 * 60 * 1000;

function deleteCacheDirectory(directoryName) {
  const directory = new Directory(Paths.cache, directoryName);
  if (directory.exists) {
    directory.delete();
  }
}

function deleteExpiredExports(exportDirectory) {
  for (const file of exportDirectory.list()) {
    if (Date.now() - file.lastModified > EXPORT_RETENTION_MS) {
      file.delete();
    }
  }
}

/** Returns the cache file to write an export to. An earlier export may exist at its path. */
export function prepareExportFile(fileName) {
  const exportDirectory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  exportDirectory.create({ idempotent: true, intermediates: true });
  deleteExpiredExports(exportDirectory);
  return new File(exportDirectory, fileName);
}

export function deletePickedCopies() {
  deleteCacheDirectory(PICKER_DIRECTORY_NAME);
}

export async function deleteCachedFiles() {
  deleteCacheDirectory(EXPORT_DIRECTORY_NAME);
  deleteCacheDirectory(PRINT_DIRECTORY_NAME);
  deletePickedCopies();
}
