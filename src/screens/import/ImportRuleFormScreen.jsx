import Trash from 'lucide-react-native/icons/trash';
import { useController } from 'react-hook-form';
import { CategoryField } from '../../components/categories/CategoryField';
import { FormScreen } from '../../components/forms/FormScreen';
import { SwitchField } from '../../components/forms/SwitchField';
import { useSchemaForm } from '../../components/forms/use-schema-form';
import { BusinessUseField } from '../../components/transactions/BusinessUseField';
import { RowCard } from '../../components/ui/Card';
import { Hint } from '../../components/ui/Hint';
import { IconButton } from '../../components/ui/IconButton';
import { showUndoToast } from '../../components/ui/toasts';
import { useAction } from '../../components/ui/use-action';
import { useDiscardGuard } from '../../components/ui/use-discard-guard';
import { useRecordState, useRepositories } from '../../contexts/RecordsContext';
import { useRetainedValue } from '../../contexts/use-retained-value';
import { findCategory } from '../../lib/categories';
import { getRuleFieldVisibility, importRuleFormSchema } from '../../lib/schemas/import-rule-form';

/** Edits a rule that the list of rules has loaded. */
export function ImportRuleFormScreen({ route }) {
  const { businessId, ruleId } = route.params;
  const { saveImportRule, deleteImportRule } = useRepositories();
  const { runAction } = useAction();
  const rule = useRetainedValue(
    useRecordState(state =>
      state.importRulesByBusinessId[businessId].find(({ id }) => id === ruleId),
    ),
  );
  const form = useSchemaForm(importRuleFormSchema, {
    categoryId: rule.categoryId,
    chargesFullGst: rule.chargesFullGst,
    businessUsePercent: String(rule.businessUsePercent),
    businessDistance: '',
    totalDistance: '',
  });
  const { field: categoryField } = useController({ control: form.control, name: 'categoryId' });
  const { value: categoryId, onChange: setCategoryId } = categoryField;
  const { hasBusinessUse, hasFullGst } = getRuleFieldVisibility(categoryId);
  const leaveWithoutPrompt = useDiscardGuard(form.formState.isDirty);
  const isMoneyIn = rule.direction === 'in';

  async function saveRule(values) {
    await saveImportRule({ ...rule, ...values });
    leaveWithoutPrompt();
  }

  async function deleteRule() {
    await deleteImportRule(businessId, ruleId);
    showUndoToast('Rule deleted', () => saveImportRule(rule));
    leaveWithoutPrompt();
  }

  return (
    <FormScreen
      title={rule.payeeName}
      subtitle={isMoneyIn ? 'Rule for money in' : 'Rule for money out'}
      headerActions={
        <IconButton
          icon={Trash}
          label="Delete rule"
          color="error"
          onPress={() => runAction(deleteRule)}
        />
      }
      form={form}
      onSave={saveRule}
    >
      <CategoryField
        category={findCategory(categoryId)}
        kind={isMoneyIn ? 'sale' : 'purchase'}
        isRequired
        onChange={category => setCategoryId(category.id)}
      />
      {hasBusinessUse && (
        <BusinessUseField categoryId={categoryId} hint="You claim only this share of the GST." />
      )}
      {hasFullGst && (
        <RowCard>
          <SwitchField
            name="chargesFullGst"
            label="Charges full GST"
            hint="Claim one eleventh, without being asked for each receipt"
          />
        </RowCard>
      )}
      <Hint>This applies to your next import. Rows you’ve already imported don’t change.</Hint>
    </FormScreen>
  );
}
