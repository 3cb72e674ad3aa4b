import { parseCollection } from '../collections';
import { migrateRecords } from '../migrations';
import { QUARANTINE_COLLECTION } from './quarantine';
import { listPageWrites, parseRecords, serialisePages } from './record-pages';

async function listMigrationWrites(pageStore, collection, migrations) {
  const { recordType } = parseCollection(collection);
  const pages = (await pageStore.readPages(collection)).map(({ position, text }) => {
    const records = parseRecords(text);
    return {
      position,
      records:
        records && migrateRecords(recordType, records, pageStore.storedFormatVersion, migrations),
    };
  });
  // A damaged page is left as stored, and is quarantined when its collection is next read.
  const damagedPages = pages.filter(page => page.records === null);
  return listPageWrites(collection, serialisePages(pages, damagedPages), []);
}

/** Rewrites every record in the current format, in one commit. */
export async function migratePages(pageStore, migrations) {
  const pageWrites = [];
  for (const collection of pageStore.listCollections()) {
    if (collection !== QUARANTINE_COLLECTION) {
      pageWrites.push(...(await listMigrationWrites(pageStore, collection, migrations)));
    }
  }
  await pageStore.commitPages(pageWrites);
}
