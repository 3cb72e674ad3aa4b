import fc from 'fast-check';
import { sumBy } from '../../../src/lib/arrays';
import { getLabel } from '../../../src/lib/bas-labels';
import { listLineTables } from '../../../src/lib/export/pdf-line-tables';
import { buildSummaryHtml } from '../../../src/lib/export/summary-html';
import { buildSummaryText } from '../../../src/lib/export/summary-text';
import { buildLabelWorking } from '../../../src/lib/tax/label-working';
import {
  listStatementSections,
  selectStatementRecords,
} from '../../../src/lib/tax/statement-sections';
import { describeIncompleteFigures } from '../../../src/lib/tax/summary-notes';
import { listSummarySections } from '../../../src/lib/tax/summary-rows';
import { periodRecordsArbitrary, summaryOptionsArbitrary } from '../tax/arbitraries';
import { buildExportInput, parseExportedCsv } from './export-builders';

const LINE_LABEL_CODES = ['G1', '1A', '1B', 'W1', 'W2', 'W3', 'W4', '5B', '7C', '7D'];
const TEXT_ROW_PATTERN = /^([GWT]\d+|\d[A-D]?) [^:\n]+: (.+?)( \(incomplete\))?$/gm;
const HTML_ROW_PATTERN = /"code">(\w+)<.*\n.*<\/small>( <mark>)?.*\n.*"amount">([^<]+)</g;
const UNROUNDED_ARBITRARY = fc.constant({ roundSummary: false });

function assertForAllExports(assertProperty, optionsArbitrary = summaryOptionsArbitrary) {
  const property = fc.property(periodRecordsArbitrary, optionsArbitrary, (records, options) => {
    assertProperty(buildExportInput({ ...records, ...options }));
  });
  fc.assert(property, { seed: 1 });
}

function listScreenRows({ period, summary, rateTable }) {
  return listSummarySections(period, summary)
    .concat(listStatementSections(period, summary, rateTable))
    .flatMap(section => section.rows)
    .map(({ code, displayText, isIncomplete }) => [code, displayText, isIncomplete]);
}

test('the text has the same rows as the screen', () => {
  assertForAllExports(exportInput => {
    const textRows = [...buildSummaryText(exportInput).matchAll(TEXT_ROW_PATTERN)].map(
      ([, code, displayText, mark]) => [code, displayText, Boolean(mark)],
    );

    expect(textRows).toEqual(listScreenRows(exportInput));
  });
});

test('the PDF has the same rows as the screen', () => {
  assertForAllExports(exportInput => {
    const pdfRows = [...buildSummaryHtml(exportInput).matchAll(HTML_ROW_PATTERN)].map(
      ([, code, mark, displayText]) => [code, displayText, Boolean(mark)],
    );

    expect(pdfRows).toEqual(listScreenRows(exportInput));
  });
});

test('each label column of the CSV adds up to its label', () => {
  assertForAllExports(exportInput => {
    const rows = parseExportedCsv(exportInput);

    for (const { code, name } of LINE_LABEL_CODES.map(getLabel)) {
      const columnCents = sumBy(rows, row => Number(row[`${code} ${name}`]?.replace('.', '') ?? 0));
      expect([code, columnCents]).toEqual([code, exportInput.summary.labels[code]]);
    }
  }, UNROUNDED_ARBITRARY);
});

test('the totals of the PDF’s tables add up to each label', () => {
  assertForAllExports(exportInput => {
    const basTables = listLineTables(exportInput).filter(table => !table.title.includes('IAS'));

    for (const code of LINE_LABEL_CODES) {
      const totalCents = sumBy(basTables, table => table.totals.labelCents[code] ?? 0);
      expect([code, totalCents]).toEqual([code, exportInput.summary.labels[code]]);
    }
  }, UNROUNDED_ARBITRARY);
});

test('the working of a monthly statement’s label has the value of its row', () => {
  assertForAllExports(({ period, lines, summary, rateTable }) => {
    for (const { range, rows } of listStatementSections(period, summary, rateTable)) {
      const records = selectStatementRecords({ period, ...lines }, range);
      const workings = rows.map(row =>
        buildLabelWorking(row.code, records, { roundSummary: false }),
      );

      expect(workings.map(working => working.value + working.droppedCents)).toEqual(
        rows.map(row => row.value),
      );
    }
  }, UNROUNDED_ARBITRARY);
});

test('a cause is named exactly when the summary is incomplete', () => {
  assertForAllExports(({ period, summary }) => {
    expect(describeIncompleteFigures(period) === null).toBe(summary.isComplete);
  });
});
