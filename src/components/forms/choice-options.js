/** Returns the `options` of a `SelectField` or `SegmentedField`. */
export function toOptions(labelsByValue) {
  return Object.entries(labelsByValue).map(([value, label]) => ({ value, label }));
}
