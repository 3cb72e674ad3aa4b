import { useEffect } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

/** Validates the invalid field `name` again when any field changes, for a rule that spans fields. */
export function useErrorRefresh(name) {
  const { getFieldState, trigger } = useFormContext();
  const formValues = useWatch();
  useEffect(() => {
    if (getFieldState(name).invalid) {
      trigger(name);
    }
  }, [formValues, name, getFieldState, trigger]);
}
