import { formatCents } from '../../lib/money';
import { ResultLine } from '../lines/ResultLine';

function describeMissingInput({ grossCents, isEdited, isTableMissing }) {
  if (grossCents === null) {
    return 'Enter the gross pay to see the tax withheld';
  }
  return isEdited || isTableMissing
    ? 'Enter the tax withheld to see the take-home pay'
    : 'Choose the date to see the tax withheld';
}

/** `preview` comes from `previewPay`. */
export function PayResult({ preview }) {
  const { withheldCents, takeHomeCents, isEdited, isWithheldAboveGross } = preview;
  if (isWithheldAboveGross) {
    return <ResultLine tone="warning" message="The tax you entered is more than the pay" />;
  }
  if (withheldCents === null) {
    return <ResultLine tone="neutral" message={describeMissingInput(preview)} />;
  }
  const withheldText = isEdited ? 'Tax you entered' : 'Tax withheld';
  return (
    <ResultLine
      code="W2"
      message={`${withheldText}, leaving take-home pay of ${formatCents(takeHomeCents)}`}
      value={formatCents(withheldCents)}
    />
  );
}
