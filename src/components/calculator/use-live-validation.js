import { useEffect } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

/** Validates the text field `name` as it is typed, because a calculator has no Save to do that. */
export function useLiveValidation(name) {
  const { trigger, clearErrors } = useFormContext();
  const text = useWatch({ name });
  useEffect(() => {
    if (text === '') {
      clearErrors(name);
    } else {
      trigger(name);
    }
  }, [text, name, trigger, clearErrors]);
}
