import { assertBackupSize } from '../../../src/storage/backup/backup-format';
import { SEPTEMBER_QUARTER } from '../../fixtures/period-ranges';
import {
  buildSaleInputs,
  BUSINESS_INPUT,
  NOW,
  openRepositories,
  openWithPeriod,
  readAllRecords,
  restoreText,
  RULE_INPUT,
  SALE_INPUT,
} from './repository-setup';

let repositories, businessId, periodId, saveTransactions;

beforeEach(async () => {
  ({ repositories, businessId, periodId, saveTransactions } = await openWithPeriod());
  await saveTransactions(buildSaleInputs(10), { importRules: [RULE_INPUT] });
  const julyPeriod = await repositories.createPeriod({ businessId, ...SEPTEMBER_QUARTER });
  await repositories.saveLines(julyPeriod.id, 'transactions', buildSaleInputs(10));
  await repositories.saveBusiness({ ...BUSINESS_INPUT, name: 'Banksia Cafe' });
});

async function createBackupText(options) {
  const [{ text }] = await repositories.createBackupFiles(options);
  return text;
}

describe('createBackupFiles', () => {
  test('writes everything to one dated file', async () => {
    expect(await repositories.createBackupFiles()).toMatchObject([
      { fileName: 'Tallyroo-backup-2027-01-08.json', businessName: null },
    ]);
  });

  test('leaves the other businesses out of the backup of one', async () => {
    expect(await createBackupText({ businessId })).not.toContain('Banksia');
  });

  test('writes one file per business when everything is one byte over the limit', async () => {
    const maxBytes = Buffer.byteLength(await createBackupText()) - 1;

    expect(await repositories.createBackupFiles({ maxBytes })).toMatchObject([
      { fileName: 'Tallyroo-backup-Wattle-Lane-Joinery-2027-01-08-1-of-2.json' },
      { fileName: 'Tallyroo-backup-Banksia-Cafe-2027-01-08-2-of-2.json' },
    ]);
  });

  test('splits a business that is over the limit into parts that restore it', async () => {
    const { settings, ...expectedRecords } = await readAllRecords(repositories);
    const files = await repositories.createBackupFiles({ maxBytes: 6000 });
    await repositories.deleteAllData();

    for (const { text } of files) {
      expect(Buffer.byteLength(text)).toBeLessThanOrEqual(6000);
      await restoreText(repositories, text);
    }

    expect(await readAllRecords(repositories)).toMatchObject(expectedRecords);
  });

  test('refuses when one period is over the limit', async () => {
    await expect(repositories.createBackupFiles({ maxBytes: 2000 })).rejects.toMatchObject({
      userMessage: expect.stringContaining('Wattle Lane Joinery, Oct–Dec 2026 is too large'),
    });
  });
});

describe('previewRestore', () => {
  test('lists a business that the phone lacks as added', async () => {
    const text = await createBackupText({ businessId });
    const otherPhone = await openRepositories();

    expect(await otherPhone.repositories.previewRestore(text)).toMatchObject({
      createdAt: NOW,
      businesses: [{ name: 'Wattle Lane Joinery', periodCount: 2, lineCount: 20, replaces: null }],
    });
  });

  test('counts what the phone would lose', async () => {
    const text = await createBackupText({ businessId });
    await repositories.saveBusiness({ id: businessId, name: 'Wattle Joinery' });
    await saveTransactions([SALE_INPUT]);

    expect(await repositories.previewRestore(text)).toMatchObject({
      businesses: [{ replaces: { name: 'Wattle Joinery', periodCount: 2, lineCount: 21 } }],
      keptBusinessCount: 1,
    });
  });

  test('accepts a backup that an editor reformatted and gave a byte order mark', async () => {
    const text = `\uFEFF${JSON.stringify(JSON.parse(await createBackupText()), null, 2)}\r\n`;

    expect((await repositories.previewRestore(text)).businesses).toHaveLength(2);
  });

  test.each([
    ['an empty file', () => '', 'notBackup'],
    ['a CSV file', () => 'Date,Amount\n2026-11-16,110', 'notBackup'],
    ['other JSON', () => '{"name":"tallyroo-backup"}', 'notBackup'],
    ['a truncated backup', text => text.slice(0, -40), 'backupTruncated'],
    ['a newer format', text => text.replace('Version":1', 'Version":99'), 'newerFormat'],
    ['a file over 50 MB', text => text.padEnd(52_428_801), 'backupTooLarge'],
  ])('refuses %s', async (_, editText, code) => {
    const text = editText(await createBackupText());

    await expect(repositories.previewRestore(text)).rejects.toMatchObject({ code });
  });

  test('refuses a period whose id belongs to another business on the phone', async () => {
    const text = (await createBackupText()).replaceAll(`"${businessId}"`, '"other-business"');

    await expect(repositories.previewRestore(text)).rejects.toMatchObject({
      code: 'backupConflict',
    });
  });

  const getLines = file => file.periodRecords[0].transactions;
  const editLines = fields => file => getLines(file).forEach(line => Object.assign(line, fields));
  const editPeriod = fields => file => Object.assign(file.periodRecords[0].period, fields);

  test.each([
    ['transactions.amount is invalid', editLines({ amount: 1.5 })],
    ['line id must be unique', editLines({ id: 'sale' })],
    ['importKey must be unique', editLines({ importKey: 'row-1' })],
    ['periodId of record', editLines({ periodId: 'unknown' })],
    ['at most 20000', file => getLines(file).push(...Array(20_000).fill(getLines(file)[0]))],
    ['businessId of record', editPeriod({ businessId: 'unknown' })],
    ['id: Invalid', editPeriod({ id: '__proto__' })],
    ['overlaps period', editPeriod(SEPTEMBER_QUARTER)],
    ['whole month or quarter', editPeriod({ endDate: '2026-12-30' })],
    ['business id must be unique', file => file.businesses.push(file.businesses[0])],
    ['period id must be unique', file => file.periodRecords.push(file.periodRecords[0])],
    ['rule key must be unique', file => file.importRules.push({ ...file.importRules[0], id: 'b' })],
  ])('refuses an edited backup: %s', async (message, editFile) => {
    const file = JSON.parse(await createBackupText());
    editFile(file);

    await expect(repositories.previewRestore(JSON.stringify(file))).rejects.toMatchObject({
      code: 'backupInvalid',
      message: expect.stringContaining(message),
    });
  });
});

test('assertBackupSize accepts exactly 50 MB', () => {
  expect(() => assertBackupSize(52_428_800)).not.toThrow();
});

describe('restoreBackup', () => {
  test('replaces the business in the file and keeps the others', async () => {
    const expectedRecords = await readAllRecords(repositories);
    const text = await createBackupText({ businessId });
    await saveTransactions([SALE_INPUT], { importRules: [{ ...RULE_INPUT, direction: 'in' }] });
    await repositories.moveLine(periodId, 'transactions', { ...SALE_INPUT, date: '2027-01-04' });

    await restoreText(repositories, text);

    expect(await readAllRecords(repositories)).toEqual(expectedRecords);
  });

  test('refreshes the lines of an open period', async () => {
    const text = await createBackupText();
    await repositories.loadLines(periodId);
    await saveTransactions([SALE_INPUT]);

    await restoreText(repositories, text);

    expect(repositories.getState().linesByPeriodId[periodId].transactions).toHaveLength(10);
  });
});
