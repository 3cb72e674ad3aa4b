import { groupBy } from '../../arrays';
import { countRows } from './row-counts';

/** Returns `{ id, lineIds, rowCount, firstDate, lastDate }` for each import, the latest first. */
export function listStoredImports(transactions) {
  const importedLines = transactions.filter(({ importId, importKey }) => importId && importKey);
  return [...groupBy(importedLines, line => line.importId)]
    .map(([id, lines]) => ({ id, lineIds: lines.map(line => line.id), ...countRows(lines) }))
    .filter(({ rowCount }) => rowCount > 0)
    .reverse();
}
