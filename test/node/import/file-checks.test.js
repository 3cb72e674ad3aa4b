import { checkStatementFile } from '../../../src/lib/import/statement/file-checks';
import { parseStatement } from '../../../src/lib/import/parse-statement';

const HEADER = 'Date,Description,Amount\n';
const LINE = '01/10/2026,Numbat,-10.00\n';

function matchRefusal(code, messagePart) {
  return expect.objectContaining({ code, userMessage: expect.stringContaining(messagePart) });
}

test.each([
  ['pdfFile', 'PDF', '%PDF-1.7\n1 0 obj'],
  ['workbookFile', 'workbook', 'PK\x03\x04\x14\0[Content_Types].xml'],
  ['workbookFile', 'Excel', Buffer.from('d0cf11e0a1b11ae10000', 'hex').toString()],
  ['accountingFile', 'OFX', 'OFXHEADER:100\nDATA:OFXSGML'],
  ['accountingFile', 'QIF', '!Type:Bank\nD01/10/2026\nT-10.00\n^'],
  ['utf16File', 'UTF-16', Buffer.from(`\ufeff${HEADER}${LINE}`, 'utf16le').toString()],
  ['notCsvFile', 'isn’t a CSV', '<!DOCTYPE html><html></html>'],
  ['emptyFile', 'empty', ''],
  ['emptyFile', 'is empty', '\ufeff \r\n,,\r\n'],
  ['noUsableRows', 'no transactions', HEADER],
  ['noUsableRows', 'No column of dates', 'Dear customer\nThank you for banking with us'],
  ['noUsableRows', 'not in Australian dollars', `Date,Description,Amount (USD)\n${LINE}`],
  ['lineTooLong', 'Line 2', HEADER + '1,'.repeat(30_000)],
  ['fileTooLarge', '10 MB', 'x'.repeat(10 * 1024 * 1024 + 1)],
  ['tooManyRows', '20,000 rows', HEADER + LINE.repeat(20_001)],
])('refuses text as %s with a message that says "%s"', (code, messagePart, text) => {
  expect(() => parseStatement(text)).toThrow(matchRefusal(code, messagePart));
});

test('accepts exactly 20,000 rows', () => {
  expect(parseStatement(HEADER + LINE.repeat(20_000)).rows).toHaveLength(20_000);
});

test.each([
  ['Statement.PDF', 100, 'pdfFile'],
  ['books.xlsx', 100, 'workbookFile'],
  ['export.qif', 100, 'accountingFile'],
  ['export.csv', 11_000_000, 'fileTooLarge'],
])('refuses %s of %i bytes before reading it', (name, sizeBytes, code) => {
  expect(() => checkStatementFile({ name, sizeBytes })).toThrow(expect.objectContaining({ code }));
});

test.each(['export.csv', 'export.txt', 'pdf export'])('accepts the file name %s', name => {
  expect(() => checkStatementFile({ name, sizeBytes: 100 })).not.toThrow();
});

test('markup in the first cell does not make a file HTML', () => {
  expect(parseStatement('<b>Numbat</b>,01/10/2026,-10.00').rows).toHaveLength(1);
});
