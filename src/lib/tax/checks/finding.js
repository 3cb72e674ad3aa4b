import { sumBy } from '../../arrays';

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** Returns the 32-bit FNV-1a hash of the UTF-16 code units of `text`. */
function hashText(text) {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  return hash >>> 0;
}

/**
 * Only an advisory finding can be dismissed. Its `id` includes a checksum of `occurrenceKeys`, by
 * default the ids of `lines`, so that a dismissal does not hide a different occurrence.
 */
export function createFinding({
  kind,
  title,
  detail,
  isAdvisory,
  lineType = null,
  lines = [],
  occurrenceKeys,
}) {
  const lineIds = lines.map(line => line.id);
  const checksum = isAdvisory ? sumBy(occurrenceKeys ?? lineIds, hashText) : 0;
  return { id: `${kind}:${checksum}`, kind, title, detail, isAdvisory, lineType, lineIds };
}

/**
 * Returns what remains of `earlierFinding` among `findings`, or null when it is fixed. Its id cannot
 * be used, because the id changes with each line that the user fixes.
 */
export function findCurrentFinding(earlierFinding, findings) {
  const earlierLineIds = new Set(earlierFinding.lineIds);
  const isSameFinding = ({ kind, lineIds }) =>
    kind === earlierFinding.kind && lineIds.some(lineId => earlierLineIds.has(lineId));
  return findings.find(isSameFinding) ?? null;
}
