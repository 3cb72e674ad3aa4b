import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { formatFieldAmount } from '../../lib/money';
import { canHaveStudyLoan } from '../../lib/tax/payee-rules';
import { spacing } from '../../theme/tokens';
import { MoreOptions } from '../forms/MoreOptions';
import { SelectField } from '../forms/SelectField';
import { SwitchField } from '../forms/SwitchField';
import { MoneyField } from '../forms/TextField';
import { useErrorRefresh } from '../forms/use-error-refresh';
import { getPayeeOption, PAYEE_OPTIONS } from './pay-run-options';

const OTHER_TABLE_HINT = 'Copy it from the payslip, or from the ATO’s table for this worker.';
const MISSING_TABLE_HINT =
  'Tallyroo has no tax table for this date. Copy the amount from the payslip.';

/**
 * The payee type, study loan and override under More options. The withheld amount is shown
 * outside it when no table applies. `preview` comes from `previewPay`.
 */
export function WithholdingOptions({ preview }) {
  const { isTableMissing, isEdited, tableCents } = preview;
  const [payeeType, hasStudyLoan] = useWatch({ name: ['payeeType', 'hasStudyLoan'] });
  useErrorRefresh('withheldOverride');
  const payeeOption = getPayeeOption(payeeType);
  const summary = [
    payeeOption.shortLabel,
    hasStudyLoan && canHaveStudyLoan(payeeType) && 'Study loan',
    isEdited && !isTableMissing && 'Tax edited',
  ].filter(Boolean);

  return (
    <>
      <MoreOptions
        summary={summary.join(' · ') || 'Resident, no study loan'}
        fieldNames={isTableMissing ? [] : ['withheldOverride']}
      >
        <SelectField
          name="payeeType"
          label="Tax status"
          hint={payeeOption.hint}
          options={PAYEE_OPTIONS}
        />
        {canHaveStudyLoan(payeeType) && (
          <View style={styles.switchRow}>
            <SwitchField name="hasStudyLoan" label="Has a study loan" hint="Such as HECS-HELP" />
          </View>
        )}
        {!isTableMissing && (
          <MoneyField
            name="withheldOverride"
            label="Tax withheld"
            placeholder={formatFieldAmount(tableCents)}
            hint="Leave empty unless the payslip differs."
          />
        )}
      </MoreOptions>
      {isTableMissing && (
        <MoneyField
          name="withheldOverride"
          label="Tax withheld"
          hint={payeeType === 'other' ? OTHER_TABLE_HINT : MISSING_TABLE_HINT}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The row pads itself, and so does MoreOptions.
  switchRow: { marginHorizontal: -spacing.lg, marginVertical: -spacing.md },
});
