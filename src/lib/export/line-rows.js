import { BAS_LABELS } from '../bas-labels';
import { sortByDate } from '../dates';
import { buildLabelWorking } from '../tax/label-working';
import { EFFECT_VISITORS, getWithholdingMonth, WITHHOLDING_LABEL_CODES } from '../tax/line-effects';
import { formatStatementName } from '../tax/summary-notes';
import { describeLine } from './describe-line';

const GST_LABEL_CODES = ['G1', '1A', '1B'];

/** Returns a row for each amount that is moved or added because a label cannot be negative. */
function listAdjustmentRows(period, lines) {
  if (GST_LABEL_CODES.every(code => period.lineTotals.labelCents[code] >= 0)) {
    return [];
  }
  return GST_LABEL_CODES.flatMap(code =>
    buildLabelWorking(code, { period, ...lines }).steps.map(({ description, cents }) => ({
      group: 'Adjustments',
      type: 'Adjustment',
      description,
      amountCents: null,
      date: period.endDate,
      labelCents: { [code]: cents },
      statementName: null,
    })),
  );
}

/**
 * Returns one row for each line, by type and then by date. A row has the fields of `describeLine`,
 * `date`, the signed `labelCents` by label code, and `statementName`, which is null unless the line
 * goes on an instalment activity statement. The other rows add up to the BAS's labels.
 */
export function listLineRows({ period, lines, summary, rateTable }) {
  const statementNamesByMonth = new Map(
    summary.monthlyStatements.map(statement => [
      getWithholdingMonth(statement.startDate, period),
      formatStatementName(statement),
    ]),
  );

  function buildRow(lineType, line) {
    const row = describeLine(lineType, line, rateTable);
    row.date = line.date;
    row.labelCents = {};
    row.statementName = null;
    EFFECT_VISITORS[lineType](line, (labelCode, cents) => {
      row.labelCents[labelCode] = cents;
      if (WITHHOLDING_LABEL_CODES.includes(labelCode)) {
        const month = getWithholdingMonth(line.date, period);
        row.statementName = statementNamesByMonth.get(month) ?? null;
      }
    });
    return row;
  }

  return Object.keys(EFFECT_VISITORS)
    .flatMap(lineType => sortByDate(lines[lineType]).map(line => buildRow(lineType, line)))
    .concat(listAdjustmentRows(period, lines));
}

/** Returns the labels that any of `rows` adds to, in the order of the ATO's form. */
export function listUsedLabels(rows) {
  const usedCodes = new Set(rows.flatMap(row => Object.keys(row.labelCents)));
  return BAS_LABELS.filter(label => usedCodes.has(label.code));
}
