import { groupBy } from '../../arrays';
import { calculateInclusiveAmount } from '../../tax/gst';
import { getDateAndAmountKey, isFeeKey } from '../import-keys';
import { getDirection } from '../rules/categorise';

function getTypedLineKey(line, rateTable) {
  const paidCents = calculateInclusiveAmount(line, rateTable);
  return `${line.date}|${getDirection(line) === 'in' ? paidCents : -paidCents}`;
}

function getImportedLineKey({ importKey, payeeKey }) {
  return `${getDateAndAmountKey(importKey)}|${payeeKey}`;
}

/**
 * Pairs drafts one-to-one with the `existingLines` that may be the same payment, and returns
 * [{ transaction, existingLine }]. A typed line must have the same date, direction and amount paid.
 * A line imported under other wording must also have the same payee.
 */
export function findPossibleDuplicates(drafts, existingLines, rateTable) {
  if (existingLines.length === 0) {
    return [];
  }
  const unmatchedLinesByKey = groupBy(
    existingLines.filter(({ importKey }) => !importKey || !isFeeKey(importKey)),
    line => (line.importKey ? getImportedLineKey(line) : getTypedLineKey(line, rateTable)),
  );
  return drafts
    .filter(({ importKey }) => !isFeeKey(importKey))
    .map(transaction => ({
      transaction,
      existingLine:
        unmatchedLinesByKey.get(getImportedLineKey(transaction))?.shift() ??
        unmatchedLinesByKey.get(getDateAndAmountKey(transaction.importKey))?.shift(),
    }))
    .filter(({ existingLine }) => existingLine !== undefined);
}
