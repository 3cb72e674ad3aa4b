import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useRepositories } from '../../contexts/RecordsContext';
import { showUndoToast } from '../ui/toasts';
import { useAction } from '../ui/use-action';
import { LINE_TYPE_DETAILS } from './line-types';

/** Returns memoised functions that open the form of a period's line, and delete one with Undo. */
export function useLineActions(periodId) {
  const navigation = useNavigation();
  const { deleteLines, getState } = useRepositories();
  const { runAction } = useAction();

  return useMemo(() => {
    /** `params` has the `lineId` to edit, or optional `initialLine` fields for a new line. */
    function openLineForm(lineType, params) {
      navigation.navigate(LINE_TYPE_DETAILS[lineType].formRoute, { periodId, ...params });
    }

    function deleteLine(lineType, lineId, onDeleted) {
      const { noun } = LINE_TYPE_DETAILS[lineType];
      return runAction(async () => {
        // A deleted line's row can be tapped again until its list has rendered.
        if (!getState().linesByPeriodId[periodId][lineType].some(({ id }) => id === lineId)) {
          return;
        }
        const { undoChange } = await deleteLines(periodId, lineType, [lineId]);
        onDeleted?.();
        showUndoToast(`Deleted the ${noun}`, undoChange);
      }, `Couldn’t delete the ${noun}. Try again.`);
    }

    return { openLineForm, deleteLine };
  }, [periodId, navigation, deleteLines, getState, runAction]);
}
