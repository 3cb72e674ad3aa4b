import { listAmounts, listReasonCodes, parseLines } from './statement-samples';

const HEADER = 'Date,Description,Amount';
const CHARGE_LINES = ['13/10/2026,Numbat,55.00', '14/10/2026,Galah,220.00'];

test.each(['BPAY PAYMENT', 'DIRECT DEBIT PAYMENT 0042', 'Payment - BPAY', 'AUTO REPAYMENT'])(
  'proposes that positive amounts are card charges beside a negative "%s"',
  description => {
    const statement = parseLines(HEADER, ...CHARGE_LINES, `15/10/2026,${description},-900.00`);

    expect(listReasonCodes(statement)).toEqual(['direction']);
    expect(listAmounts(statement)).toEqual([-55_00, -220_00, 900_00]);
  },
);

test.each(['Date,Supplier,Amount', 'Date,Item,Cost'])(
  'proposes that a list titled %s is purchases with a refund',
  header => {
    const statement = parseLines(header, ...CHARGE_LINES, '15/10/2026,Numbat,-55.00');

    expect(listReasonCodes(statement)).toEqual(['direction']);
    expect(listAmounts(statement)).toEqual([-55_00, -220_00, 55_00]);
  },
);

test.each(['Paid by', 'Payment type'])('takes no direction from the card under "%s"', title => {
  const statement = parseLines(
    `Date,Item,${title},Amount`,
    '13/10/2026,Numbat,Credit,55.00',
    '14/10/2026,Galah,Debit,220.00',
  );

  expect(listReasonCodes(statement)).toEqual(['unsignedAmounts']);
});

test('does not ask about an account whose rows are mostly paid invoices', () => {
  const statement = parseLines(
    HEADER,
    '01/10/2026,Quoll INV1041,1100.00',
    '02/10/2026,Emu,330.00',
    '03/10/2026,Koala,440.00',
    '05/10/2026,Numbat,-55.00',
  );

  expect(listReasonCodes(statement)).toEqual([]);
});

test.each(['Refund to J Smith,-30.00', 'Deposit for oven,-30.00', 'BUNNINGS 4120,30.00'])(
  'does not ask about an account of payments with the row %s',
  cells => {
    const statement = parseLines(
      HEADER,
      `01/10/2026,${cells}`,
      '05/10/2026,Numbat,-55.00',
      '06/10/2026,Galah,-220.00',
    );

    expect(listReasonCodes(statement)).toEqual([]);
  },
);

test('wording does not reverse debit and credit columns that the balance verifies', () => {
  const statement = parseLines(
    'Date,Description,Debit,Credit,Balance',
    '02/10/2026,Oven deposit,100.00,,1500.00',
    '05/10/2026,Refund J Smith,55.00,,1445.00',
  );

  expect(listReasonCodes(statement)).toEqual([]);
  expect(listAmounts(statement)).toEqual([-100_00, -55_00]);
});

describe('unsigned amounts beside a Type column', () => {
  const header = 'Date,Description,Amount,Type';

  test('are proposed as card charges when every row is a Sale', () => {
    const statement = parseLines(header, ...CHARGE_LINES.map(line => `${line},Sale`));

    expect(listReasonCodes(statement)).toEqual(['direction']);
    expect(listAmounts(statement)).toEqual([-55_00, -220_00]);
  });

  test('are money in for a Sale when other rows are an Expense', () => {
    const statement = parseLines(header, `${CHARGE_LINES[0]},Sale`, `${CHARGE_LINES[1]},Expense`);

    expect(listReasonCodes(statement)).toEqual([]);
    expect(listAmounts(statement)).toEqual([55_00, -220_00]);
  });
});
