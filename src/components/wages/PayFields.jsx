import { formatLabelName } from '../../lib/bas-labels';
import { FieldRow } from '../forms/Field';
import { TextField } from '../forms/TextField';
import { EmployeeSuggestions } from './EmployeeSuggestions';
import { GrossPayCard } from './GrossPayCard';
import { WithholdingOptions } from './WithholdingOptions';

const GROSS_HINT = `Before tax, without super. Adds to ${formatLabelName('W1')}.`;

/**
 * The fields of one employee's pay. `preview` comes from `previewPay`. The optional `result`
 * follows the gross pay, to stay in view while that is typed.
 */
export function PayFields({ businessId, dateField, getPrefill, preview, result }) {
  return (
    <>
      <FieldRow>
        <TextField
          name="employeeLabel"
          label="Employee"
          placeholder="Name or role"
          autoCapitalize="words"
          nextFieldName="gross"
        />
        {dateField}
      </FieldRow>
      <EmployeeSuggestions businessId={businessId} getPrefill={getPrefill} />
      <GrossPayCard hint={GROSS_HINT} />
      {result}
      <WithholdingOptions preview={preview} />
    </>
  );
}
