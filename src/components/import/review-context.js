import { createContext, use, useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRetainedValue } from '../../contexts/use-retained-value';
import { describeAnswer } from '../../lib/import/plan/import-text';
import { narrowGroup } from '../../lib/import/review/payee-groups';
import { sizes, spacing } from '../../theme/tokens';
import { showUndoToast } from '../ui/toasts';

/**
 * The rows under review, in a plan or stored: `{ period, groups, isStored, saveAnswer }`.
 * `saveAnswer(target, answer)` resolves to `{ undoChange }`.
 */
export const ReviewContext = createContext(null);

export function useReview() {
  return use(ReviewContext);
}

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

/** Returns the selected rows as a group. A closing screen keeps the last value of deleted rows. */
export function useSelectedGroup({ groupKey, importKey }) {
  const { groups } = useReview();
  const selectedGroup = useMemo(() => {
    const group = groups.find(({ key }) => key === groupKey);
    return group && importKey ? narrowGroup(group, importKey) : group;
  }, [groups, groupKey, importKey]);
  return useRetainedValue(selectedGroup);
}
