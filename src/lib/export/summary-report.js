import { formatAbn } from '../abn';
import { formatDate } from '../dates';
import { DISCLAIMER_TEXT, DISCLAIMER_TITLE } from '../disclaimer';
import { formatPeriodName } from '../period-dates';
import { GST_BASIS_NAMES } from '../periods/reporting-names';
import { calculateDueDate } from '../tax/due-dates';
import { listStatementSections } from '../tax/statement-sections';
import {
  describeIncompleteFigures,
  describeNegativeSales,
  describeOnlineExtension,
  describeStatementMonths,
} from '../tax/summary-notes';
import { listSummarySections } from '../tax/summary-rows';

/** Returns `Draft` or `Finalised`, followed by `, incomplete` when a figure is. */
export function formatExportStatus({ period, summary }) {
  const statusName = period.status === 'draft' ? 'Draft' : 'Finalised';
  return summary.isComplete ? statusName : `${statusName}, incomplete`;
}

/** Returns the content that the text and the PDF share. `facts` holds `[name, value]` pairs. */
export function buildSummaryReport({ business, period, summary, rateTable, today }) {
  return {
    title: `BAS summary, ${formatPeriodName(period)}`,
    businessName: business.name,
    facts: [
      business.abn && ['ABN', formatAbn(business.abn)],
      ['Period', `${formatDate(period.startDate)} to ${formatDate(period.endDate)}`],
      ['GST basis', GST_BASIS_NAMES[period.gstBasis]],
      ['Due', formatDate(calculateDueDate(period, rateTable), 'weekdayFull')],
      ['Status', formatExportStatus({ period, summary })],
    ].filter(Boolean),
    warnings: [
      period.status === 'draft' && 'Draft: these figures may still change.',
      describeIncompleteFigures(period),
      describeNegativeSales(summary),
    ].filter(Boolean),
    sections: [
      ...listSummarySections(period, summary),
      ...listStatementSections(period, summary, rateTable),
    ],
    notes: [
      describeStatementMonths(summary),
      describeOnlineExtension(period),
      summary.isRounded && 'Cents are dropped from each label, as on the ATO’s form.',
      `Prepared with Tallyroo on ${formatDate(today)}, rate table ${rateTable.version}.`,
      `${DISCLAIMER_TITLE}. ${DISCLAIMER_TEXT}`,
    ].filter(Boolean),
  };
}
