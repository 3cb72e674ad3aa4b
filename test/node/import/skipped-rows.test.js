import { listAmounts, parseLines } from './statement-samples';

const HEADER = 'Date,Description,Amount';
const VALID_LINE = '01/10/2026,Numbat,-10.00';

test.each([
  ['invalidDate', '31/11/2026,Galah,-5.50'],
  ['missingDate', ',Galah,-5.50'],
  ['invalidAmount', '02/10/2026,Galah,five'],
  ['invalidAmount', '02/10/2026,Galah,-5.505'],
  ['missingAmount', '02/10/2026,Galah,'],
  ['amountTooLarge', '02/10/2026,Galah,-1000000000.00'],
  ['foreignCurrency', '02/10/2026,Galah,-5.50 USD'],
  ['pending', '02/10/2026,PENDING - Galah,-5.50'],
  ['summary', ',Total,-20.00'],
  ['cellCount', '02/10/2026,Galah, Sydney,-5.50'],
  ['cellCount', '02/10/2026,"Galah,-5.50'],
  ['invalidDate', 'Account fee,Card payment,unknown'],
])('reports %s for the line %s and reads the others', (code, text) => {
  const statement = parseLines(HEADER, VALID_LINE, text, VALID_LINE);

  expect(statement.skippedRows).toEqual([
    { lineNumber: 3, text, code, reason: expect.any(String) },
  ]);
  expect(listAmounts(statement)).toEqual([-10_00, -10_00]);
});

test('line numbers count title rows, empty lines and line breaks inside cells', () => {
  const statement = parseLines(
    'My account',
    '',
    HEADER,
    '01/10/2026,"Numbat',
    'Sydney",-10.00',
    '',
    'soon,Galah,-5.50',
  );

  expect(statement.skippedRows).toMatchObject([{ lineNumber: 7, text: 'soon,Galah,-5.50' }]);
});

test('a line break inside a description becomes a space', () => {
  const statement = parseLines(HEADER, '01/10/2026,"Numbat', 'Sydney",-10.00');

  expect(statement.rows[0].description).toBe('Numbat Sydney');
});

test('two stray quotes do not hide the lines between them', () => {
  const statement = parseLines(
    HEADER,
    '01/10/2026,"Galah,-5.50',
    VALID_LINE,
    '03/10/2026,Pipe 12",-7.00',
  );

  expect(listAmounts(statement)).toEqual([-10_00, -7_00]);
});

test('quotes inside a quoted description are kept', () => {
  const statement = parseLines(HEADER, '01/10/2026,"The "Best" Pies",-5.50', VALID_LINE);

  expect(statement.rows[0].description).toBe('The "Best" Pies');
});

test('an unreadable first row of a file without a header is reported', () => {
  const statement = parseLines('99/99/2026,Galah,-5.50', VALID_LINE, VALID_LINE);

  expect(statement.skippedRows).toMatchObject([{ lineNumber: 1, code: 'invalidDate' }]);
});

test('a row above the header is reported', () => {
  const statement = parseLines('02/10/2026,Galah,-5.50', HEADER, VALID_LINE, VALID_LINE);

  expect(statement.skippedRows).toMatchObject([{ lineNumber: 1, code: 'aboveHeader' }]);
});

test('a row whose currency column is not AUD is skipped', () => {
  const statement = parseLines(`${HEADER},Currency`, `${VALID_LINE},AUD`, `${VALID_LINE},NZD`);

  expect(statement.skippedRows).toMatchObject([{ lineNumber: 3, code: 'foreignCurrency' }]);
});

test('a row with both a debit and a credit is skipped', () => {
  const statement = parseLines(
    'Date,Description,Debit,Credit',
    '01/10/2026,Numbat,10.00,',
    '02/10/2026,Galah,5.00,7.00',
  );

  expect(statement.skippedRows).toMatchObject([{ lineNumber: 3, code: 'unclearDirection' }]);
});

test('descriptions of several lines stay whole throughout a long file', () => {
  const records = Array(200).fill('01/10/2026,"Numbat\nSydney\nNSW",-10.00');

  const statement = parseLines(HEADER, ...records, 'soon,Galah,-5.50');

  expect(statement.rows).toHaveLength(200);
  expect(statement.skippedRows).toMatchObject([{ lineNumber: 602 }]);
});

test('an unclosed quote in a long file skips only its own line', () => {
  const statement = parseLines(HEADER, '02/10/2026,"Galah,-5.50', ...Array(200).fill(VALID_LINE));

  expect(statement.rows).toHaveLength(200);
});

test.each(['aud', 'AUD.', 'A$', ''])('the currency "%s" is Australian dollars', currency => {
  expect(parseLines(`${HEADER},Currency`, `${VALID_LINE},${currency}`).skippedRows).toEqual([]);
});
