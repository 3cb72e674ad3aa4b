import { buildSummaryReport } from './summary-report';

function formatRow({ code, name, displayText, isIncomplete, subRow }) {
  const rowText = `${code} ${name}: ${displayText}${isIncomplete ? ' (incomplete)' : ''}`;
  return subRow ? `${rowText}\n  ${subRow.name}: ${subRow.displayText}` : rowText;
}

/** The text has no aligned columns, because mail and messages show it in a proportional font. */
export function buildSummaryText(exportInput) {
  const { title, businessName, facts, warnings, sections, notes } = buildSummaryReport(exportInput);
  const paragraphs = [
    [title, businessName, ...facts.map(([name, value]) => `${name}: ${value}`)],
    warnings,
    ...sections.map(section => [section.title.toUpperCase(), ...section.rows.map(formatRow)]),
    notes,
  ];
  return paragraphs
    .filter(textLines => textLines.length > 0)
    .map(textLines => `${textLines.join('\n')}\n`)
    .join('\n');
}
