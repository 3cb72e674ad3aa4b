import { formatLabelName } from '../../lib/bas-labels';
import { formatCents } from '../../lib/money';
import { formatCount } from '../../lib/text';
import { ResultLine } from '../lines/ResultLine';

/** `preview` comes from `previewRepeatedPay`. */
export function RepeatPayResult({ preview }) {
  const { payCount, totals } = preview;
  if (!totals) {
    return <ResultLine tone="neutral" message="Enter the pay and its dates to see the totals" />;
  }
  const wagesText = `${formatLabelName('W1')} ${formatCents(totals.grossCents)}`;
  return (
    <ResultLine
      code="W2"
      message={`Tax withheld from ${formatCount(payCount, 'pay')}\n${wagesText}`}
      value={formatCents(totals.withheldCents)}
    />
  );
}
