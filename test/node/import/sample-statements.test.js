import fc from 'fast-check';
import Papa from 'papaparse';

import { parseStatement } from '../../../src/lib/import/parse-statement';
import expectedRowsByFileName from '../../fixtures/statements/expected-rows.json';
import { readSample, SAMPLE_FILE_NAMES } from './statement-samples';

const TITLE_ROWS = [
  ['Transactions, October to December'],
  ['Account', '062000 12345678'],
  ['Source', 'Online banking'],
  [],
];

const VARIANTS = {
  semicolons: records => Papa.unparse(records, { delimiter: ';' }),
  tabs: records => Papa.unparse(records, { delimiter: '\t' }),
  'a sep= line': records => `sep=|\r\n${Papa.unparse(records, { delimiter: '|' })}`,
  'upper case': records => Papa.unparse(records).toUpperCase(),
  'lower case': records => Papa.unparse(records).toLowerCase(),
  'CR line endings': records => Papa.unparse(records, { newline: '\r' }),
  'title rows': records => Papa.unparse([...TITLE_ROWS, ...records]),
  'empty rows': records => Papa.unparse(records.flatMap(cells => [cells.map(() => ''), [], cells])),
  'a totals row': records => Papa.unparse([...records, ['Total', '1608.87']]),
  'padded cells': records => Papa.unparse(records.map(cells => cells.map(cell => ` ${cell} `))),
};

function summariseResult(text) {
  const { rows, confirmationReasons } = parseStatement(text);
  const lowerCaseRows = rows.map(row => ({ ...row, description: row.description.toLowerCase() }));
  return { rows: lowerCaseRows, confirmationReasons };
}

describe.each(SAMPLE_FILE_NAMES)('%s', fileName => {
  const text = readSample(fileName);
  const records = Papa.parse(text, { delimiter: ',', skipEmptyLines: true }).data;

  test('gives the expected dates and amounts', () => {
    const { rows } = parseStatement(text);

    expect(rows.map(row => [row.date, row.amountCents])).toEqual(expectedRowsByFileName[fileName]);
  });

  test('needs no confirmation', () => {
    expect(parseStatement(text)).toMatchObject({
      needsConfirmation: false,
      confirmationReasons: [],
    });
  });

  test.each(Object.keys(VARIANTS))('gives the same result with %s', variantName => {
    expect(summariseResult(VARIANTS[variantName](records))).toEqual(summariseResult(text));
  });

  test('gives the same result with its columns in any order', () => {
    const indexes = records.at(-1).map((_, index) => index);
    const permutations = fc.shuffledSubarray(indexes, { minLength: indexes.length });

    fc.assert(
      fc.property(permutations, permutation => {
        const shuffled = records.map(cells => permutation.map(index => cells[index] ?? ''));
        expect(summariseResult(Papa.unparse(shuffled))).toEqual(summariseResult(text));
      }),
      { seed: 5, numRuns: 10 },
    );
  });
});

test('a row has only a date, an amount and a description', () => {
  expect(parseStatement(readSample('anz.csv')).rows[0]).toStrictEqual({
    date: '2026-12-31',
    amountCents: 3_17,
    description: 'CREDIT INTEREST',
  });
});

test('a row with a gross amount has its fee', () => {
  expect(parseStatement(readSample('paypal.csv')).rows[0].feeCents).toBe(45_60);
});

test('a row with a zero fee has no feeCents', () => {
  expect(parseStatement(readSample('paypal.csv')).rows[1]).not.toHaveProperty('feeCents');
});

test.each(['nab.csv', 'nab-old.csv'])('%s uses the type when the details are empty', fileName => {
  expect(parseStatement(readSample(fileName)).rows[0].description).toBe('INTEREST PAID');
});

test('pending rows and $0 notes are listed as skipped', () => {
  expect(parseStatement(readSample('bankwest-pending.csv')).skippedRows).toMatchObject([
    { lineNumber: 2, code: 'pending' },
    { lineNumber: 3, code: 'zeroAmount' },
  ]);
});

test.each([
  ['commbank.csv', 'verified'],
  ['paypal-pending.csv', 'verified'],
  ['westpac.csv', 'verified'],
  ['anz.csv', 'unavailable'],
])('the balance check of %s is %s', (fileName, expectedStatus) => {
  expect(parseStatement(readSample(fileName)).balanceCheck.status).toBe(expectedStatus);
});
