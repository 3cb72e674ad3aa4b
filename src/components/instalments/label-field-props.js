import { formatLabelTitle } from '../../lib/bas-labels';
import { PERIOD_FIELDS_BY_CODE } from '../../lib/tax/summary-rows';

const HINT_BY_CODE = {
  T1: 'Income for the whole quarter, before expenses and without GST. Include interest and fuel tax credits.',
  T2: 'The rate printed on your BAS.',
  T3: 'The rate you’ll use instead of the ATO’s. It can be 0.',
  T4: 'The ATO asks why. Choose the closest reason.',
  T7: 'The quarter’s amount printed on your BAS, not the yearly “notional tax”.',
  T8: 'The tax you expect on this financial year’s business and investment income.',
  T9: 'What you’ll pay instead of the ATO’s amount. It can be 0.',
};

/** Returns the `name`, `label` and `hint` of the field in which the user enters the label `code`. */
export function getLabelFieldProps(code) {
  return {
    name: PERIOD_FIELDS_BY_CODE[code],
    label: formatLabelTitle(code),
    hint: HINT_BY_CODE[code],
  };
}
