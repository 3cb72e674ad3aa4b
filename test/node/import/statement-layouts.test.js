import { parseStatement } from '../../../src/lib/import/parse-statement';
import {
  AMBIGUOUS_LAYOUTS,
  CLEAR_LAYOUTS,
  DEFAULT_AMOUNTS,
} from '../../fixtures/statement-layouts';
import { listAmounts, listReasonCodes, parseLines } from './statement-samples';

test.each(Object.keys(CLEAR_LAYOUTS))('reads a file with %s', layoutName => {
  const statement = parseStatement(CLEAR_LAYOUTS[layoutName]);

  expect(listAmounts(statement)).toEqual(DEFAULT_AMOUNTS);
  expect(statement.rows[0]).toMatchObject({
    date: '2026-10-01',
    description: expect.stringMatching(/^Quoll/),
  });
  expect(listReasonCodes(statement)).toEqual([]);
});

test.each(Object.keys(AMBIGUOUS_LAYOUTS))('asks about a file with %s', layoutName => {
  const [expectedCode, text, expectedAmounts = DEFAULT_AMOUNTS] = AMBIGUOUS_LAYOUTS[layoutName];

  const statement = parseStatement(text);

  expect(listReasonCodes(statement)).toEqual([expectedCode]);
  expect(listAmounts(statement)).toEqual(expectedAmounts);
});

test('reads a file of one row and no header', () => {
  expect(parseLines('05/10/2026,-30.00,Numbat')).toMatchObject({
    rows: [{ date: '2026-10-05', amountCents: -30_00, description: 'Numbat' }],
    needsConfirmation: false,
  });
});

test('asks which of two numbers is the amount in a file of one row', () => {
  expect(listReasonCodes(parseLines('05/10/2026,-30.00,Numbat,970.00'))).toEqual(['amountColumn']);
});

test('takes the amount as gross when amount less fee is the net column', () => {
  const statement = parseLines(
    'id,Type,Amount,Fee,Net,Currency,Created,Available On,Description',
    'txn_1,charge,110.00,2.17,107.83,aud,2026-10-05 14:10,2026-10-07 11:00,Order 1',
    'txn_2,payout,-107.83,0.00,-107.83,aud,2026-10-07 14:10,2026-10-07 11:00,Payout',
  );

  expect(statement).toMatchObject({
    rows: [{ date: '2026-10-05', amountCents: 110_00, feeCents: 2_17 }, { amountCents: -107_83 }],
    needsConfirmation: false,
  });
});

test('takes the total collected, with its GST, from a card terminal export', () => {
  const statement = parseLines(
    'Date,Time,Gross Sales,Discounts,Net Sales,Tax,Total Collected,Card,Fees,Net Total,Description',
    '2026-10-05,09:15:00,$100.00,$0.00,$100.00,$10.00,$110.00,$110.00,-$1.76,$108.24,Shelf',
  );

  expect(statement).toMatchObject({
    rows: [{ amountCents: 110_00, feeCents: 1_76 }],
    needsConfirmation: false,
  });
});

test('a refunded fee becomes a row of money in', () => {
  const statement = parseLines(
    'Date,Name,Gross,Fee,Net',
    '01/10/2026,Quoll,110.00,-3.00,107.00',
    '05/10/2026,Quoll,-110.00,3.00,-107.00',
  );

  expect(statement.rows).toEqual([
    { date: '2026-10-01', amountCents: 110_00, description: 'Quoll', feeCents: 3_00 },
    { date: '2026-10-05', amountCents: -110_00, description: 'Quoll' },
    { date: '2026-10-05', amountCents: 3_00, description: 'Merchant fees · Quoll' },
  ]);
});

test('a negative debit among positive ones is money in', () => {
  const statement = parseLines(
    'Date,Description,Debit,Credit',
    '01/10/2026,Numbat,55.00,',
    '02/10/2026,Numbat,20.00,',
    '03/10/2026,Numbat,-55.00,',
  );

  expect(listAmounts(statement)).toEqual([-55_00, -20_00, 55_00]);
});

describe('a long file whose second row is the only one of its kind', () => {
  function parseLongFile(header, usualLine, rareLine) {
    return parseLines(header, usualLine, rareLine, ...Array(500).fill(usualLine));
  }

  test('reads its only negative debit as money out', () => {
    const statement = parseLongFile(
      'Date,Description,Credit,Debit',
      '01/10/2026,Quoll,10.00,',
      '02/10/2026,Numbat,,-55.00',
    );

    expect(statement.rows[1].amountCents).toBe(-55_00);
  });

  test('reads its only fee', () => {
    const statement = parseLongFile(
      'Date,Name,Gross,Fee',
      '01/10/2026,Numbat,-10.00,0.00',
      '02/10/2026,Quoll,110.00,-3.00',
    );

    expect(statement.rows[1].feeCents).toBe(3_00);
  });

  test('asks when its only unambiguous date is month first', () => {
    const statement = parseLongFile(
      'Date,Description,Amount',
      '10/01/2026,Numbat,-10.00',
      '10/20/2026,Numbat,-55.00',
    );

    expect(statement.needsConfirmation).toBe(true);
  });
});

test('adds the GST to a net amount that is only partly taxable', () => {
  const statement = parseLines('Date,Description,Net,GST', '13/10/2026,Numbat,-50.00,-2.00');

  expect(listReasonCodes(statement)).toEqual(['excludesGst']);
  expect(listAmounts(statement)).toEqual([-52_00]);
});

test('asks about amounts whose title says that they are cents', () => {
  const statement = parseLines('date,description,amount_cents', '2026-10-13,Numbat,-5500');

  expect(listReasonCodes(statement)).toEqual(['centsColumn']);
});
