import { formatCents, formatDollars } from '../../lib/money';
import { toOptions } from '../forms/choice-options';

const FREQUENCY_NAMES = { weekly: 'Weekly', fortnightly: 'Fortnightly', monthly: 'Monthly' };

export const FREQUENCY_OPTIONS = toOptions(FREQUENCY_NAMES);

export const PAYEE_OPTIONS = [
  { value: 'resident', label: 'Australian resident', hint: 'As on their TFN declaration.' },
  {
    value: 'foreignResident',
    label: 'Foreign resident',
    shortLabel: 'Foreign resident',
    hint: 'Foreign residents don’t get the tax-free threshold.',
  },
  {
    value: 'noTfnResident',
    label: 'Resident, no TFN',
    shortLabel: 'No TFN',
    hint: 'Without a tax file number, you withhold at the top rate.',
  },
  {
    value: 'noTfnForeignResident',
    label: 'Foreign resident, no TFN',
    shortLabel: 'Foreign, no TFN',
    hint: 'Without a tax file number, you withhold at the top rate.',
  },
  {
    value: 'other',
    label: 'Another tax table',
    shortLabel: 'Other table',
    hint: 'Such as working holiday makers. You enter the tax withheld.',
  },
];

export function getPayeeOption(payeeType) {
  return PAYEE_OPTIONS.find(({ value }) => value === payeeType);
}

/** Formats the settings that select a pay's tax table: `Weekly · Threshold · Study loan`. */
export function formatPaySettings({ frequency, payeeType, taxFreeThreshold, hasStudyLoan }) {
  const thresholdText = taxFreeThreshold ? 'Threshold' : 'No threshold';
  return [
    FREQUENCY_NAMES[frequency],
    getPayeeOption(payeeType).shortLabel ?? thresholdText,
    hasStudyLoan && 'Study loan',
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Formats cents as `$283 withheld`, with decimals only for an amount that has cents. */
export function formatWithheld(cents) {
  if (cents === null) {
    return 'Tax not entered';
  }
  return `${cents % 100 === 0 ? formatDollars(cents) : formatCents(cents)} withheld`;
}
