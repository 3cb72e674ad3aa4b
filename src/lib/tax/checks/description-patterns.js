/** Returns a pattern that matches any of `phrases` as whole words of lower-case text. */
function buildPhrasePattern(phrases) {
  return new RegExp(`\\b(?:${phrases.join('|').replace(/ /g, '[ -]')})\\b`);
}

const WAGE_PHRASES = ['wages?', 'salary', 'salaries', 'payroll', 'pay ?run'];

// "Super" alone is not enough: it also begins the names of shops and products.
const SUPER_PHRASES = [
  'superannuation',
  'super(?=\\s*$|\\s*[,:(]|\\s[-–]\\s)',
  'super (?:for|q[1-4]|(?:jan|feb)(?:r?uary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?)',
  'super (?:sept?|oct|nov|dec)(?:ember|ober)?',
  'super (?:guarantee|contributions?|fund|payments?|clearing)',
  '(?:australian|aware|care|cbus|rest|sun|uni|q|staff|employee|employer|quarterly) ?super',
  'hostplus',
  'hesta',
];

const BANK_FEE_PHRASES = [
  'bank (?:fee|charge)s?',
  '^account fees?$',
  '(?:account keeping|account service|monthly account|overdraft|overdrawn|dishonour) fees?',
  '(?:international|overseas|foreign) (?:transaction|currency) fees?',
  '(?:loan|debit) interest',
  'interest charge[ds]?',
];

const ATO_PHRASES = [
  'ato',
  'tax(?:ation)? office',
  '(?:bas|gst|income tax) payments?',
  'payg (?:install?ments?|withholding)',
];

const WAGE_PATTERN = buildPhrasePattern(WAGE_PHRASES);

const OWNER_PATTERN = buildPhrasePattern(['my|myself|own|owners?|drawings?']);

const NO_GST_PATTERN = buildPhrasePattern([
  ...WAGE_PHRASES,
  ...SUPER_PHRASES,
  ...BANK_FEE_PHRASES,
  ...ATO_PHRASES,
]);

/** Purchases that only mention wages, super, a bank or the ATO. */
const RELATED_PURCHASE_PATTERN = buildPhrasePattern([
  'software|subscription|payroll app|xero|myob|quickbooks|reckon|keypay|employment hero',
  'merchant|terminal|workers comp(?:ensation)?|workcover',
  'accountants?|accounting|bookkeep(?:er|ing)|agent|advice|audit|course|training',
  'labour hire|recruitment|payroll (?:services?|processing|fees?|tax)|salary packaging',
]);

const FUEL_PATTERN = buildPhrasePattern([
  '(?:re)?fuel\\w*|diesel|petrol|petroleum|unleaded|ulp|servo|service station|roadhouse',
  'ampol|bp|caltex|ior|liberty|mobil|puma|shell|viva energy|7 eleven|(?:coles|reddy) express',
  'ampolcard|starcard|fleet ?card|motorpass|motorcharge|wex|otr',
]);

function matchesPayment(pattern, description) {
  const text = description.toLowerCase();
  return pattern.test(text) && !RELATED_PURCHASE_PATTERN.test(text);
}

/** Money that a sole trader takes is not wages, even when described as `My wages`. */
export function isWageDescription(description) {
  return (
    matchesPayment(WAGE_PATTERN, description) && !OWNER_PATTERN.test(description.toLowerCase())
  );
}

/** Returns true for what reads as wages, super, a bank fee or a payment to the ATO. */
export function isNoGstDescription(description) {
  return matchesPayment(NO_GST_PATTERN, description);
}

export function isFuelDescription(description) {
  return FUEL_PATTERN.test(description.toLowerCase());
}
