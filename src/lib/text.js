import { formatNumber } from './decimal';

/** Formats a count with its noun: `1 row`, `1,200 rows`. */
export function formatCount(count, singularNoun, pluralNoun = `${singularNoun}s`) {
  return `${formatNumber(count)} ${count === 1 ? singularNoun : pluralNoun}`;
}

/** Formats phrases as `a, b and c`, with `conjunction` before the last. */
export function formatList(phrases, conjunction) {
  return [phrases.slice(0, -1).join(', '), phrases.at(-1)].filter(Boolean).join(` ${conjunction} `);
}

/** Returns the first characters of the first two words, or the first two of a single word. */
export function getInitials(name) {
  const words = removeApostrophes(name)
    .split(/[\s&+()"-]+/)
    .filter(Boolean);
  const characters = words.length > 1 ? words.map(word => [...word][0]) : [...(words[0] ?? name)];
  return characters.slice(0, 2).join('').toUpperCase();
}

/** Returns `text` in lower case with single spaces, for comparing typed names. */
export function normaliseName(text) {
  return text.toLowerCase().replace(/\s+/g, ' ').trim();
}

/** Returns the lower-case words of a search. An empty search has none. */
export function listQueryWords(query) {
  return normaliseName(query).split(' ').filter(Boolean);
}

/** Phone keyboards type either apostrophe. */
export function removeApostrophes(text) {
  return text.replace(/['’]/g, '');
}

/** Replaces each space with a no-break space. */
export function preventLineBreaks(text) {
  return text.replace(/ /g, '\u00a0');
}
