// The manifest is `{ formatVersion, commitNumber, pageCount }`, stored with a checksum under two keys.
import { assertSupportedFormat } from '../migrations';

const PRIMARY_KEY = 'tallyroo-manifest';
const REPLICA_KEY = 'tallyroo-manifest-replica';

/** In order of precedence. */
export const MANIFEST_KEYS = [PRIMARY_KEY, REPLICA_KEY];

/** A wrong `commitNumber` would roll back committed pages, so valid JSON is not proof enough. */
function calculateChecksum({ formatVersion, commitNumber, pageCount }) {
  return formatVersion + commitNumber + pageCount;
}

function parseManifest(text, supportedVersion) {
  let manifest;
  try {
    manifest = JSON.parse(text);
  } catch {
    return null;
  }
  // A newer format may have other fields, so the version is checked before the shape.
  assertSupportedFormat(manifest?.formatVersion, supportedVersion);
  const isIntact =
    Number.isInteger(manifest?.checksum) && manifest.checksum === calculateChecksum(manifest);
  return isIntact ? manifest : null;
}

/** Returns the first intact manifest in `texts`, or null. Throws when its format is newer. */
export function findIntactManifest(texts, supportedVersion) {
  return texts.map(text => parseManifest(text, supportedVersion)).find(Boolean) ?? null;
}

/** The primary key is written last, and that write is the commit point. */
export function listManifestEntries(manifest) {
  const text = JSON.stringify({ ...manifest, checksum: calculateChecksum(manifest) });
  return [
    [REPLICA_KEY, text],
    [PRIMARY_KEY, text],
  ];
}
