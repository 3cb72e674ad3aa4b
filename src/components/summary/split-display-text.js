/** Returns a summary row's `valueText`, and for label 9 the `direction` that follows it. */
export function splitDisplayText({ code, displayText }) {
  const [valueText, direction] = code === '9' ? displayText.split(' ') : [displayText];
  return { valueText, direction };
}
