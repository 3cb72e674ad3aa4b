import Trash from 'lucide-react-native/icons/trash';
import { useWatch } from 'react-hook-form';
import {
  GstBasisField,
  ReportingCycleField,
  WithholdingCycleField,
} from '../../components/businesses/ReportingFields';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { useSchemaForm } from '../../components/forms/use-schema-form';
import { Button } from '../../components/ui/Button';
import { useDialogs } from '../../components/ui/DialogProvider';
import { Hint } from '../../components/ui/Hint';
import { useAction } from '../../components/ui/use-action';
import { useDiscardGuard } from '../../components/ui/use-discard-guard';
import { useBusiness, useBusinessPeriods, useRepositories } from '../../contexts/RecordsContext';
import { businessFormSchema, toBusinessFormValues } from '../../lib/schemas/business-form';
import { formatCount } from '../../lib/text';

function describeDeletion(periodCount) {
  const periodText =
    periodCount > 0 ? `, its ${formatCount(periodCount, 'BAS period')} and all their entries` : '';
  return `This deletes the business${periodText}. It can’t be undone.`;
}

export function BusinessFormScreen({ navigation, route }) {
  const businessId = route.params?.businessId;
  const business = useBusiness(businessId);
  const periods = useBusinessPeriods(businessId);
  const { saveBusiness, deleteBusiness } = useRepositories();
  const { requestConfirmation } = useDialogs();
  const { runAction } = useAction();
  const form = useSchemaForm(businessFormSchema, toBusinessFormValues(business));
  const cycle = useWatch({ control: form.control, name: 'cycle' });
  const leaveWithoutPrompt = useDiscardGuard(form.formState.isDirty);
  const returnHome = () => leaveWithoutPrompt(navigation.popToTop);

  async function saveValues(values) {
    await saveBusiness({ ...business, ...values });
    returnHome();
  }

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${business.name}?`,
      message: describeDeletion(periods.length),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteBusiness(businessId);
      returnHome();
    }
  }

  return (
    <FormScreen title={business ? 'Edit business' : 'New business'} form={form} onSave={saveValues}>
      <TextField
        name="name"
        label="Business name"
        nextFieldName="abn"
        autoCapitalize="words"
        autoFocus={!business}
      />
      <TextField name="abn" label="ABN" placeholder="Optional" inputMode="numeric" />
      <GstBasisField />
      <ReportingCycleField />
      {cycle === 'quarterly' && <WithholdingCycleField />}
      {periods.length > 0 && <Hint>Changes to how you report apply to new periods only.</Hint>}
      {business && (
        <Button
          label="Delete business"
          icon={Trash}
          tone="error"
          onPress={() => runAction(confirmDeletion, 'Couldn’t delete the business. Try again.')}
        />
      )}
    </FormScreen>
  );
}
