import { groupBy } from '../../arrays';

const SECTIONS = [
  { key: 'needsCategory', title: 'Needs a category', hasQuestion: true },
  { key: 'needsAnswer', title: 'Needs an answer', hasQuestion: true },
  { key: 'suggested', title: 'Suggested for you to check' },
  { key: 'categorised', title: 'Categorised' },
  { key: 'omitted', title: 'Left out' },
];

/** The invoice date is asked once for all groups, so it is never a group's own question. */
export function findGroupQuestion({ questions }) {
  return questions.find(({ reason }) => reason !== 'invoiceDate');
}

function getSectionKey(group) {
  if (group.status === 'omitted' || findGroupQuestion(group)) {
    return group.status;
  }
  return group.source === 'suggestion' ? 'suggested' : 'categorised';
}

/**
 * Returns the list sections of payee `groups`. The first group under a heading with questions is a
 * section of its own, with the `rowType` 'question'.
 */
export function listReviewSections(groups) {
  const groupsBySectionKey = groupBy(groups, getSectionKey);
  return SECTIONS.flatMap(({ key, title, hasQuestion }) => {
    const items = groupsBySectionKey.get(key) ?? [];
    if (!hasQuestion) {
      return [{ key, title, items }];
    }
    return [
      { key, title, items: items.slice(0, 1), rowType: 'question' },
      { key: `${key}/remaining`, items: items.slice(1) },
    ];
  });
}
