import { useState } from 'react';
import { formatBracketEarnings } from '../../lib/rates/rate-periods';
import { Hint } from '../ui/Hint';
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

export function EditionBrackets({ scales }) {
  const [scaleNumber, setScaleNumber] = useState(SCALE_OPTIONS[0].value);
  const { brackets } = scales.find(({ scale }) => scale === scaleNumber);
  const rows = brackets.map(({ a, b }, index) => ({
    label: formatBracketEarnings(brackets, index),
    values: [a, b].map(formatCoefficient),
  }));
  return (
    <SheetBody
      header={
        <SegmentedControl
          label="Tax scale"
          options={SCALE_OPTIONS}
          value={scaleNumber}
          onChange={setScaleNumber}
        />
      }
      footer={
        <Hint>
          Take the weekly pay in whole dollars plus 99c. Multiply, subtract, then round to the
          dollar.
        </Hint>
      }
    >
      <RateGrid titles={['Weekly pay', 'Multiply by', 'Subtract']} rows={rows} columnWidth={80} />
    </SheetBody>
  );
}
