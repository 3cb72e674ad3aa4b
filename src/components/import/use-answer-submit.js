import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { describeAnswer } from '../../lib/import/plan/import-text';
import { sizes, spacing } from '../../theme/tokens';
import { showUndoToast } from '../ui/toasts';
import { useReview } from './review-context';

function toAnswerTarget({ groupKey, importKey }) {
  if (importKey) {
    return { importKey };
  }
  return groupKey ? { groupKeys: [groupKey] } : {};
}

/**
 * Returns `submitAnswer(answer)`, which saves the answer and offers Undo. `selection` is
 * `{ groupKey }` for a group, `{ groupKey, importKey }` for one of its rows, or `{}` for every row.
 */
export function useAnswerSubmit(selection) {
  const { groups, saveAnswer } = useReview();
  // At its usual height, the toast would cover the next payee's chips on a small phone.
  const bottomOffset = useSafeAreaInsets().bottom + sizes.actionBar + spacing.xs;
  return async function submitAnswer(answer) {
    const subject = groups.find(({ key }) => key === selection.groupKey)?.payeeName ?? 'All rows';
    const { undoChange } = await saveAnswer(toAnswerTarget(selection), answer);
    showUndoToast(`${subject}: ${describeAnswer(answer)}`, undoChange, { bottomOffset });
  };
}
