import escapeHtml from 'escape-html';
import { renderLineTables } from './pdf-lines-html';
import { PDF_STYLES } from './pdf-styles';
import { buildSummaryReport, formatExportStatus } from './summary-report';

function renderParagraphs(texts) {
  return texts.map(text => `<p>${escapeHtml(text)}</p>`).join('');
}

function renderDefinitions(pairs) {
  return pairs.map(([name, value]) => `<div><dt>${name}</dt><dd>${value}</dd></div>`).join('');
}

function renderIncompleteMark({ isIncomplete }) {
  return isIncomplete ? ' <mark>Incomplete</mark>' : '';
}

function renderSubRow({ name, displayText }) {
  return `<tr class="sub-row"><td></td><td>${name}</td><td class="amount">${displayText}</td></tr>`;
}

function renderLabelRow(row) {
  return `<tr class="label">
    <td class="code">${row.code}</td>
    <td>${row.name} <small>${row.explanation}</small>${renderIncompleteMark(row)}</td>
    <td class="amount">${row.displayText}</td>
  </tr>${row.subRow ? renderSubRow(row.subRow) : ''}`;
}

function renderSection({ title, rows }) {
  return `<section><h3>${title}</h3><table>${rows.map(renderLabelRow).join('')}</table></section>`;
}

function renderTotals(sections) {
  const { rows } = sections.find(section => section.id === 'totals');
  return renderDefinitions(
    rows.map(row => [`${row.code} ${row.name}${renderIncompleteMark(row)}`, row.displayText]),
  );
}

function renderSupportingLines(exportInput, documentName) {
  const tablesHtml = renderLineTables(exportInput);
  if (!tablesHtml) {
    return '';
  }
  return `<div class="lines"><h2>Supporting lines</h2><p>${documentName}</p>${tablesHtml}</div>`;
}

/** Returns a self-contained document to print on A4: the summary, then its supporting lines. */
export function buildSummaryHtml(exportInput) {
  const { title, businessName, facts, warnings, sections, notes } = buildSummaryReport(exportInput);
  const documentName = escapeHtml(
    `${businessName} · ${title} · ${formatExportStatus(exportInput)}`,
  );
  return `<!DOCTYPE html>
<html lang="en-AU">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${documentName}</title>
    <style>${PDF_STYLES}</style>
  </head>
  <body>
    <header><p>${title}</p><h1>${escapeHtml(businessName)}</h1></header>
    <dl>${renderDefinitions(facts)}</dl>
    <dl class="totals">${renderTotals(sections)}</dl>
    ${warnings.length > 0 ? `<div class="warnings">${renderParagraphs(warnings)}</div>` : ''}
    ${sections.map(renderSection).join('\n')}
    <footer>${renderParagraphs(notes)}</footer>
    ${renderSupportingLines(exportInput, documentName)}
  </body>
</html>`;
}
