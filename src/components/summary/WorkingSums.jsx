import { sumBy } from '../../lib/arrays';
import { formatCents } from '../../lib/money';
import { formatCount } from '../../lib/text';
import { RowSection } from '../ui/RowSection';
import { LabelRow } from './LabelRow';

/** Returns `[{ description, cents }]`, which add up to the label's value with its components. */
function listAmounts({ contributions, steps, droppedCents }) {
  return [
    contributions.length > 0 && {
      description: `Sum of ${formatCount(contributions.length, 'line')}`,
      cents: sumBy(contributions, contribution => contribution.cents),
    },
    ...steps,
    droppedCents > 0 && {
      description: 'Cents dropped',
      explanation: 'The ATO’s form takes whole dollars',
      cents: -droppedCents,
    },
  ].filter(Boolean);
}

/** The arithmetic from a label's parts to its value. A component calls `onOpenLabel(code)`. */
export function WorkingSums({ working, onOpenLabel }) {
  const amounts = listAmounts(working);
  if (amounts.length + working.components.length === 0) {
    return null;
  }
  return (
    <RowSection title="How it adds up">
      {working.components.map(({ code, name, valueText }) => (
        <LabelRow key={code} row={{ code, name, valueText }} onPress={() => onOpenLabel(code)} />
      ))}
      {amounts.map(({ description, explanation, cents }) => (
        <LabelRow
          key={description}
          row={{ name: description, explanation, valueText: formatCents(cents) }}
        />
      ))}
      <LabelRow
        row={{ ...working, explanation: undefined }}
        codeTone="filled"
        hasIconSpace={working.components.length > 0}
      />
    </RowSection>
  );
}
