import { useRef } from 'react';
import { checkStatementFile } from '../../lib/import/statement/file-checks';
import {
  checkUsableRows,
  parseStatementTable,
  readStatementTable,
} from '../../lib/import/parse-statement';
import { usePickedFile } from '../app/use-picked-file';
import { yieldToRenderer } from '../ui/yield-to-renderer';
import { usePlanFactory } from './use-plan-factory';

const READ_ERROR_MESSAGE =
  'The file couldn’t be read. If it’s in a cloud drive, download it to your phone and try again.';

/**
 * Picks and reads a statement, and writes nothing. `file` is `{}` before a choice. It then has a
 * `name` and one of: `progress` as `{ label, fraction }`, a `refusal` message, or `table` and
 * `statement` with a `plan` that is null until the user confirms ambiguous columns.
 */
export function useStatementFile(period) {
  const createPlan = usePlanFactory(period);
  const { file, setFile, clearFile, openPicker, refuseFile } = usePickedFile(READ_ERROR_MESSAGE);
  const activeFileRef = useRef(null);

  async function readFile(pickedFile) {
    const { name } = pickedFile;
    const isCancelled = () => activeFileRef.current !== pickedFile;

    async function runStep(label, fraction, calculateResult) {
      setFile({ name, progress: { label, fraction } });
      await yieldToRenderer();
      const result = isCancelled() ? null : await calculateResult();
      if (isCancelled()) {
        throw new Error(`reading ${name} was cancelled`);
      }
      return result;
    }

    activeFileRef.current = pickedFile;
    try {
      checkStatementFile(pickedFile);
      const text = await runStep('Opening the file', 0.1, pickedFile.readText);
      const table = await runStep('Reading the rows', 0.3, () => readStatementTable(text));
      const statement = await runStep('Checking the amounts', 0.6, () =>
        parseStatementTable(table),
      );
      if (table.records.length === 0) {
        checkUsableRows(statement);
      }
      const plan = statement.needsConfirmation
        ? null
        : await runStep('Sorting by payee', 0.85, () => createPlan(statement.rows));
      setFile({ name, table, statement, plan });
    } catch (error) {
      if (!isCancelled()) {
        refuseFile(name, error);
      }
    }
  }

  function chooseFile() {
    openPicker(pickedFile => {
      // Not awaited, so that another file can be chosen while a cancelled read is still pending.
      readFile(pickedFile);
    });
  }

  function cancelReading() {
    activeFileRef.current = null;
    clearFile();
  }

  /** Starts a new plan. Rejects with an AppError when `mapping` gives no usable row. */
  async function applyMapping(mapping) {
    await yieldToRenderer();
    const statement = parseStatementTable(file.table, mapping);
    checkUsableRows(statement);
    setFile({ ...file, statement, plan: await createPlan(statement.rows) });
  }

  return { file, chooseFile, cancelReading, applyMapping };
}
