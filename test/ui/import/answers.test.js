import { screen } from '@testing-library/react-native';
import { enterText, pressButton } from '../../support/user-actions';
import { buildCsv, commitImport, HARDWARE_ROW, INSURANCE_ROW, renderImport } from './import-setup';

const TWO_PURCHASES = buildCsv(HARDWARE_ROW, '20/11/2026,BOLTWATTLE HARDWARE,-55.00');

describe('before the import', () => {
  test('undoes a quick choice', async () => {
    await renderImport(buildCsv(HARDWARE_ROW));
    await pressButton('Equipment');

    await pressButton('Undo');

    expect(screen.getByText('0 of 1 categorised')).toBeOnTheScreen();
  });

  test('answers only one payee for a double tap', async () => {
    await renderImport(buildCsv(HARDWARE_ROW, '20/11/2026,NUMBAT TOOLS,-55.00'));

    await pressButton('Equipment');
    await pressButton('Equipment');

    expect(screen.getByText('1 of 2 categorised')).toBeOnTheScreen();
  });

  test('completes a payment whose receipt shows no GST in one tap', async () => {
    const { readStoredLines } = await renderImport(buildCsv(INSURANCE_ROW));

    await pressButton('No GST');
    await commitImport();

    expect(await readStoredLines('transactions')).toMatchObject([
      { gstCents: 0, needsReview: false },
    ]);
  });

  test('keeps the category of one row when the rest of its payee is categorised', async () => {
    const { readStoredLines } = await renderImport(TWO_PURCHASES);
    await pressButton(/^Boltwattle Hardware/);
    await pressButton(/20 Nov 2026/);
    await pressButton(/^Category/);
    await pressButton('Drawings and private spending');
    await pressButton('Back');
    await pressButton('Back');

    await pressButton('Equipment');
    await commitImport();

    expect(await readStoredLines('transactions')).toMatchObject([
      { categoryId: 'equipment' },
      { categoryId: 'ownerDrawings' },
    ]);
  });

  test('omits one row', async () => {
    const { readStoredLines } = await renderImport(TWO_PURCHASES);
    await pressButton(/^Boltwattle Hardware/);
    await pressButton(/20 Nov 2026/);

    await pressButton('Leave out this row');
    await pressButton('Back');
    await commitImport();

    expect(await readStoredLines('transactions')).toMatchObject([{ amount: 110_00 }]);
  });

  test('claims only the business share of a payee', async () => {
    const { readStoredLines } = await renderImport(buildCsv('16/11/2026,TELSTRA,-110.00'));
    await pressButton(/^Telstra/);
    await pressButton(/^Business use/);

    await enterText('Business use', '60');
    await pressButton('Save');
    await pressButton('Back');
    await commitImport();

    expect(await readStoredLines('transactions')).toMatchObject([{ gstCents: 6_00 }]);
  });

  test('refuses receipt GST above one eleventh', async () => {
    await renderImport(buildCsv(INSURANCE_ROW));
    await pressButton('Enter the GST');

    await enterText('Total GST', '200');
    await pressButton('Save');

    expect(screen.getByText('The GST in $1,330.00 can’t be more than $120.91.')).toBeOnTheScreen();
  });

  test('records a payout as its gross sale and a fee', async () => {
    const app = await renderImport(buildCsv('16/11/2026,SQUARE AUSTRALIA PTY LTD,+98.00'));
    await pressButton('Enter the fees');

    await enterText('Total fees', '2');
    await pressButton('Save');
    await commitImport();

    expect(await app.readStoredLines('transactions')).toMatchObject([
      { kind: 'sale', amount: 100_00 },
      { kind: 'purchase', amount: 2_00 },
    ]);
  });

  test('confirms the invoice dates of an accrual business in one tap', async () => {
    const app = await renderImport(TWO_PURCHASES, { business: { gstBasis: 'accrual' } });
    await pressButton('Equipment');

    await pressButton('Yes, confirm 2 rows');
    await commitImport();

    expect(await app.readStoredLines('transactions')).toMatchObject([
      { needsReview: false },
      { needsReview: false },
    ]);
  });
});

describe('after the import', () => {
  async function renderStoredReview() {
    const app = await renderImport(buildCsv(INSURANCE_ROW));
    await commitImport();
    await pressButton('1 imported row to review');
    return app;
  }

  test('saves an answer at once', async () => {
    const { readStoredLines } = await renderStoredReview();
    await pressButton('Enter the GST');

    await enterText('Total GST', '120');
    await pressButton('Save');

    expect(await screen.findByText('Nothing left to review')).toBeOnTheScreen();
    expect(await readStoredLines('transactions')).toMatchObject([
      { gstCents: 120_00, needsReview: false },
    ]);
  });

  test('undoes a saved answer', async () => {
    const { readStoredLines } = await renderStoredReview();
    await pressButton('Charges full GST');

    await pressButton('Undo');

    expect(await readStoredLines('transactions')).toMatchObject([
      { gstCents: 0, needsReview: true },
    ]);
  });

  test('deletes the rows of a payee', async () => {
    const { readStoredLines } = await renderStoredReview();
    await pressButton(/^Allianz/);

    await pressButton('Delete this row');

    expect(await screen.findByText('Nothing left to review')).toBeOnTheScreen();
    expect(await readStoredLines('transactions')).toEqual([]);
  });
});
