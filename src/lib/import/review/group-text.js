import { sumBy } from '../../arrays';
import { findCategory } from '../../categories';
import { formatCents } from '../../money';
import { calculateLineGst } from '../../tax/gst';
import { formatCount, preventLineBreaks } from '../../text';
import { findGroupQuestion } from './review-sections';

const SOURCE_LABELS = { rule: 'Follows your rule', suggestion: 'Suggested category' };

/** Joins the truthy `phrases` so that a line breaks only between them. */
function joinPhrases(phrases) {
  return phrases.filter(Boolean).map(preventLineBreaks).join('\u00a0· ');
}

function getDirectionNoun({ direction }) {
  return direction === 'in' ? 'deposit' : 'payment';
}

function describeRowCount({ status, transactions, includedTransactions }, noun) {
  if (status === 'omitted') {
    return `${formatCount(transactions.length, 'row')} left out`;
  }
  const isRefund = includedTransactions.every(({ refundType }) => refundType !== null);
  return formatCount(includedTransactions.length, isRefund ? 'refund' : noun);
}

/** A suggestion assumes 100%, and says so where the category often has private use. */
function describeBusinessUse({ businessUsePercent, categoryId, source }) {
  const isAssumed = source === 'suggestion' && findCategory(categoryId).asksBusinessUse;
  const isShown = businessUsePercent !== null && (businessUsePercent < 100 || isAssumed);
  return isShown ? `${businessUsePercent}% business` : null;
}

/** Returns the subtitle of a group's list row: `19 rows · Fuel`, and a note on a second line. */
export function describeGroup(group) {
  if (group.status === 'omitted' || group.status === 'needsCategory') {
    return describeRowCount(group, getDirectionNoun(group));
  }
  const categoryName = findCategory(group.categoryId)?.shortName ?? 'Several categories';
  const firstLine = joinPhrases([describeRowCount(group, 'row'), categoryName]);
  // A suggestion without a question is listed under a heading that says so.
  const needsSuggestionNote = group.source === 'suggestion' && findGroupQuestion(group);
  const note = needsSuggestionNote ? 'Suggested' : describeBusinessUse(group);
  return note ? `${firstLine}\n${note}` : firstLine;
}

/** Returns `19 payments · Follows your rule`. */
export function describeGroupSource(group) {
  return joinPhrases([
    describeRowCount(group, getDirectionNoun(group)),
    SOURCE_LABELS[group.source],
  ]);
}

/** Returns null for a group that is left out, or whose GST is not known yet. */
export function describeGroupGst(group, rateTable) {
  const { status, includedTransactions } = group;
  if (status === 'omitted' || findGroupQuestion(group)) {
    return null;
  }
  if (includedTransactions.every(({ gstStatus }) => gstStatus === 'excluded')) {
    return 'Not on BAS';
  }
  const gstCents = sumBy(includedTransactions, line => calculateLineGst(line, rateTable));
  return gstCents === 0 ? 'No GST' : `GST ${formatCents(gstCents)}`;
}
