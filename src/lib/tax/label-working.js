import { sumBy } from '../arrays';
import { formatLabelName, getLabel } from '../bas-labels';
import { applyInstalmentRate, calculateInstalment, getAppliedRate } from './instalments';
import { COMPONENT_CODES, getDeficit } from './label-rules';
import { EFFECT_VISITORS, getWithholdingMonth, WITHHOLDING_LABEL_CODES } from './line-effects';
import { sumLines } from './line-totals';
import { isWithholdingMonthOnBas, summariseTotals } from './summary';
import { describeStatementMonths } from './summary-notes';
import {
  buildSummaryRow,
  formatLabelAmount,
  formatSummaryAmount,
  PERIOD_FIELDS_BY_CODE,
} from './summary-rows';

const OPPOSITE_GST_CODES = { '1A': '1B', '1B': '1A' };

function listContributions(code, periodRecords) {
  const { period } = periodRecords;
  const contributions = [];
  Object.entries(EFFECT_VISITORS).forEach(([lineType, visitEffects]) => {
    periodRecords[lineType]?.forEach(line =>
      visitEffects(line, (labelCode, cents) => {
        if (labelCode === code) {
          contributions.push({ lineType, line, labelCode, cents });
        }
      }),
    );
  });
  if (!WITHHOLDING_LABEL_CODES.includes(code)) {
    return contributions;
  }
  return contributions.filter(({ line }) =>
    isWithholdingMonthOnBas(getWithholdingMonth(line.date, period), period),
  );
}

function listNegativeLabelSteps(code, { labelCents }) {
  const oppositeCode = OPPOSITE_GST_CODES[code];
  if (!oppositeCode) {
    const description = 'Raised to $0, because a label cannot be negative';
    return [{ description, cents: getDeficit(labelCents[code] ?? 0) }];
  }
  const oppositeName = formatLabelName(oppositeCode);
  return [
    {
      description: `Moved to ${oppositeName}, because a label cannot be negative`,
      cents: getDeficit(labelCents[code]),
    },
    {
      description: `Moved from ${oppositeName}, where refunds took it below $0`,
      cents: getDeficit(labelCents[oppositeCode]),
    },
  ];
}

function listSteps(row, period, lineTotals, summary) {
  const field = PERIOD_FIELDS_BY_CODE[row.code];
  if (field) {
    const isEntered = row.isInUse && row.valueType === 'money' && row.value !== null;
    return isEntered ? [{ description: 'Amount you entered', cents: period[field] }] : [];
  }
  if (row.code === 'T11' && row.isInUse && !row.isIncomplete) {
    const incomeCents = summary.labels.T1;
    const description = `${formatSummaryAmount(incomeCents, summary)} × ${getAppliedRate(period)}%`;
    return [{ description, cents: applyInstalmentRate(incomeCents, period, summary.isRounded) }];
  }
  return listNegativeLabelSteps(row.code, lineTotals).filter(step => step.cents > 0);
}

function listComponents(code, period, summary) {
  function buildComponent(componentCode) {
    const { name } = getLabel(componentCode);
    const valueText = formatLabelAmount(componentCode, summary);
    return { code: componentCode, name, cents: summary.labels[componentCode], valueText };
  }
  if (code === '9') {
    const totalCodes = summary.netCents < 0 ? ['8B', '8A'] : ['8A', '8B'];
    const [largerTotal, smallerTotal] = totalCodes.map(buildComponent);
    const cents = 0 - smallerTotal.cents;
    return [
      largerTotal,
      { ...smallerTotal, cents, valueText: formatSummaryAmount(cents, summary) },
    ];
  }
  if (code === '5A') {
    const { sourceLabelCode } = calculateInstalment(period);
    return sourceLabelCode ? [buildComponent(sourceLabelCode)] : [];
  }
  return (COMPONENT_CODES[code] ?? []).map(buildComponent);
}

/**
 * Returns the label's summary row, which includes its `formula`, plus how its value arises:
 *
 * - `contributions`: `[{ lineType, line, labelCode, cents }]`. See `describeContribution`.
 * - `components`: `[{ code, name, cents, valueText }]`, the labels that a derived label is made of.
 * - `steps`: `[{ description, cents }]`, amounts that are typed, multiplied, moved or clamped.
 * - `droppedCents`: the total of those three signed lists less the label's value, or null without one.
 * - `note`: a sentence about lines that the label leaves out, or null.
 */
export function buildLabelWorking(code, periodRecords, options) {
  const { period } = periodRecords;
  const lineTotals = sumLines(periodRecords);
  const summary = summariseTotals(period, lineTotals, options);
  const row = buildSummaryRow(code, period, summary);
  const contributions = listContributions(code, periodRecords);
  const components = listComponents(code, period, summary);
  const steps = listSteps(row, period, lineTotals, summary);
  const hasAmount = row.valueType === 'money' && row.value !== null;
  const sumCents = sumBy(contributions.concat(components, steps), item => item.cents);
  return {
    ...row,
    contributions,
    components,
    steps,
    droppedCents: hasAmount ? sumCents - row.value : null,
    note: row.section === 'wages' ? describeStatementMonths(summary) : null,
  };
}
