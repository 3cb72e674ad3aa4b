import fc from 'fast-check';

import {
  assignColumnRole,
  COLUMN_ROLE_OPTIONS,
  getColumnRole,
  swapDirection,
} from '../../../src/lib/import/statement/column-mapping';
import { parseStatementTable, readStatementTable } from '../../../src/lib/import/parse-statement';
import { listAmounts, listReasonCodes, readSample } from './statement-samples';

function parseWithEdit(text, editMapping) {
  const table = readStatementTable(text);
  return parseStatementTable(table, editMapping(parseStatementTable(table).mapping));
}

test('a file without a usable row still gives the editor its columns and first rows', () => {
  const statement = parseStatementTable(readStatementTable('5 Oct,Numbat,-30.00'));

  expect(statement).toMatchObject({
    rows: [],
    needsConfirmation: true,
    columnTitles: ['Column 1', 'Column 2', 'Column 3'],
    previewRows: [['5 Oct', 'Numbat', '-30.00']],
  });
});

test('assigning the date column makes the rows usable', () => {
  const statement = parseWithEdit('46300,Numbat,-30.00', mapping =>
    assignColumnRole(mapping, 0, 'date'),
  );

  expect(statement.rows).toEqual([
    { date: '2026-10-05', amountCents: -30_00, description: 'Numbat' },
  ]);
});

test.each([
  ['one amount column', 'Date,Description,Amount\n05/10/2026,Numbat,30.00'],
  ['debit and credit columns', 'Date,Description,Debit,Credit\n05/10/2026,Numbat,,30.00'],
])('swapping the direction of %s turns money in into money out', (_, text) => {
  expect(listAmounts(parseWithEdit(text, swapDirection))).toEqual([-30_00]);
});

test('an explicit mapping needs no confirmation', () => {
  expect(listReasonCodes(parseWithEdit('05/10/2026,Numbat,30.00', mapping => mapping))).toEqual([]);
});

test('an explicit date order applies', () => {
  const statement = parseWithEdit('10/05/2026,Numbat,-30.00', mapping => ({
    ...mapping,
    dateOrder: 'monthFirst',
  }));

  expect(statement.rows[0].date).toBe('2026-10-05');
});

test('a role moves from its previous column', () => {
  const mapping = assignColumnRole({ columns: { date: 0, amount: 1 } }, 2, 'amount');

  expect([0, 1, 2].map(index => getColumnRole(mapping, index))).toEqual([
    'date',
    'unused',
    'amount',
  ]);
});

test('an amount column replaces the debit and credit columns', () => {
  const mapping = assignColumnRole({ columns: { debit: 1, credit: 2 } }, 3, 'amount');

  expect(mapping.columns).toEqual({ amount: 3 });
});

test('every record is read or reported under any mapping', () => {
  const table = readStatementTable(readSample('westpac.csv'));
  const roles = COLUMN_ROLE_OPTIONS.map(({ value }) => value).filter(role => role !== 'fee');
  const edits = fc.array(fc.tuple(fc.nat(7), fc.constantFrom(...roles)));

  fc.assert(
    fc.property(edits, assignments => {
      const mapping = assignments.reduce(
        (previous, [index, role]) => assignColumnRole(previous, index, role),
        parseStatementTable(table).mapping,
      );
      const { rows, skippedRows } = parseStatementTable(table, mapping);
      expect(rows.length + skippedRows.length).toBe(12);
    }),
    { seed: 5 },
  );
});
