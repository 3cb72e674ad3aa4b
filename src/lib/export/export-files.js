// An `exportInput` is `{ business, period, lines, summary, rateTable, today }`.
import { buildFileName } from '../file-names';
import { formatPeriodName } from '../period-dates';
import { buildLinesCsv } from './lines-csv';
import { buildSummaryHtml } from './summary-html';
import { formatExportStatus } from './summary-report';
import { buildSummaryText } from './summary-text';

function buildExportFileName(exportInput, extension) {
  const { business, period } = exportInput;
  const statusText = formatExportStatus(exportInput).toLowerCase();
  return buildFileName(['BAS', business.name, formatPeriodName(period), statusText], extension);
}

export function createTextFile(exportInput) {
  return {
    fileName: buildExportFileName(exportInput, 'txt'),
    mimeType: 'text/plain',
    text: buildSummaryText(exportInput),
  };
}

export function createPdfFile(exportInput) {
  return { fileName: buildExportFileName(exportInput, 'pdf'), html: buildSummaryHtml(exportInput) };
}

export function createCsvFile(exportInput) {
  return {
    fileName: buildExportFileName(exportInput, 'csv'),
    mimeType: 'text/csv',
    text: buildLinesCsv(exportInput),
  };
}
