import escapeHtml from 'escape-html';
import { formatDate } from '../dates';
import { formatCents } from '../money';
import { formatCount } from '../text';
import { listLineTables } from './pdf-line-tables';
import { LINE_TABLE_METRICS } from './pdf-styles';

const CONDENSED_NOTE = 'Totals by category. The CSV export lists every line.';

function formatRowDetails({ category, gstStatus, details }) {
  return [category, gstStatus, details].filter(Boolean).join(', ');
}

function estimateRowHeight(row, textWidth) {
  const { lineHeight, rowPadding, characterWidth } = LINE_TABLE_METRICS;
  const textLength =
    row.description.length + formatRowDetails(row).length + (row.problem?.length ?? 0);
  return rowPadding + lineHeight * (Math.floor((textLength * characterWidth) / textWidth) + 1);
}

/** WebKit does not repeat a table's header when it prints, so each page gets its own table. */
function paginateRows(rows, amountColumnCount) {
  const { bodyHeight, flexibleWidth, amountWidth } = LINE_TABLE_METRICS;
  const textWidth = flexibleWidth - amountColumnCount * amountWidth;
  const pages = [[]];
  let usedHeight = 0;
  rows.forEach(row => {
    const rowHeight = estimateRowHeight(row, textWidth);
    if (usedHeight + rowHeight > bodyHeight) {
      pages.push([]);
      usedHeight = 0;
    }
    pages[pages.length - 1].push(row);
    usedHeight += rowHeight;
  });
  return pages;
}

function listAmountColumns({ labels, rows }) {
  const labelColumns = labels.map(({ code, name }) => ({
    title: `${code}<br>${name}`,
    getCents: row => row.labelCents[code],
  }));
  const amountColumn = { title: 'Amount', getCents: row => row.amountCents };
  // The amount of any other line would only repeat a label column.
  const hasTransactions = Boolean(rows[0].gstStatus);
  return hasTransactions ? [amountColumn, ...labelColumns] : labelColumns;
}

function renderAmountCells(row, columns) {
  return columns
    .map(column => column.getCents(row))
    .map(cents => `<td class="amount">${cents === undefined ? '' : formatCents(cents)}</td>`)
    .join('');
}

function renderRow(row, columns, dateTexts) {
  const description = escapeHtml(row.description || row.type);
  const details = escapeHtml(formatRowDetails(row));
  const problem = row.problem ? ` <mark>${row.problem}</mark>` : '';
  return `<tr><td class="date">${dateTexts.get(row.date) ?? ''}</td><td class="text">${description} <small>${details}</small>${problem}</td>${renderAmountCells(row, columns)}</tr>`;
}

function renderTable(table) {
  const { title, rows, totals, lineCount, isCondensed } = table;
  const columns = listAmountColumns(table);
  const dates = isCondensed ? [] : [...new Set(rows.map(row => row.date))];
  const dateTexts = new Map(dates.map(date => [date, formatDate(date)]));
  const header = `<tr>
    <th class="date">${isCondensed ? '' : 'Date'}</th>
    <th>${isCondensed ? CONDENSED_NOTE : 'Description'}</th>
    ${columns.map(column => `<th class="amount">${column.title}</th>`).join('')}
  </tr>`;
  const totalRow = `<tr class="total">
    <td colspan="2">Total of ${formatCount(lineCount, 'line')}</td>${renderAmountCells(totals, columns)}
  </tr>`;
  const pages = paginateRows(rows, columns.length);

  function renderPage(pageRows, pageIndex) {
    const pageText = pages.length > 1 ? ` (${pageIndex + 1} of ${pages.length})` : '';
    return `<section>
      <h3>${title}${pageText}</h3>
      <table>
        <thead>${header}</thead>
        <tbody>
          ${pageRows.map(row => renderRow(row, columns, dateTexts)).join('\n')}
          ${pageIndex === pages.length - 1 ? totalRow : ''}
        </tbody>
      </table>
    </section>`;
  }
  return pages.map(renderPage).join('\n');
}

/** Returns the HTML of the supporting tables, or `''` for a period without lines. */
export function renderLineTables(exportInput) {
  return listLineTables(exportInput).map(renderTable).join('\n');
}
