import { parseAmount } from '../../money';

const MAX_AMOUNT_LENGTH = 32;
const PLAIN_AMOUNT = /^[+-]?\d+\.\d\d$/;
const NEGATIVE_MARKS = [
  /^(\D*)[-−–—](.*)$/, // -$30.00 and $-30.00
  /^(.*)[-−–]()$/, // 30.00-
  /^(\D*)\((.*)\)$/, // ($30.00)
  /^(.*)D[RB]\.?()$/i,
  /^()DR(.*)$/i,
];
const POSITIVE_MARK = /^(\D*)\+|^CR|CR\.?$/i;
const BLANK_AMOUNT = /^\$?\s*[-−–—]*$/;

const FOREIGN_CURRENCY =
  /[€£¥₹]|\b(?:US|NZ|CA|HK|SG)\$|(?:^|[^a-z])(?:USD|NZD|EUR|GBP|CAD|SGD|HKD|JPY|CNY|INR|CHF|IDR|THB|PHP|MYR|VND|KRW|ZAR|AED|FJD)(?![a-z])/i;
const AUSTRALIAN_CURRENCY = /^(?:AUD?\s?\$?|A?\$|\$AUD?|Australian dollars?)\.?$/i;

const MONEY_IN_INDICATOR =
  /^(?:\+|c|cr\.?|credit|dep|deposit|(?:money )?in|incoming|income|received|revenue|sales?)$/i;
const MONEY_OUT_INDICATOR =
  /^(?:-|d|d[rb]\.?|debit|wdl|withdrawal|(?:money )?out|outgoing|expenses?|spent|purchases?)$/i;

/** Returns the signed cents of a trimmed cell, or null when it is not an amount in dollars. */
export function parseAmountCell(cell) {
  if (PLAIN_AMOUNT.test(cell)) {
    return Number(cell.replace('.', ''));
  }
  if (cell.length > MAX_AMOUNT_LENGTH) {
    return null;
  }
  for (const pattern of NEGATIVE_MARKS) {
    const match = pattern.exec(cell);
    if (match) {
      const cents = parseAmount(match[1] + match[2]);
      return cents === null ? null : -cents;
    }
  }
  return parseAmount(cell.replace(POSITIVE_MARK, '$1'));
}

/** A spreadsheet's accounting format writes a dash where there is no amount. */
export function isBlankAmount(cell) {
  return cell === '' || BLANK_AMOUNT.test(cell);
}

export function hasCreditMark(cell) {
  return /\+|CR/i.test(cell);
}

export function hasForeignCurrency(text) {
  return FOREIGN_CURRENCY.test(text);
}

export function isAustralianCurrency(cell) {
  return cell === 'AUD' || AUSTRALIAN_CURRENCY.test(cell);
}

/** Returns 1 for a word that means money in, -1 for money out, and null for any other cell. */
export function parseIndicatorCell(cell) {
  if (MONEY_OUT_INDICATOR.test(cell)) {
    return -1;
  }
  return MONEY_IN_INDICATOR.test(cell) ? 1 : null;
}
