import { useDeferredValue } from 'react';

/**
 * Renders each new `children` at low priority, after the tap or keystroke that caused it has been
 * answered. With a `placeholder`, which may be null, it defers the first render too, so that a
 * screen starts its transition at once and renders its content while it slides in.
 *
 * A text field or switch in `children` must keep its value in a component that is also in it.
 */
export function DeferredContent({ placeholder, children }) {
  return useDeferredValue(children, placeholder);
}
