// The wording of records that are not posted transactions.

const PENDING_STATUS =
  /^(?:pending\b.*|processing|held|on hold|declined|denied|rejected|failed|unsuccessful|cancell?ed|void(?:ed)?|reverted|expired|scheduled|unpaid|memo|dau|(?:general )?authori[sz]ation)$/i;
const PENDING_DESCRIPTION =
  /^(?:authori[sz]ation only|pos authori[sz]ation|pending\s*(?:[-:–]|transaction|$))/i;
const PENDING_SUFFIX = /\(pending\)$/i;
const PENDING_HEADING = /^\W*pending(?: transactions)?\W*$/i;

const MONTH =
  '(?:jan|feb)(?:r?uary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|(?:sept?|oct|nov|dec)(?:ember|ober)?';
const SUMMARY_PHRASES = [
  '(?:opening|closing|starting|ending|previous|current|available) balance\\b.*',
  '(?:balance )?(?:brought|carried) forward',
  'balance(?: [bc]/?f| forward| (?:as )?(?:at|of) \\d.*)?',
  `(?:sub-? ?|(?:grand|net|(?:week|month|quarter)(?:ly)?|${MONTH}) )?totals?(?: for .*)?`,
  `totals? (?:debits|credits|deposits|withdrawals|income|expenses|${MONTH})`,
];
const SUMMARY_LABEL = new RegExp(`^(?:${SUMMARY_PHRASES.join('|')}):?$`, 'i');

export function isPendingStatus(cell) {
  return PENDING_STATUS.test(cell);
}

export function isPendingDescription(description) {
  return (
    PENDING_DESCRIPTION.test(description) ||
    (description.endsWith(')') && PENDING_SUFFIX.test(description))
  );
}

export function isPendingHeading(text) {
  return PENDING_HEADING.test(text);
}

export function isSummaryLabel(text) {
  return SUMMARY_LABEL.test(text);
}
