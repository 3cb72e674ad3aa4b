/** Each page of this collection is a heading followed by the raw text of one damaged page. */
export const QUARANTINE_COLLECTION = '.quarantine';

/** Moves `damagedPages` (`[{ position, text }]`) out of `collection` in one commit. */
export function quarantinePages(pageStore, collection, damagedPages) {
  const firstPosition = Math.max(-1, ...pageStore.listPositions(QUARANTINE_COLLECTION)) + 1;
  return pageStore.commitPages(
    damagedPages.flatMap(({ position, text }, index) => [
      {
        collection: QUARANTINE_COLLECTION,
        position: firstPosition + index,
        text: `# ${collection}, page ${position}\n${text ?? '(missing)'}\n`,
      },
      { collection, position, text: null },
    ]),
  );
}

export function hasQuarantinedPages(pageStore) {
  return pageStore.listPositions(QUARANTINE_COLLECTION).length > 0;
}

/** Returns null when nothing is quarantined. */
export async function readQuarantinedText(pageStore) {
  const pages = await pageStore.readPages(QUARANTINE_COLLECTION);
  return pages.length > 0 ? pages.map(page => page.text).join('\n') : null;
}
