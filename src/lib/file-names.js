import { removeApostrophes } from './text';

const MAX_PART_LENGTH = 40;

function sanitisePart(part) {
  return removeApostrophes(part)
    .replace(/[^A-Za-z0-9À-ÖØ-öø-ž]+/g, '-')
    .slice(0, MAX_PART_LENGTH)
    .replace(/^-|-$/g, '');
}

/** Joins `parts`, which may be users' text, into a file name of letters, digits and hyphens. */
export function buildFileName(parts, extension) {
  return `${parts.map(sanitisePart).filter(Boolean).join('-')}.${extension}`;
}
