import { useRateTable, useToday } from '../../contexts/ServicesContext';
import { describeDueDate } from '../../lib/periods/due-date-text';
import { calculateDueDate } from '../../lib/tax/due-dates';
import { AppText } from '../ui/AppText';
import { HeroCard, HeroFigure } from '../ui/HeroCard';

function describeProgress({ basSections, isNil }) {
  if (isNil) {
    return {
      value: 'Nil BAS',
      message: 'You have nothing to report, but you must still lodge by the due date.',
    };
  }
  const rows = basSections.flatMap(section => section.rows).filter(row => row.copyText !== null);
  const copiedCount = rows.filter(row => row.isCopied).length;
  return {
    value: `${copiedCount} of ${rows.length}`,
    suffix: 'copied',
    message:
      copiedCount === rows.length
        ? 'Compare the form’s totals with the ones below, then lodge it.'
        : 'Open this BAS in the ATO’s online services. Tap a figure here, then paste it there.',
  };
}

/** `atoForm` is the result of `buildAtoForm`. */
export function CopyProgressCard({ period, atoForm }) {
  const dueDate = calculateDueDate(period, useRateTable());
  const today = useToday();
  const { value, suffix, message } = describeProgress(atoForm);
  return (
    <HeroCard title="Your BAS" tag={describeDueDate(dueDate, today)}>
      <HeroFigure value={value} suffix={suffix} />
      <AppText variant="caption" color="onGradient">
        {message}
      </AppText>
    </HeroCard>
  );
}
