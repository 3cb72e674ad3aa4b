import { useBusiness, useBusinessPeriods, useRepositories } from '../../contexts/RecordsContext';
import { formatDate } from '../../lib/dates';
import { formatPeriodName, getRangeForDate, isDateInRange } from '../../lib/period-dates';
import { useDialogs } from '../ui/DialogProvider';
import { showToast } from '../ui/toasts';

/**
 * Returns `saveLine(values)`, which first asks about a new date outside the period. It resolves to
 * 'saved', 'moved' (to the date's own period) or 'cancelled'.
 */
export function useLineSave({ lineType, period, line }) {
  const { saveLines, moveLine } = useRepositories();
  const { requestChoice } = useDialogs();
  const business = useBusiness(period.businessId);
  const businessPeriods = useBusinessPeriods(period.businessId);

  function requestDateChoice(date) {
    const targetPeriod =
      businessPeriods.find(candidate => isDateInRange(date, candidate)) ??
      getRangeForDate(date, business.cycle);
    const keepChoice = { value: 'keep', label: 'Keep anyway', tone: 'primary' };
    const moveChoice = { value: 'move', label: `Move to ${formatPeriodName(targetPeriod)}` };
    return requestChoice({
      title: 'This date is outside the period',
      message: `${formatDate(date)} isn’t in ${formatPeriodName(period)}. If you keep it here, it counts on this BAS.`,
      choices: targetPeriod.status === 'finalised' ? [keepChoice] : [moveChoice, keepChoice],
      cancelLabel: 'Change date',
    });
  }

  return async function saveLine(values) {
    const input = line ? { ...values, id: line.id } : values;
    const isDateAccepted = isDateInRange(input.date, period) || input.date === line?.date;
    const choice = isDateAccepted ? 'keep' : await requestDateChoice(input.date);
    if (choice === 'keep') {
      await saveLines(period.id, lineType, [input]);
      return 'saved';
    }
    if (choice === 'move') {
      const result = await moveLine(period.id, lineType, input);
      showToast(`Moved to ${formatPeriodName(result.period)}`);
      return 'moved';
    }
    return 'cancelled';
  };
}
