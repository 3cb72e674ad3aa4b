import { listAmounts, parseLines } from './statement-samples';

const HEADER = 'Date,Description,Amount';
const POSTED_LINE = '01/10/2026,Numbat,-10.00';
const OTHER_LINE = '02/10/2026,Galah,-5.50';

test.each([
  ['summary', 'October total'],
  ['summary', 'Total withdrawals'],
  ['summary', 'Available balance'],
  ['summary', 'Balance as at 31/10/2026'],
  ['pending', 'POS AUTHORISATION GALAH'],
  ['pending', 'Galah (Pending)'],
])('reports %s for a dated row described as "%s"', (code, description) => {
  const statement = parseLines(HEADER, POSTED_LINE, `31/10/2026,${description},-10.00`);

  expect(statement.skippedRows).toMatchObject([{ lineNumber: 3, code }]);
});

test.each(['Total Tools', 'Marine Total', 'Balance of invoice 12', 'New Balance'])(
  'reads a payment described as "%s"',
  description => {
    expect(listAmounts(parseLines(HEADER, `31/10/2026,${description},-10.00`))).toEqual([-10_00]);
  },
);

test.each(['Rejected', 'Unsuccessful', 'Pending approval'])('skips the status "%s"', status => {
  const statement = parseLines(
    `${HEADER},Status`,
    `${POSTED_LINE},Posted`,
    `${OTHER_LINE},${status}`,
  );

  expect(listAmounts(statement)).toEqual([-10_00]);
});

test.each([
  ['above', ['Pending transactions', HEADER, OTHER_LINE, 'Posted,,', HEADER, POSTED_LINE]],
  ['below', [HEADER, POSTED_LINE, 'Pending transactions,,', OTHER_LINE]],
])('skips a pending section %s the posted rows', (_, lines) => {
  expect(parseLines(...lines)).toMatchObject({
    rows: [{ amountCents: -10_00 }],
    needsConfirmation: false,
  });
});

describe('another currency', () => {
  test('is skipped in an untitled column, whatever its code', () => {
    expect(listAmounts(parseLines(`${POSTED_LINE},AUD`, `${OTHER_LINE},SEK`))).toEqual([-10_00]);
  });

  test('is skipped when the original amount has a currency column of its own', () => {
    const statement = parseLines(
      `${HEADER},Currency,Original Amount,Original Currency`,
      `${POSTED_LINE},AUD,-6.50,USD`,
      `${OTHER_LINE},USD,-5.00,EUR`,
    );

    expect(listAmounts(statement)).toEqual([-10_00]);
  });

  test('is skipped beside a column with the currency of the account', () => {
    const statement = parseLines(
      `${HEADER},Account Currency,Currency`,
      `${POSTED_LINE},AUD,AUD`,
      `${OTHER_LINE},AUD,USD`,
    );

    expect(listAmounts(statement)).toEqual([-10_00]);
  });

  test('is refused when a title row gives it for the whole account', () => {
    expect(() => parseLines('Account currency: USD', HEADER, POSTED_LINE)).toThrow(
      expect.objectContaining({
        userMessage: expect.stringContaining('not in Australian dollars'),
      }),
    );
  });
});
