import { SegmentedControl } from '../ui/SegmentedControl';
import { Field } from './Field';
import { useChoiceField } from './use-choice-field';

/** With `isLabelHidden`, only screen readers get `label`. */
export function SegmentedField({ name, label, hint, options, isLabelHidden = false, onChange }) {
  const { fieldRef, value, selectValue, error, isReadOnly } = useChoiceField({ name, onChange });
  return (
    <Field ref={fieldRef} label={isLabelHidden ? null : label} hint={hint} error={error}>
      <SegmentedControl
        label={label}
        options={options}
        value={value}
        onChange={selectValue}
        isDisabled={isReadOnly}
      />
    </Field>
  );
}
