import { formatFuelRate, formatLitres } from '../../lib/fuel/fuel-text';
import { formatCents } from '../../lib/money';
import { ResultLine } from '../lines/ResultLine';

function describeCredit({ litres, centsPerLitre, isDateRequired }) {
  if (centsPerLitre === null) {
    return isDateRequired ? 'Choose the date' : 'Choose the fuel use';
  }
  const rateText = formatFuelRate(centsPerLitre);
  return litres === null ? `At ${rateText}` : `${formatLitres(litres)} × ${rateText}`;
}

/** `preview` comes from `previewFuelEntry`. */
export function FuelResult({ preview }) {
  const { isTableMissing, centsPerLitre, creditCents } = preview;
  if (isTableMissing && centsPerLitre === null) {
    return (
      <ResultLine
        tone="warning"
        message="Rate unavailable, so this saves with no credit"
        value={formatCents(0)}
      />
    );
  }
  return (
    <ResultLine
      code="7D"
      message={`Fuel tax credit\n${describeCredit(preview)}`}
      value={creditCents === null ? null : formatCents(creditCents)}
    />
  );
}
