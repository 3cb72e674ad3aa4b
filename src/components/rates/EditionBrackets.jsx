import { useState } from 'react';
import { formatRateDates } from '../../lib/rates/rate-coverage';
import { formatBracketEarnings } from '../../lib/rates/rate-periods';
import { MAX_BAR_FONT_SCALE } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SheetBody } from '../ui/Sheet';
import { RateGrid } from './RateGrid';

/** Each `value` is the ATO's scale number. */
const SCALE_OPTIONS = [
  { value: 2, label: 'Threshold' },
  { value: 1, label: 'No threshold' },
  { value: 3, label: 'Foreign' },
];

function formatCoefficient(coefficient) {
  return coefficient.toFixed(4).replace('-', '−');
}

export function EditionBrackets({ edition }) {
  const [scaleNumber, setScaleNumber] = useState(SCALE_OPTIONS[0].value);
  const { brackets } = edition.scales.find(({ scale }) => scale === scaleNumber);
  const rows = brackets.map(({ a, b }, index) => ({
    label: formatBracketEarnings(brackets, index),
    values: [a, b].map(formatCoefficient),
  }));
  const header = (
    <>
      <AppText color="secondaryText" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {formatRateDates(edition)}
      </AppText>
      <SegmentedControl
        label="Tax scale"
        options={SCALE_OPTIONS}
        value={scaleNumber}
        onChange={setScaleNumber}
      />
    </>
  );
  return (
    <SheetBody header={header}>
      <RateGrid titles={['Weekly pay', 'Multiply by', 'Subtract']} rows={rows} columnWidth={80} />
      <ListRow
        title="How it works"
        subtitle="Take the weekly pay in whole dollars and add 99c. Multiply, subtract, then round to the dollar."
      />
    </SheetBody>
  );
}
