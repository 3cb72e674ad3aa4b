/** Returns the `ListRow` props that show a result of `describeNetAmount`. */
export function getNetAmountProps({ amountText, direction, isComplete }) {
  if (!isComplete) {
    return { value: amountText, valueColor: 'warning', caption: `${direction}, incomplete` };
  }
  const valueColor = direction === 'refund' ? 'positive' : 'text';
  return { value: amountText, valueColor, caption: direction };
}
