import { sumBy } from '../../arrays';
import { MAX_AMOUNT_CENTS } from '../../money';
import {
  hasCreditMark,
  hasForeignCurrency,
  isAustralianCurrency,
  isBlankAmount,
  parseAmountCell,
  parseIndicatorCell,
} from './amount-cell';
import { listAmountIndexes } from './column-mapping';
import { getCell } from './csv-records';

/** Returns signed cents, 0 for a blank or unmapped cell, and NaN for an unreadable one. */
function readCents(cells, index) {
  const cell = getCell(cells, index);
  if (cell === '') {
    return 0;
  }
  return parseAmountCell(cell) ?? (isBlankAmount(cell) ? 0 : NaN);
}

/** Some card statements mark their credits, as `30.00 CR`, and leave their charges unmarked. */
function marksOnlyCredits(records, { negativeCount, index }) {
  return negativeCount === 0 && records.some(({ cells }) => hasCreditMark(getCell(cells, index)));
}

/** Files write a fee with either sign. The fees on money in show which sign is a charge. */
function getFeeSign(feeProfile, amountProfile) {
  const saleFees = feeProfile.amounts.filter((_, index) => amountProfile?.amounts[index] > 0);
  return Math.sign(sumBy(saleFees, Math.sign)) || feeProfile.usualSign;
}

/** Whether an amount's title, or a title row such as `Currency: USD`, names another currency. */
function isForeignAccount({ profiles, preambleText }, columns) {
  const titles = listAmountIndexes(columns).map(index => profiles[index].title);
  const currencyNote = /currency\W+[a-z]{3}\W*$/im.exec(preambleText)?.[0] ?? '';
  return [...titles, currencyNote].some(hasForeignCurrency);
}

// Each of the next three returns a function from cells to cents, with money in positive. Its
// result is NaN for an unreadable amount and null for an unclear direction.

function createDebitCreditReader(profiles, { debit, credit }) {
  // Banks write debits with either sign. A debit with the unusual sign is a reversal.
  const debitSign = profiles[debit]?.usualSign ?? 1;
  const creditSign = profiles[credit]?.usualSign ?? 1;
  return cells => {
    const debitCents = readCents(cells, debit);
    const creditCents = readCents(cells, credit);
    return debitCents && creditCents ? null : creditCents * creditSign - debitCents * debitSign;
  };
}

function createIndicatorReader({ amount, indicator }) {
  return cells => {
    const cents = readCents(cells, amount);
    const sign = parseIndicatorCell(getCell(cells, indicator));
    return cents < 0 || (cents > 0 && sign === null) ? null : cents * sign;
  };
}

function createSignedCentsReader({ profiles, records }, columns) {
  const { amount } = columns;
  if (amount === undefined) {
    return createDebitCreditReader(profiles, columns);
  }
  if (columns.indicator !== undefined) {
    return createIndicatorReader(columns);
  }
  if (marksOnlyCredits(records, profiles[amount])) {
    return cells =>
      Math.abs(readCents(cells, amount)) * (hasCreditMark(getCell(cells, amount)) ? 1 : -1);
  }
  return cells => readCents(cells, amount);
}

/**
 * Returns a function from a record's cells to { amountCents, feeCents } or { skipCode }.
 * `feeCents` is negative for a fee that was refunded.
 */
export function createAmountReader(table, { columns, isSignReversed }) {
  const { profiles } = table;
  const readSignedCents = createSignedCentsReader(table, columns);
  const amountIndexes = listAmountIndexes(columns);
  const hasForeignTitle = isForeignAccount(table, columns);
  const sign = isSignReversed && columns.amount !== undefined ? -1 : 1;
  const feeSign =
    columns.fee === undefined ? 1 : getFeeSign(profiles[columns.fee], profiles[columns.amount]);
  const joinAmountCells = cells => amountIndexes.map(index => getCell(cells, index)).join('');

  return cells => {
    const currency = getCell(cells, columns.currency);
    if (hasForeignTitle || (currency !== '' && !isAustralianCurrency(currency))) {
      return { skipCode: 'foreignCurrency' };
    }
    const cents = readSignedCents(cells);
    if (cents === null) {
      return { skipCode: 'unclearDirection' };
    }
    const gstCents = Math.sign(cents) * Math.abs(readCents(cells, columns.gst));
    const amountCents = sign * (cents + gstCents);
    const feeCents = feeSign * readCents(cells, columns.fee);
    const largestCents = Math.max(Math.abs(amountCents), Math.abs(feeCents));
    if (Number.isNaN(largestCents)) {
      const isForeign = hasForeignCurrency(joinAmountCells(cells));
      return { skipCode: isForeign ? 'foreignCurrency' : 'invalidAmount' };
    }
    if (largestCents === 0) {
      return { skipCode: joinAmountCells(cells) === '' ? 'missingAmount' : 'zeroAmount' };
    }
    return largestCents > MAX_AMOUNT_CENTS
      ? { skipCode: 'amountTooLarge' }
      : { amountCents, feeCents };
  };
}
