import { sumBy } from '../../arrays';
import { findSuggestion } from '../rules/suggestions';
import { hasCreditMark, parseIndicatorCell } from './amount-cell';
import { checkBalance } from './balance-check';
import { swapDirection } from './column-mapping';
import { readFirstRows } from './read-rows';

const MONEY_IN_WORDS =
  /\b(thank ?you|payment received|refund(?! to\b)|direct credit|deposit(?! (for|on|to|paid)\b)|(transfer|payment) from|credit interest|payout)\b/i;
// BPAY and direct debit show no direction, because a card's repayments arrive that way.
const MONEY_OUT_WORDS = /\b(purchase|withdrawal|(transfer|payment) to|interest charge[ds]?)\b/i;
const SALE_WORDS = /\b(inv(oice)?\d*|sales|takings|settlement|client|customer)\b/i;
const CARD_REPAYMENT =
  /^(\W*(bpay|direct debit|online|internet|auto(matic)?|(re)?payment))+[\W\d]*$/i;
const CHARGE_CARD_TITLE = /card\W?_?member/i;
/** Titles of a card statement or a list of purchases, in which spending may be positive. */
const SPENDING_TITLE =
  /card\W?(holder|number|no\b)|credit (card|limit)|\bcard\W*([,;|\t]|$)|supplier|vendor/im;
const LEDGER_REPORT = /\b(ledger(?! balance)|journal)\b/i;
const LEDGER_TITLE = /^(jrnl|source|src|account code|gl (code|account)|contra)$/i;

const MIN_INDICATOR_RATIO = 0.6;
/** Most rows of a card statement are charges; few bank accounts have this share of deposits. */
const CARD_POSITIVE_RATIO = 0.7;
/** Below this share, a word such as "sales" may be part of a shop's name on a card statement. */
const MIN_SALE_RATIO = 0.25;
/** The wording score at which the opposite direction becomes the proposed one. */
const REVERSAL_SCORE = -2;

/**
 * Returns the index of a column of words such as DR and CR that gives the direction of
 * `amountProfile`. Returns undefined when there is none, or the amounts' signs already agree.
 */
export function findIndicatorIndex(profiles, amountProfile) {
  return profiles.find(({ titleRole, cells }) => {
    const signs = cells.map(parseIndicatorCell);
    const isIndicator =
      titleRole !== 'identifier' &&
      cells.some(cell => cell !== '-' && parseIndicatorCell(cell) !== null) &&
      signs.filter(Boolean).length >= cells.length * MIN_INDICATOR_RATIO;
    const addsDirection =
      amountProfile.negativeCount === 0 ||
      signs.some((sign, index) => sign < 0 && amountProfile.amounts[index] > 0);
    return isIndicator && addsDirection;
  })?.index;
}

function isLedger(profiles, preambleText) {
  return LEDGER_REPORT.test(preambleText) || profiles.some(({ title }) => LEDGER_TITLE.test(title));
}

function inferSignFromWording(description) {
  if (MONEY_IN_WORDS.test(description)) {
    return 1;
  }
  const isSupplier =
    findSuggestion(description, 'out').categoryId !== null &&
    findSuggestion(description, 'in').categoryId === null;
  return isSupplier || MONEY_OUT_WORDS.test(description) ? -1 : 0;
}

/** Returns the number of rows whose wording agrees with their direction, less those that do not. */
function scoreWording(rows) {
  return sumBy(rows, row => inferSignFromWording(row.description) * Math.sign(row.amountCents));
}

function hasSaleWording(rows) {
  const saleRows = rows.filter(row => SALE_WORDS.test(row.description));
  return saleRows.length > rows.length * MIN_SALE_RATIO;
}

function assessColumnPair({ profiles, preambleText }, columns, { wordingScore, balanceStatus }) {
  const debitProfile = profiles[columns.debit];
  const creditProfile = profiles[columns.credit];
  const pair = [debitProfile, creditProfile].filter(Boolean);
  const isTitled = pair.every(({ titleRole }) => titleRole !== null);
  const hasPlainTitles =
    isTitled && !pair.some(({ title }) => /debit|credit|\b[dc]r\b/i.test(title));
  const hasUnusualSigns =
    creditProfile?.usualSign < 0 ||
    pair.some(profile => profile.negativeCount * profile.positiveCount > 0);
  const isUndetermined =
    balanceStatus !== 'verified' && (hasUnusualSigns || (!isTitled && debitProfile.usualSign > 0));
  if (hasPlainTitles) {
    return { isReversed: false, ambiguity: isUndetermined ? 'direction' : null };
  }
  if (isLedger(profiles, preambleText)) {
    return { isReversed: wordingScore <= 0 && balanceStatus !== 'verified', ambiguity: 'ledger' };
  }
  if (balanceStatus === 'reversed') {
    return { isReversed: wordingScore <= 0, ambiguity: 'direction' };
  }
  if (isTitled && balanceStatus === 'verified') {
    return { isReversed: false, ambiguity: null };
  }
  return {
    isReversed: wordingScore <= REVERSAL_SCORE,
    ambiguity: isUndetermined || wordingScore < 0 ? 'direction' : null,
  };
}

/** A bank account writes its spending as negative amounts, and a card may write it as positive. */
function assessMixedSigns(preambleText, { negativeCount, positiveCount }, { rows, wordingScore }) {
  const positiveRatio = positiveCount / (positiveCount + negativeCount);
  if (positiveRatio < 0.5) {
    const isReversed = wordingScore <= REVERSAL_SCORE;
    return { isReversed, ambiguity: isReversed ? 'direction' : null };
  }
  const hasSales = hasSaleWording(rows.filter(row => row.amountCents > 0));
  const hasRepayment = rows.some(
    row => row.amountCents < 0 && CARD_REPAYMENT.test(row.description),
  );
  const isLikelyCard =
    SPENDING_TITLE.test(preambleText) || (hasRepayment && !hasSales && positiveRatio > 0.5);
  const mayBeCard = isLikelyCard || (positiveRatio >= CARD_POSITIVE_RATIO && !hasSales);
  return {
    isReversed: wordingScore <= (isLikelyCard ? 0 : REVERSAL_SCORE),
    ambiguity: wordingScore < 0 || (mayBeCard && wordingScore === 0) ? 'direction' : null,
  };
}

/** A card calls a purchase a "Sale", so the word means money in only beside one for money out. */
function hasOnlySaleIndicators({ filledCells }) {
  return (
    filledCells.some(cell => /^sales?$/i.test(cell)) &&
    !filledCells.some(cell => parseIndicatorCell(cell) < 0)
  );
}

function assessSingleColumn({ profiles, preambleText }, columns, evidence) {
  const { wordingScore, balanceStatus } = evidence;
  const { negativeCount, positiveCount, filledCells } = profiles[columns.amount];
  const isExplicit =
    columns.indicator !== undefined ||
    filledCells.some(cell => hasCreditMark(cell) || /DR/i.test(cell));
  if (columns.fee !== undefined) {
    return { isReversed: false, ambiguity: null };
  }
  if (columns.indicator !== undefined && hasOnlySaleIndicators(profiles[columns.indicator])) {
    const isReversed = wordingScore <= 0 && !hasSaleWording(evidence.rows);
    return { isReversed, ambiguity: 'direction' };
  }
  if (isExplicit) {
    const isContradicted =
      wordingScore < 0 || balanceStatus === 'reversed' || isLedger(profiles, preambleText);
    return { isReversed: false, ambiguity: isContradicted ? 'direction' : null };
  }
  if (CHARGE_CARD_TITLE.test(preambleText)) {
    const isContradicted =
      wordingScore > 0 || (wordingScore === 0 && negativeCount > positiveCount);
    return { isReversed: !isContradicted, ambiguity: isContradicted ? 'direction' : null };
  }
  if (balanceStatus === 'reversed') {
    return { isReversed: wordingScore <= 0, ambiguity: 'direction' };
  }
  if (negativeCount === 0) {
    const isConfirmed = balanceStatus === 'verified' && wordingScore > 0;
    return { isReversed: wordingScore < 0, ambiguity: isConfirmed ? null : 'unsignedAmounts' };
  }
  return assessMixedSigns(preambleText, profiles[columns.amount], evidence);
}

/**
 * Decides which way the money went, from titles, the running balance and the rows' wording.
 * Returns { mapping, ambiguities }, where `mapping` has the more likely direction.
 */
export function inferDirection(table, mapping) {
  const { rows, balanceEntries } = readFirstRows(table, mapping);
  const evidence = {
    rows,
    wordingScore: scoreWording(rows),
    balanceStatus: checkBalance(balanceEntries).status,
  };
  const assessColumns =
    mapping.columns.amount === undefined ? assessColumnPair : assessSingleColumn;
  const { isReversed, ambiguity } = assessColumns(table, mapping.columns, evidence);
  return {
    mapping: isReversed ? swapDirection(mapping) : mapping,
    ambiguities: ambiguity ? [ambiguity] : [],
  };
}
