/** The payee of the fees in a statement's fee column. */
export const FEE_PAYEE_NAME = 'Merchant fees';

const DETAILS_SEPARATOR = ' · ';
const DETAILS_START = / · | (?:netbank|commbank app) (?!bpay)| (?:netbank|commbank app)$/;
/** Wording that would give unrelated payees one key. What follows it tells them apart. */
const GENERIC_START =
  /^(?:transfer (?:to|from) (?:other bank|cba a\/c)(?: netbank| commbank app)?|card transaction of .+? issued by)/;
/** A name joined to its store number, as in `woolworths/1234`. */
const NAME_BEFORE_NUMBER = /\b([a-z]{6,})\/?(?=\d\d)/;
const MAX_WORD_COUNT = 5;
const MAX_KEY_LENGTH = 60;
const EMPTY_KEY = 'no description';
/** What the prefixes leave of a card's "Payment received - thank you" is not a name. */
const NO_NAME = /^(?:thank ?you|thanks)?$/;

/** Words that banks and card processors put before the payee. */
const BANK_PREFIXES = [
  '(?:direct|inter-bank|miscellaneous) (?:credit|debit)',
  '(?:fast|internet|online|mobile|phone|funds|bank|anz|nab)(?: (?:internet|mobile))?(?: (?:m-)?banking)? (?:funds|transfer|tfer|payment|bpay|deposit|withdrawal)',
  '(?<=withdrawal |deposit )(?:mobile|online)',
  '(?<=payment |transfer )received|by authority|(?:sent|received) money|cheque|chq|cash(?= deposit)',
  'pay anyone|visa|mastercard|eftpos|pos|debit|credit|card|purchase|contactless|recurring',
  'deposit|withdrawal|wdl|payment|pymt|transfer|tfr|tfer|osko|npp|payid|payto|bpay|eft',
  'refund|return|reversal|to|from|inv|invoice|ref|sq|sp|zlr|smp|lsp|paypal(?= ?\\*)',
];
/** A word with a digit is a card number, date or reference, unless it is a name like 7-Eleven or A1. */
const REFERENCE = '(?!\\d{1,4}-?[a-z]{4,}(?: |$)|(?:[a-z]\\d|\\d[a-z]) [a-z])[^ *]*\\d[^ *]*';
const MONTH =
  'jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?';
const SUFFIX_WORDS = `inv|invoice|ref|reference|receipt|refund|value date|card x*\\d+|card ending|pty|ltd|p/l|aus?|(?<!service |revenue |for )nsw|vic|qld|netbank|commbank app|(?:to )?payid|${MONTH}`;

const PREFIXES = new RegExp(
  `^(?:(?:\\d\\d? (?:${MONTH}|may)|${BANK_PREFIXES.join('|')}|${REFERENCE})(?![^ *:,-])|[ *:,#-])+`,
);
const SUFFIX = new RegExp(`,| [-–#(]| (?:${SUFFIX_WORDS}|${REFERENCE})(?![^ .:,#])`);
const COUNTERPARTY_ACCOUNT = /\b(?:to|from) (?:account |acct? )?[x*]*\d[\d-]*(?: \d{5,})?/;
const ACRONYM = /^(?:[^aeiouy]+|ato|agl|iga|anz|nab|atm|asic|aami|nrma|qbe|myob|racv|racq)$/;

/** Combines a payee column and a description column, without repeating the payee. */
export function joinPayeeAndDetails(payee, details) {
  if (details === '') {
    return payee;
  }
  const hasPayee = details.toLowerCase().includes(payee.toLowerCase());
  return hasPayee ? details : `${payee}${DETAILS_SEPARATOR}${details}`;
}

function cutAtPattern(text, pattern) {
  return text.slice(0, pattern.exec(text)?.index);
}

/** Without a name, only the account number tells the user's own account from a customer's. */
function getUnnamedKey(text) {
  const account = COUNTERPARTY_ACCOUNT.exec(text);
  const words = text.slice(0, account?.index).match(/[^\s\d/:#*.,-]{2,}/g) ?? [];
  return [...words, ...(account ?? [])].join(' ') || EMPTY_KEY;
}

/** Returns the payee in lower case, without bank prefixes, card numbers, dates or references. */
export function getPayeeKey(description) {
  const normalisedDescription = description
    .toLowerCase()
    .replace(GENERIC_START, 'payment')
    .replace(NAME_BEFORE_NUMBER, '$1 ');
  const text = cutAtPattern(normalisedDescription, DETAILS_START);
  const name = cutAtPattern(text.replace(PREFIXES, '').replace(/ ?\*+ ?/g, ' '), SUFFIX);
  const key = name
    .split(' ', MAX_WORD_COUNT)
    .join(' ')
    .replace(/[ .:&-]+$/, '');
  return (NO_NAME.test(key) ? getUnnamedKey(text) : key).slice(0, MAX_KEY_LENGTH);
}

export function isAccountPayee(payeeKey) {
  return COUNTERPARTY_ACCOUNT.test(payeeKey);
}

/** Whether a key such as `deposit` could be anyone's, having neither a name nor an account. */
export function isAnonymousPayee(payeeKey) {
  const hasName = payeeKey !== EMPTY_KEY && payeeKey.replace(PREFIXES, '') !== '';
  return !hasName && !isAccountPayee(payeeKey);
}

/** Returns the display name of a payee key: `bp northmead` gives `BP Northmead`. */
export function formatPayeeName(payeeKey) {
  return payeeKey.replace(/[^ -]+/g, word =>
    ACRONYM.test(word) ? word.toUpperCase() : word[0].toUpperCase() + word.slice(1),
  );
}
