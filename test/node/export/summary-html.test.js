import { listLineTables } from '../../../src/lib/export/pdf-line-tables';
import { buildSummaryHtml } from '../../../src/lib/export/summary-html';
import { buildManualEntry, buildPayRun, buildPurchase, buildSale } from '../../builders';
import { buildExportInput } from './export-builders';

const MARKUP = '<b>Tom & "Jo"</b>';

function buildSales(saleCount) {
  return Array.from({ length: saleCount }, () => buildSale());
}

test.each([
  ['a business name', { business: { name: MARKUP }, transactions: [buildSale()] }],
  ['a description', { transactions: [buildSale({ description: MARKUP })] }],
  ['an employee label', { payRuns: [buildPayRun({ employeeLabel: MARKUP })] }],
  ['a manual entry', { manualEntries: [buildManualEntry({ description: MARKUP })] }],
])('escapes markup in %s', (_fieldName, records) => {
  const html = buildSummaryHtml(buildExportInput(records));

  expect(html).toContain('&lt;b&gt;Tom &amp; &quot;Jo&quot;&lt;/b&gt;');
  expect(html).not.toContain('<b>');
});

test('refers to no external resource', () => {
  const html = buildSummaryHtml(buildExportInput({ transactions: [buildSale()] }));

  expect(html).not.toMatch(/https?:|src=|href=|url\(|@import/);
});

test('gives each page of a long table its own header', () => {
  const html = buildSummaryHtml(buildExportInput({ transactions: buildSales(100) }));

  expect(html.match(/Sales \(\d of 3\)<\/h3>\s*<table>\s*<thead>/g)).toHaveLength(3);
});

test('lists every line of a period with 2,000 lines', () => {
  const html = buildSummaryHtml(buildExportInput({ transactions: buildSales(2000) }));

  expect(html.match(/Kitchen shelves/g)).toHaveLength(2000);
});

test('condenses only the largest table of a period with 2,001 lines', () => {
  const transactions = [buildPurchase(), ...buildSales(2000)];

  expect(listLineTables(buildExportInput({ transactions }))).toMatchObject([
    { title: 'Sales', rows: [{ details: '2,000 lines', labelCents: { '1A': 20_000_00 } }] },
    { title: 'Purchases', rows: [{ description: 'Hardwood boards' }] },
  ]);
});
