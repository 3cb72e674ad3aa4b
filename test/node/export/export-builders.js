import Papa from 'papaparse';
import rateTable from '../../../src/data/rate-table.json';
import { buildLinesCsv } from '../../../src/lib/export/lines-csv';
import { calculateSummary } from '../../../src/lib/tax/summary';
import { buildBusiness, buildPeriodRecords } from '../../builders';

export function buildExportInput({ business, roundSummary = true, ...partialRecords } = {}) {
  const records = buildPeriodRecords(partialRecords);
  const { period, ...lines } = records;
  return {
    business: buildBusiness(business),
    period,
    lines,
    summary: calculateSummary(records, { roundSummary }),
    rateTable: { ...rateTable, version: 'test.1' },
    today: '2027-01-08',
  };
}

/** Returns the rows of the CSV export as objects keyed by column title. */
export function parseExportedCsv(exportInput) {
  return Papa.parse(buildLinesCsv(exportInput), { header: true, delimiter: ',' }).data;
}
