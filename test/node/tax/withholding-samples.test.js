import { parseWithholdingSamples } from '../../../scripts/withholding-samples';

const HEADER = 'payment_date,frequency,gross,scale,has_study_loan,withheld';

test.each([
  ['a clean file', `${HEADER}\n2026-07-01,monthly,7583.33,2,false,1642\n`],
  [
    'a spreadsheet export',
    `Samples\r\n\r\n${HEADER.toUpperCase()}\r\n1/07/2026,Monthly,"$7,583.33",2,FALSE,"1,642"\r\n,,,,,`,
  ],
  [
    'semicolons and reordered columns',
    'Withheld;Gross;Scale;Has study loan;Frequency;Payment date\n1642;7583,33;2;no;monthly;1-Jul-26',
  ],
])('reads %s', (_, text) => {
  expect(parseWithholdingSamples(text)).toMatchObject([
    {
      payRun: {
        date: '2026-07-01',
        frequency: 'monthly',
        gross: 7583_33,
        taxFreeThreshold: true,
        hasStudyLoan: false,
      },
      expectedCents: 1642_00,
    },
  ]);
});

test('names the row, column and value that it cannot read', () => {
  expect(() => parseWithholdingSamples(`${HEADER}\n2026-07-01,weekly,100,5,false,0`)).toThrow(
    'row 2: scale must be 1, 2 or 3, received "5"',
  );
});

test.each(['', HEADER])('refuses a file without samples: "%s"', text => {
  expect(() => parseWithholdingSamples(text)).toThrow('sample rows');
});
