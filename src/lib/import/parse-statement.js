import { AppError } from '../app-error';
import { checkBalance } from './statement/balance-check';
import { listConfirmationReasons } from './statement/confirmation-reasons';
import { inferMapping } from './statement/infer-mapping';
import { readRows } from './statement/read-rows';
import { readStatementTable } from './statement/read-table';

export { readStatementTable };

const PREVIEW_ROW_COUNT = 5;

/**
 * Reads the rows of a table from `readStatementTable`, with `explicitMapping` or an inferred one.
 * It never throws: without a usable row, `rows` is empty and `needsConfirmation` is true.
 */
export function parseStatementTable(table, explicitMapping) {
  const { mapping, ambiguities } = explicitMapping
    ? { mapping: explicitMapping, ambiguities: [] }
    : inferMapping(table);
  const { rows, skippedRows, balanceEntries } = readRows(table, mapping);
  const balanceCheck = checkBalance(balanceEntries);
  const confirmationReasons = listConfirmationReasons({
    mapping,
    ambiguities,
    rows,
    skippedRows,
    balanceCheck,
  });
  return {
    rows,
    skippedRows,
    needsConfirmation: confirmationReasons.length > 0,
    confirmationReasons,
    balanceCheck,
    mapping,
    columnTitles: table.profiles.map(({ title, index }) => title || `Column ${index + 1}`),
    previewRows: table.records
      .slice(0, PREVIEW_ROW_COUNT)
      .map(({ cells }) => table.profiles.map(({ index }) => cells[index] ?? '')),
  };
}

/** Throws an AppError that names the cause when `statement` has no usable row. */
export function checkUsableRows(statement) {
  if (statement.rows.length === 0) {
    throw new AppError(
      'noUsableRows',
      `text has no usable row, skipped ${statement.skippedRows.length}`,
      statement.confirmationReasons[0].message,
    );
  }
}

/** Runs both steps at once. Throws an AppError when the file is refused or has no usable row. */
export function parseStatement(text, explicitMapping) {
  const statement = parseStatementTable(readStatementTable(text), explicitMapping);
  checkUsableRows(statement);
  return statement;
}
