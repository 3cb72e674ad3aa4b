import { BAS_LABELS } from '../bas-labels';
import { COMPONENT_CODES } from './label-rules';
import { WITHHOLDING_LABEL_CODES } from './line-effects';

function listIncompleteInstalmentLabels({ instalmentMethod }, { missingLabelCodes }) {
  if (missingLabelCodes.length === 0) {
    return [];
  }
  return [...missingLabelCodes, ...(instalmentMethod === 'rate' ? ['T11', '5A'] : ['5A'])];
}

/** Returns the codes of the labels that depend on an unknown amount, in the form's order. */
export function listIncompleteLabels(period, lineTotals, instalment) {
  const lineLabelCodes = [...Object.keys(lineTotals.labelCents), ...WITHHOLDING_LABEL_CODES];
  const codes = new Set([
    ...lineTotals.reviewLabelCodes,
    ...(lineTotals.missingWithholdingCount > 0 ? ['W2'] : []),
    ...(lineTotals.missingRateCount > 0 ? ['7D'] : []),
    ...(period.hasDamagedRecords ? lineLabelCodes : []),
    ...listIncompleteInstalmentLabels(period, instalment),
  ]);
  if (codes.size === 0) {
    return [];
  }
  function isIncomplete(code) {
    return code === '9' || codes.has(code) || (COMPONENT_CODES[code] ?? []).some(isIncomplete);
  }
  return BAS_LABELS.map(label => label.code).filter(isIncomplete);
}
