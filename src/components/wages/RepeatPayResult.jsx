import { formatCents } from '../../lib/money';
import { formatCount } from '../../lib/text';
import { ResultLine } from '../lines/ResultLine';

/** `preview` comes from `previewRepeatedPay`. */
export function RepeatPayResult({ preview }) {
  const { payCount, totals } = preview;
  if (!totals) {
    return <ResultLine tone="neutral" message="Enter the pay and its dates to see the totals" />;
  }
  return (
    <ResultLine
      code="W2"
      message={`Tax withheld from ${formatCount(payCount, 'pay')} totalling ${formatCents(totals.grossCents)}`}
      value={formatCents(totals.withheldCents)}
    />
  );
}
