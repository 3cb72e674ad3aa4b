import { AppText } from '../ui/AppText';
import { AppTextInput } from '../ui/AppTextInput';
import { Field, FieldOutline } from './Field';
import { useTextField } from './use-text-field';

function Affix({ text }) {
  return text ? (
    <AppText aria-hidden color="secondaryText" maxFontSizeMultiplier={1.6}>
      {text}
    </AppText>
  ) : null;
}

/** Props that are not named here go to the TextInput. */
export function TextField({
  name,
  label,
  hint,
  prefix,
  suffix,
  inputMode,
  nextFieldName,
  ...textInputProps
}) {
  const { inputProps, isFocused, error } = useTextField({ name, label, inputMode, nextFieldName });
  return (
    <Field label={label} hint={hint} error={error}>
      <FieldOutline isFocused={isFocused} hasError={Boolean(error)}>
        <Affix text={prefix} />
        <AppTextInput
          accessibilityHint={error?.message ?? hint}
          {...inputProps}
          {...textInputProps}
        />
        <Affix text={suffix} />
      </FieldOutline>
    </Field>
  );
}

export function DecimalField(fieldProps) {
  return <TextField inputMode="decimal" {...fieldProps} />;
}

export function MoneyField(fieldProps) {
  return <DecimalField prefix="$" {...fieldProps} />;
}
