import { useNavigation } from '@react-navigation/native';
import { useRepositories } from '../../contexts/RecordsContext';
import { NO_INSTALMENT } from '../../lib/tax/instalments';
import { showUndoToast } from '../ui/toasts';
import { useAction } from '../ui/use-action';

export function useInstalmentActions(period) {
  const navigation = useNavigation();
  const { updatePeriod } = useRepositories();
  const { runAction } = useAction();

  function openForm() {
    navigation.navigate('InstalmentForm', { periodId: period.id });
  }

  function confirmInstalment() {
    return runAction(() => updatePeriod(period.id, { isInstalmentCarriedForward: false }));
  }

  function removeInstalment() {
    const removedFields = Object.fromEntries(
      Object.keys(NO_INSTALMENT).map(name => [name, period[name]]),
    );
    return runAction(async () => {
      await updatePeriod(period.id, NO_INSTALMENT);
      showUndoToast('Removed the instalment', () => updatePeriod(period.id, removedFields));
    }, 'Couldn’t remove the instalment. Try again.');
  }

  return { openForm, confirmInstalment, removeInstalment };
}
