import { getCategoryShortName } from '../../categories';
import { normaliseName } from '../../text';

const SECTIONS = [
  { key: 'in', title: 'Money in' },
  { key: 'out', title: 'Money out' },
];

/** Formats what a rule does: `Insurance · 60% business · Full GST`. */
export function describeRule({ categoryId, businessUsePercent, chargesFullGst }) {
  return [
    getCategoryShortName(categoryId),
    businessUsePercent < 100 && `${businessUsePercent}% business`,
    chargesFullGst && 'Full GST',
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Returns a list section for each direction, with the `rules` that match `query` from A to Z. */
export function listRuleSections(rules, query) {
  const searchText = normaliseName(query);
  const matches = rules
    .filter(rule => normaliseName(`${rule.payeeName} ${describeRule(rule)}`).includes(searchText))
    .sort((first, second) => (first.payeeKey < second.payeeKey ? -1 : 1));
  return SECTIONS.map(section => ({
    ...section,
    items: matches.filter(({ direction }) => direction === section.key),
  }));
}
