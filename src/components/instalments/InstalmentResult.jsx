import { formatLabelName, getLabel } from '../../lib/bas-labels';
import { formatCents } from '../../lib/money';
import { parseInstalmentFigures } from '../../lib/schemas/instalment-form';
import { calculateInstalment, getAppliedRate } from '../../lib/tax/instalments';
import { ResultLine } from '../lines/ResultLine';

/** Shows the instalment that the form's `values` give. */
export function InstalmentResult({ values }) {
  const figures = parseInstalmentFigures(values);
  if (!figures) {
    return <ResultLine tone="neutral" message="Fill in the figures to see your instalment" />;
  }
  const { labels, sourceLabelCode } = calculateInstalment(figures, { roundSummary: false });
  const value = formatCents(labels['5A']);
  if (sourceLabelCode !== 'T11') {
    return <ResultLine code="5A" message={`Your ${getLabel('5A').name}`} value={value} />;
  }
  const formula = `${formatCents(labels.T1)} × ${getAppliedRate(figures)}%`;
  return (
    <ResultLine code="T11" message={`${formula} is your ${formatLabelName('5A')}`} value={value} />
  );
}
