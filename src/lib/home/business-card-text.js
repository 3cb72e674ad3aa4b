import { formatAbn } from '../abn';
import { describeNetAmount } from '../periods/net-amount-text';
import { formatPeriodName } from '../period-dates';
import { calculateDueDate } from '../tax/due-dates';
import { summariseTotals } from '../tax/summary';
import { isStatementPending } from './next-statement';
import { describeStatement } from './statement-text';

function buildBasStatement(period, rateTable) {
  return { type: 'bas', range: period, period, dueDate: calculateDueDate(period, rateTable) };
}

function listCardStatements({ latestPeriod, previousPeriod, nextStatement }, { today, rateTable }) {
  if (!latestPeriod) {
    return [nextStatement];
  }
  const isLatestNext = nextStatement.type === 'bas' && nextStatement.period === latestPeriod;
  // A finalised BAS may still have to be lodged and paid after the next period is started.
  const isPreviousDue =
    previousPeriod?.status === 'finalised' && calculateDueDate(previousPeriod, rateTable) >= today;
  return [
    buildBasStatement(latestPeriod, rateTable),
    isPreviousDue && buildBasStatement(previousPeriod, rateTable),
    isStatementPending(nextStatement) && !isLatestNext && nextStatement,
  ].filter(Boolean);
}

function describeOtherDrafts(drafts) {
  const [period] = drafts;
  const text = drafts.length === 1 ? formatPeriodName(period) : `${drafts.length} earlier periods`;
  return { text, period };
}

/**
 * Returns the texts of a business's card on Home. `netAmount` is the latest period's, or null without
 * one. Each of `statusLines` is `{ text, period }`, where `period` is null until it is started.
 */
export function describeBusinessCard(overview, { today, rateTable, roundSummary }) {
  const { business, latestPeriod, otherDrafts } = overview;
  const statusLines = listCardStatements(overview, { today, rateTable }).map(statement => ({
    text: describeStatement(statement, today),
    period: statement.period,
  }));
  if (otherDrafts.length > 0) {
    statusLines.push(describeOtherDrafts(otherDrafts));
  }
  return {
    abnText: business.abn ? `ABN ${formatAbn(business.abn)}` : 'No ABN added',
    netAmount:
      latestPeriod &&
      describeNetAmount(summariseTotals(latestPeriod, latestPeriod.lineTotals, { roundSummary })),
    statusLines,
  };
}
