import { formatLabelTitle, getLabel } from '../../lib/bas-labels';

const HINT_BY_LABEL = {
  '1A': 'GST you owe from a correction or adjustment to an earlier BAS.',
  '1B': 'GST you can claim from a correction or adjustment to an earlier BAS.',
  W1: 'Gross pay from your payroll software. Leave out pay runs entered here.',
  W2: 'Tax withheld from your payroll software. Leave out pay runs entered here.',
  W3: 'Other withholding, such as from interest or royalties paid overseas.',
  W4: 'The 47% you withheld from a supplier who didn’t quote an ABN.',
  '5B': 'A credit for earlier instalments this year, after varying them down.',
  '7D': 'An increase to fuel tax credits you claimed on an earlier BAS.',
  '7C': 'A decrease to fuel tax credits you claimed on an earlier BAS.',
};

export function getManualEntryHint(code) {
  return HINT_BY_LABEL[code];
}

/** Returns `{ value, label }` for each label of `section` that takes manual entries. */
export function listManualEntryOptions(section) {
  return Object.keys(HINT_BY_LABEL)
    .filter(code => getLabel(code).section === section)
    .map(code => ({ value: code, label: formatLabelTitle(code) }));
}
