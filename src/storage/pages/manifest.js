// The manifest is `{ formatVersion, commitNumber, pageCount }`, stored under two keys.
import { assertSupportedFormat } from '../migrations';

const PRIMARY_KEY = 'tallyroo-manifest';
const REPLICA_KEY = 'tallyroo-manifest-replica';

/** In order of precedence. */
export const MANIFEST_KEYS = [PRIMARY_KEY, REPLICA_KEY];

function parseManifest(text, supportedVersion) {
  let manifest;
  try {
    manifest = JSON.parse(text);
  } catch {
    return null;
  }
  // A newer format may have other fields, so the version is checked before the shape.
  assertSupportedFormat(manifest?.formatVersion, supportedVersion);
  const values = [manifest?.formatVersion, manifest?.commitNumber, manifest?.pageCount];
  return values.every(value => Number.isInteger(value) && value >= 0) ? manifest : null;
}

/** Returns the first intact manifest in `texts`, or null. Throws when its format is newer. */
export function findIntactManifest(texts, supportedVersion) {
  return texts.map(text => parseManifest(text, supportedVersion)).find(Boolean) ?? null;
}

/** The primary key is written last, and that write is the commit point. */
export function listManifestEntries(manifest) {
  const text = JSON.stringify(manifest);
  return [
    [REPLICA_KEY, text],
    [PRIMARY_KEY, text],
  ];
}
