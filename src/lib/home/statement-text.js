import {
  describeDueDate,
  describeTimeUntilDue,
  formatShortDueDate,
} from '../periods/due-date-text';
import { describeNetAmount } from '../periods/net-amount-text';
import { formatPeriodName } from '../period-dates';
import { summariseTotals } from '../tax/summary';

const TITLE_BY_TYPE = { bas: 'Next BAS due', ias: 'Monthly withholding due' };
const ACTION_LABEL_BY_STATUS = { draft: 'Continue', finalised: 'Summary' };

function formatStatementRange({ type, range }) {
  return type === 'ias' ? `${formatPeriodName(range)} IAS` : formatPeriodName(range);
}

/** Gives `December 2026 · due 21 Jan`. A finalised period omits a date that has passed. */
export function describeStatement(statement, today) {
  const { dueDate, period } = statement;
  const name = formatStatementRange(statement);
  const dateText = formatShortDueDate(dueDate, today);
  if (dueDate >= today) {
    return `${name} · due ${dateText}`;
  }
  return period?.status === 'finalised' ? name : `${name} · due date was ${dateText}`;
}

function describeStatementAmount({ type, range, period }, roundSummary) {
  const summary = summariseTotals(period, period.lineTotals, { roundSummary });
  if (type === 'bas') {
    return describeNetAmount(summary);
  }
  const { labels } = summary.monthlyStatements.find(month => month.startDate === range.startDate);
  return describeNetAmount({
    netCents: labels.W5,
    isRounded: summary.isRounded,
    isComplete: !summary.incompleteLabels.includes('W5'),
  });
}

/** Returns the texts of Home's leading card. `figureSuffix` is null before the period is started. */
export function describeNextStatement(nextStatement, { today, roundSummary }) {
  const { type, range, period, dueDate } = nextStatement;
  const dateTexts = {
    title: TITLE_BY_TYPE[type],
    tag: period?.status === 'finalised' ? 'Finalised' : describeTimeUntilDue(dueDate, today),
    dueText: describeDueDate(dueDate, today),
  };
  if (!period) {
    return {
      ...dateTexts,
      figure: formatPeriodName(range),
      figureSuffix: null,
      detail: 'Not started',
      actionLabel: 'Start',
    };
  }
  const { amountText, direction, isComplete } = describeStatementAmount(
    nextStatement,
    roundSummary,
  );
  return {
    ...dateTexts,
    figure: amountText,
    figureSuffix: isComplete ? direction : `${direction}, incomplete`,
    detail: formatStatementRange(nextStatement),
    actionLabel: ACTION_LABEL_BY_STATUS[period.status],
  };
}
