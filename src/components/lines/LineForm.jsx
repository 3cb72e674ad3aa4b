import { useNavigation, useRoute } from '@react-navigation/native';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Trash from 'lucide-react-native/icons/trash';
import { formatPeriodName } from '../../lib/period-dates';
import { FormScreen } from '../forms/FormScreen';
import { FinalisedBanner } from '../periods/FinalisedBanner';
import { IconButton } from '../ui/IconButton';
import { showToast } from '../ui/toasts';
import { useDiscardGuard } from '../ui/use-discard-guard';
import { LINE_TYPE_DETAILS } from './line-types';
import { useLineActions } from './use-line-actions';
import { useLineSave } from './use-line-save';

function getTitleVerb(line, isReadOnly) {
  if (!line) {
    return 'New';
  }
  return isReadOnly ? 'View' : 'Edit';
}

/**
 * The screen around the fields of any line: Save, "Save, add another", Duplicate, Delete, the
 * out-of-period question and the finalised state.
 *
 * `lineRoute` comes from `useLineRoute`. After "Save, add another" the form takes
 * `getNextFormValues(formValues)`, which must clear a required field so that a double tap saves
 * once, and focuses `firstFieldName`. `result` goes to `FormScreen`.
 */
export function LineForm({ lineRoute, form, getNextFormValues, firstFieldName, result, children }) {
  const { lineType, period, line } = lineRoute;
  const navigation = useNavigation();
  const route = useRoute();
  const saveLine = useLineSave(lineRoute);
  const { deleteLine } = useLineActions(period.id);
  const leaveWithoutPrompt = useDiscardGuard(form.formState.isDirty);
  const isReadOnly = period.status === 'finalised';
  const { noun } = LINE_TYPE_DETAILS[lineType];
  const addedMessage = `Added to ${formatPeriodName(period)}`;

  async function saveAndClose(values) {
    const outcome = await saveLine(values);
    if (outcome === 'saved' && route.params.isSaveAnnounced) {
      showToast(addedMessage);
    }
    if (outcome !== 'cancelled') {
      leaveWithoutPrompt();
    }
  }

  async function saveAndReset(values) {
    const outcome = await saveLine(values);
    if (outcome === 'saved') {
      showToast(addedMessage);
    }
    if (outcome !== 'cancelled') {
      form.reset(getNextFormValues(form.getValues()), { keepFieldsRef: true });
      form.setFocus(firstFieldName);
    }
  }

  function duplicateLine() {
    navigation.replace(route.name, {
      periodId: period.id,
      initialLine: line,
      isSaveAnnounced: true,
    });
  }

  const headerActions = line && !isReadOnly && (
    <>
      <IconButton icon={CopyPlus} label={`Duplicate ${noun}`} onPress={duplicateLine} />
      <IconButton
        icon={Trash}
        label={`Delete ${noun}`}
        color="error"
        onPress={() => deleteLine(lineType, line.id, leaveWithoutPrompt)}
      />
    </>
  );
  return (
    <FormScreen
      title={`${getTitleVerb(line, isReadOnly)} ${noun}`}
      subtitle={formatPeriodName(period)}
      headerActions={headerActions}
      form={form}
      result={result}
      isReadOnly={isReadOnly}
      onSave={saveAndClose}
      secondarySave={line ? null : { label: 'Save, add another', onSave: saveAndReset }}
    >
      <FinalisedBanner period={period} />
      {children}
    </FormScreen>
  );
}
