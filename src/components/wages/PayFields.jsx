import { formatLabelName } from '../../lib/bas-labels';
import { TextField } from '../forms/TextField';
import { EmployeeSuggestions } from './EmployeeSuggestions';
import { GrossPayCard } from './GrossPayCard';
import { WithholdingOptions } from './WithholdingOptions';

const GROSS_HINT = `Before tax, without super. Adds to ${formatLabelName('W1')}.`;

/** The fields of one employee's pay. `preview` comes from `previewPay`. */
export function PayFields({ businessId, dateField, getPrefill, preview }) {
  return (
    <>
      <TextField
        name="employeeLabel"
        label="Employee"
        placeholder="Name or role"
        autoCapitalize="words"
        nextFieldName="gross"
      />
      <EmployeeSuggestions businessId={businessId} getPrefill={getPrefill} />
      <GrossPayCard hint={GROSS_HINT} />
      {dateField}
      <WithholdingOptions preview={preview} />
    </>
  );
}
