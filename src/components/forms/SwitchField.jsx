import { useController } from 'react-hook-form';
import { SwitchRow } from '../ui/SwitchRow';
import { useFormBody } from './FormBody';

/** A boolean field, as a row of a `RowCard`. */
export function SwitchField({ name, label, hint }) {
  const { field } = useController({ name });
  const { isReadOnly } = useFormBody();
  return (
    <SwitchRow
      label={label}
      hint={hint}
      value={field.value}
      onChange={field.onChange}
      isDisabled={isReadOnly}
    />
  );
}
