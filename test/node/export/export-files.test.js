import { createCsvFile, createPdfFile, createTextFile } from '../../../src/lib/export/export-files';
import { buildFuelEntry, buildPurchase, buildSale } from '../../builders';
import { buildExportInput } from './export-builders';

describe.each([
  ['text', createTextFile],
  ['PDF', createPdfFile],
  ['CSV', createCsvFile],
])('the %s export', (_formatName, createFile) => {
  function buildContent(records) {
    const { text, html } = createFile(
      buildExportInput({ transactions: [buildSale()], ...records }),
    );
    return text ?? html;
  }

  test('marks a draft', () => {
    expect(buildContent()).toContain('Draft');
  });

  test('marks incomplete figures', () => {
    expect(buildContent({ period: { hasDamagedRecords: true } })).toContain('Draft, incomplete');
  });

  test('names a missing fuel rate', () => {
    const fuelEntries = [buildFuelEntry({ date: '2019-12-02' })];

    expect(buildContent({ fuelEntries })).toMatch(/rate unavailable/i);
  });

  test('has no mark for a complete, finalised period', () => {
    expect(buildContent({ period: { status: 'finalised' } })).not.toMatch(/draft|incomplete/i);
  });
});

describe.each([
  ['text', exportInput => createTextFile(exportInput).text],
  ['PDF', exportInput => createPdfFile(exportInput).html],
])('the %s report', (_formatName, buildContent) => {
  test.each([
    'Wattle Lane Joinery',
    '51 824 753 556',
    '1 Oct 2026 to 31 Dec 2026',
    'Cash',
    'Tue 2 Mar 2027',
    '$10 refund',
    'rate table test.1',
    'This is not tax advice',
  ])('contains "%s"', expectedText => {
    const exportInput = buildExportInput({
      business: { abn: '51824753556' },
      transactions: [buildSale({ amount: 110_00 }), buildPurchase({ amount: 220_00 })],
    });

    expect(buildContent(exportInput)).toContain(expectedText);
  });
});

test('names a file by business, period and status, without path characters', () => {
  const { fileName } = createTextFile(buildExportInput({ business: { name: '../Jo & Co' } }));

  expect(fileName).toBe('BAS-Jo-Co-Oct-Dec-2026-draft.txt');
});

test('the text gives an unfinished instalment no amount', () => {
  const { text } = createTextFile(buildExportInput({ period: { instalmentMethod: 'amount' } }));

  expect(text).toContain('5A PAYG instalment: Not known (incomplete)');
});
