import { useState } from 'react';

/** A screen stays mounted while it closes, so it keeps the last `value` that was defined. */
export function useRetainedValue(value) {
  const [lastValue, setLastValue] = useState(value);
  if (value && value !== lastValue) {
    setLastValue(value);
  }
  return value ?? lastValue;
}
