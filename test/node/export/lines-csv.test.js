import { buildLinesCsv } from '../../../src/lib/export/lines-csv';
import { buildPayRun, buildPurchase, buildSale } from '../../builders';
import { buildExportInput, parseExportedCsv } from './export-builders';

function exportRows(records) {
  return parseExportedCsv(buildExportInput(records));
}

test('starts with a byte order mark and the header row', () => {
  expect(buildLinesCsv(buildExportInput())).toMatch(/^\uFEFFDate,Type,Description,/);
});

test('describes a purchase and its GST credit', () => {
  const purchase = buildPurchase({ amount: 88_00, businessUsePercent: 60 });

  expect(exportRows({ transactions: [purchase] })).toEqual([
    {
      Date: '2026-11-16',
      Type: 'Purchase',
      Description: 'Hardwood boards',
      Category: '',
      'GST status': 'Taxable',
      Details: 'incl. GST, 60% business use',
      Amount: '88.00',
      '1B GST on purchases': '4.80',
      'To fix': '',
      'BAS status': 'Draft',
    },
  ]);
});

test.each(['=1+1', '+61 400 000 000', '-2+3', '@SUM(A1)', ' =1+1', '=1+\n1'])(
  'keeps the description %j from running as a formula',
  description => {
    const [row] = exportRows({ transactions: [buildSale({ description })] });

    expect(row.Description).toBe(`'${description}`);
  },
);

test.each(['<b>Bold</b>', 'Café "Léa", Perth'])(
  'keeps the description %j unchanged',
  description => {
    const [row] = exportRows({ transactions: [buildSale({ description })] });

    expect(row.Description).toBe(description);
  },
);

test('writes a refund as negative numbers', () => {
  const transactions = [buildSale(), buildSale({ amount: 55_00, refundType: 'samePeriod' })];

  expect(exportRows({ transactions })[1]).toMatchObject({
    Amount: '-55.00',
    'G1 Total sales': '-55.00',
    '1A GST on sales': '-5.00',
  });
});

test('adds the GST to an amount that was entered without it', () => {
  const purchase = buildPurchase({ amount: 200_00, includesGst: false, businessUsePercent: 50 });

  expect(exportRows({ transactions: [purchase] })).toMatchObject([
    { Amount: '220.00', Details: '$200.00 plus GST, 50% business use' },
  ]);
});

test('lists the PAYG instalment', () => {
  const period = { instalmentMethod: 'rate', instalmentIncome: 106_000_00, instalmentRate: 11 };

  expect(exportRows({ period })).toMatchObject([
    { Type: 'PAYG instalment', '5A PAYG instalment': '11660.00' },
  ]);
});

test('marks an unfinished instalment', () => {
  expect(exportRows({ period: { instalmentMethod: 'amount' } })).toMatchObject([
    { 'To fix': 'Not finished' },
  ]);
});

test('leaves the amount of an unfinished instalment empty', () => {
  expect(exportRows({ period: { instalmentMethod: 'amount' } })).toMatchObject([
    { Amount: '', '5A PAYG instalment': '' },
  ]);
});

test('orders lines by date', () => {
  const transactions = [buildSale({ date: '2026-12-01' }), buildSale({ date: '2026-10-05' })];

  expect(exportRows({ transactions }).map(row => row.Date)).toEqual(['2026-10-05', '2026-12-01']);
});

test('gives a monthly statement’s wages their own column', () => {
  const rows = exportRows({
    period: { withholdingCycle: 'monthly' },
    payRuns: [buildPayRun({ date: '2026-10-08' }), buildPayRun({ date: '2026-12-10' })],
  });

  expect(rows).toMatchObject([
    { 'W1 Total wages (IAS for October 2026)': '1450.00', 'W1 Total wages': '' },
    { 'W1 Total wages (IAS for October 2026)': '', 'W1 Total wages': '1450.00' },
  ]);
});
