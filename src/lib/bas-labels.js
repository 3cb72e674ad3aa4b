import basLabels from '../data/bas-labels.json';

/**
 * Every label, in the order of the ATO's form.
 *
 * - `explanation` is one line, `help` is a paragraph and `formula` says how the value arises.
 * - `valueType` is 'money', 'percent' or 'reasonCode'.
 * - `isAlwaysShown` puts the label on the summary even when the period does not use it.
 * - `isCalculatedByForm` marks a label that the ATO's online form prefills or totals.
 */
export const BAS_LABELS = basLabels;

export const BAS_SECTIONS = [
  { id: 'gst', title: 'GST' },
  { id: 'wages', title: 'PAYG withholding' },
  { id: 'instalments', title: 'PAYG instalments' },
  { id: 'fuel', title: 'Fuel tax credits' },
  { id: 'totals', title: 'Totals' },
];

const LABELS_BY_CODE = new Map(BAS_LABELS.map(label => [label.code, label]));

export function getLabel(code) {
  const label = LABELS_BY_CODE.get(code);
  if (!label) {
    throw new RangeError(`code must be a BAS label code, received ${code}`);
  }
  return label;
}

/** Formats a label for use in a sentence: `GST on sales (1A)`. */
export function formatLabelName(code) {
  return `${getLabel(code).name} (${code})`;
}

/** Returns `[{ id, title, rows }]` for each of `BAS_SECTIONS` that is the `section` of any row. */
export function groupBySection(rows) {
  return BAS_SECTIONS.map(section => ({
    ...section,
    rows: rows.filter(row => row.section === section.id),
  })).filter(section => section.rows.length > 0);
}

/** Formats a label as a title: `1A · GST on sales`. */
export function formatLabelTitle(code) {
  return `${code} · ${getLabel(code).name}`;
}
