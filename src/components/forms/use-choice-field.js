import { useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useFormBody } from './FormBody';

/**
 * Binds a control that takes no keyboard focus to the field `name`. When it holds the form's first
 * error, Save scrolls to the view of `fieldRef`. `onChange` is an optional listener.
 */
export function useChoiceField({ name, onChange }) {
  const { field, fieldState } = useController({ name });
  const { isReadOnly, scrollToView } = useFormBody();
  const fieldRef = useRef(null);
  const { ref: registerFocusTarget } = field;
  useImperativeHandle(registerFocusTarget, () => ({
    focus() {
      Keyboard.dismiss();
      scrollToView(fieldRef.current);
    },
  }));

  function selectValue(value) {
    field.onChange(value);
    onChange?.(value);
  }

  return { fieldRef, value: field.value, selectValue, error: fieldState.error, isReadOnly };
}
