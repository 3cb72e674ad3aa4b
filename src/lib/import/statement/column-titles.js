/** The first matching pattern gives a title's role. Within a role, earlier patterns rank higher. */
const TITLE_PATTERNS = [
  ['status', /\b(status|balance impact)\b|^state$/],
  ['foreign', /\b(foreign|exchange|fx)\b|\boriginal (amount|currency)|.\btransaction currency/],
  ['balance', /\b(balance|bal|running total)\b/],
  ['date', /^((transaction|trans|tran|txn) )?date$/],
  ['date', /^(transaction )?(time|timestamp|date (and )?time)$/],
  ['postingDate', /\b(process(ed|ing)|post(ed|ing)?|settle(d|ment)|entered|available on)\b/],
  ['postingDate', /\b(value|due|effective) date\b/],
  ['date', /\b(date|created|when)\b/],
  ['roundUp', /^round ?up\b/],
  ['fee', /^(total |processing |transaction |merchant )?fees?( amount)?$/],
  ['gst', /^(total )?(gst|tax)( amount| paid| collected| included| component)?$/],
  ['currency', /\b(currency|ccy)\b/],
  ['identifier', /\b(id|no|number|code|account|bsb|serial|cheque|card|method|funding|tender)\b/],
  ['identifier', /^(paid (by|with|from|via)|payment type)$/],
  ['type', /^((transaction|trans|tran|txn) )?type$/],
  ['description', /^(transaction )?(description|narrative|narration|details?|particulars)$/],
  ['type', /\btype\b/],
  ['description', /\b(description|desc|narrative|narration|details|particulars)\b/],
  ['description', /^(memo|item|transaction|what)$/],
  ['payee', /^(payee|name|merchant|supplier|vendor|customer|client|contact|counterparty)$/],
  ['payee', /\b(payee|merchant|supplier|vendor|customer|client|paid to|who)\b/],
  ['amount', /^(debits? credits?|credits? debits?|dr cr|cr dr|in out)$/],
  ['debit', /\b(debits?|dr|withdrawals?|out|outgoings?|outflow|expenses?|spent|purchases)\b/],
  ['debit', /^(costs?|spend(ing)?)$/],
  [
    'credit',
    /\b(credits?|cr|deposits?|incoming|inflow|income|received|receipts)\b|\bin( (inc|ex).*)?$|^sales$/,
  ],
  ['amountWithGst', /\b(inc|incl|including|with) (gst|tax)\b|^total collected$/],
  ['amountWithoutGst', /\b(ex|exc|excl|excluding|before) (gst|tax)\b/],
  ['gross', /\bgross\b/],
  ['net', /\bnet\b/],
  ['subtotal', /\bsub ?total\b/],
  ['total', /\btotal\b/],
  ['amount', /^(transaction )?amount$/],
  ['amount', /\b(amount|amt|value)\b/],
  ['note', /\b(reference|ref|notes?|comments?|category)\b/],
];

const UNIT_WORDS = /\b((in )?aud|usd|nzd|eur|gbp|utc|dd|mm|yy|yyyy)\b/g;
const MIN_HEADER_ROLE_COUNT = 2;

function normaliseTitle(title) {
  return title
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[^a-z]+/g, ' ')
    .replace(UNIT_WORDS, '')
    .trim();
}

/** Returns { titleRole, titleRank }. The role of an unknown title is null; a lower rank is better. */
export function classifyTitle(title) {
  const words = normaliseTitle(title);
  const index = TITLE_PATTERNS.findIndex(([, pattern]) => pattern.test(words));
  return index < 0
    ? { titleRole: null, titleRank: TITLE_PATTERNS.length }
    : { titleRole: TITLE_PATTERNS[index][0], titleRank: index };
}

/** Returns the number of distinct roles that `cells` name, or 0 when they are not a header. */
export function scoreHeader(cells) {
  if (cells.some(cell => /^\W*\d|\d[.,]\d/.test(cell))) {
    return 0;
  }
  const roles = new Set(cells.map(cell => classifyTitle(cell).titleRole).filter(Boolean));
  return roles.size >= MIN_HEADER_ROLE_COUNT ? roles.size : 0;
}
