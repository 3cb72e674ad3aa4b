import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { deletePickedCopies } from './cached-files';

/** `File.text` throws on iOS for a byte that is not UTF-8, such as a Windows-1252 accent. */
async function readUtf8Text(file) {
  return new TextDecoder().decode(await file.bytes());
}

/**
 * Returns `{ name, sizeBytes, readText }`, or null after a cancel. `readText` works until the next
 * call, which deletes the cached copy.
 */
export async function pickFile() {
  deletePickedCopies();
  // Android disables some CSV files under `text/csv`, so callers check the content instead.
  const { canceled, assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  if (canceled) {
    return null;
  }
  const [{ name, uri }] = assets;
  // The size comes from the copy because an Android document provider may report none.
  const cachedCopy = new File(uri);
  return { name, sizeBytes: cachedCopy.size, readText: () => readUtf8Text(cachedCopy) };
}
