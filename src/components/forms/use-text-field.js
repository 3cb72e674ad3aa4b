import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { removeStaleSeparators } from '../../lib/money';
import { useFormBody } from './FormBody';

/** Binds a TextInput to the field `name`. Its return key is Next with `nextFieldName`, else Done. */
export function useTextField({ name, label, inputMode, nextFieldName }) {
  const { setFocus } = useFormContext();
  const { field, fieldState } = useController({ name });
  const { isReadOnly } = useFormBody();
  const [isFocused, setIsFocused] = useState(false);

  function changeText(text) {
    field.onChange(inputMode === 'decimal' ? removeStaleSeparators(field.value, text) : text);
  }

  function handleBlur() {
    setIsFocused(false);
    // Leaving an empty field is not an error until the user saves.
    if (field.value !== '') {
      field.onBlur();
    }
  }

  const returnKeyProps = nextFieldName
    ? {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => setFocus(nextFieldName),
      }
    : { returnKeyType: 'done' };
  const inputProps = {
    ref: field.ref,
    'aria-label': label,
    value: field.value,
    readOnly: isReadOnly,
    inputMode,
    onChangeText: changeText,
    onFocus: () => setIsFocused(true),
    onBlur: handleBlur,
    ...returnKeyProps,
  };
  return { inputProps, isFocused, error: fieldState.error };
}
