import { formatSummaryAmount, getNetDirection } from '../tax/summary-rows';

/** Returns the parts of `$312 refund`, and `fullText`, which also says when it is incomplete. */
export function describeNetAmount({ netCents, isRounded, isComplete }) {
  const amountText = formatSummaryAmount(Math.abs(netCents), { isRounded });
  const direction = getNetDirection(netCents);
  const fullText = `${amountText} ${direction}${isComplete ? '' : ', incomplete'}`;
  return { amountText, direction, isComplete, fullText };
}
