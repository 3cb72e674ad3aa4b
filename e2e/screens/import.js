import { buildQuarterStatement } from '../../test/fixtures/quarter-statement';
import { fillField } from '../support/fields';
import { clickButton, openWorkspace } from '../support/navigation';
import { chooseStatement, openImport } from '../support/statement-import';

const MIXED_STATEMENT = `Date,Description,Amount
28/09/2026,BOLTWATTLE HARDWARE,-64.90
01/10/2026,IRONBARK PROPERTY TRUST,-2200.00
06/10/2026,SQUARE AUSTRALIA PTY LTD,1456.30
09/10/2026,AAMI INSURANCE,-665.00
14/10/2026,WOOLWORTHS 1234,-86.45
09/11/2026,AAMI INSURANCE,-665.00
31/11/2026,TELSTRA,-99.00
02/12/2026,AMPOL FOODARY,-104.50
03/12/2026,CARD CHECK,0.00`;

const UNSIGNED_STATEMENT = `02/10/2026,BOLTWATTLE HARDWARE,220.00,A1041
05/10/2026,AMPOL FOODARY,77.00,A1042
19/10/2026,TELSTRA,44.00,A1043`;

const EXTREME_STATEMENT = `Date,Description,Amount
02/10/2026,THE GREATER WOOLLOOMOOLOO AND COONABARABRAN AGRICULTURAL COOPERATIVE,999999999.99
05/10/2026,AMPOL FOODARY,-999999999.99`;

/** Returns a screen entry that chooses `text`, then clicks each name or awaits each function of `steps`. */
function defineScreen(name, { text = MIXED_STATEMENT, fileName, workspace, steps }) {
  async function showScreen(page) {
    await openWorkspace(page, workspace);
    await chooseStatement(page, text, fileName);
    for (const step of steps) {
      await (typeof step === 'function' ? step(page) : clickButton(page, step));
    }
  }
  return { name, demo: 'standard', showScreen };
}

function createTextWait(text) {
  return page => page.getByText(text).first().waitFor();
}

/** The reload clears the Undo toast. */
async function commitImport(page) {
  await clickButton(page, /^Import \d+ rows/);
  await page.getByRole('button', { name: 'Summary' }).waitFor();
  await page.reload();
  await openWorkspace(page);
}

const OPEN_RULES = ['Period options', 'Import rules'];

export const screens = [
  defineScreen('import-start', { steps: [commitImport, openImport] }),
  {
    name: 'import-reading',
    demo: 'standard',
    showScreen: async page => {
      await openWorkspace(page);
      await page.evaluate(() => {
        File.prototype.text = () => new Promise(() => {});
      });
      await chooseStatement(page, MIXED_STATEMENT);
      await page.getByText('Opening the file').waitFor();
    },
  },
  defineScreen('import-refused', {
    fileName: 'statement.pdf',
    steps: [createTextWait('Can’t import this file')],
  }),
  defineScreen('import-columns', {
    text: UNSIGNED_STATEMENT,
    steps: [createTextWait('Check the columns')],
  }),
  defineScreen('import-plan', {
    text: buildQuarterStatement(),
    steps: [createTextWait('Needs a category')],
  }),
  defineScreen('import-plan-questions', { steps: [createTextWait('Needs an answer')] }),
  defineScreen('import-plan-accrual-extreme', {
    text: EXTREME_STATEMENT.replaceAll('/10/', '/12/'),
    workspace: { businessName: 'Redgum Haulage', periodName: 'December 2026' },
    steps: [createTextWait('Were these invoiced')],
  }),
  defineScreen('import-nothing-new', {
    text: buildQuarterStatement({ startDate: '2026-07-01' }),
    steps: [createTextWait('Nothing new to import')],
  }),
  defineScreen('import-omitted-rows', {
    steps: [commitImport, page => chooseStatement(page, MIXED_STATEMENT), /already imported/],
  }),
  defineScreen('import-payee', { steps: [/^AAMI/i] }),
  defineScreen('import-receipt-invalid', {
    steps: [/^AAMI/i, /^GST on the receipt/, page => fillField(page, 'Total GST', '200'), 'Save'],
  }),
  defineScreen('import-stored-review', {
    steps: [commitImport, /rows to review/, 'No fees', createTextWait('2 payees left')],
  }),
  defineScreen('import-stored-review-done', {
    steps: [
      commitImport,
      /rows to review/,
      'No fees',
      createTextWait('2 payees left'),
      'Charges full GST',
      createTextWait('1 payee left'),
      'Charges full GST',
      createTextWait('Nothing left to review'),
    ],
  }),
  defineScreen('import-rules', { steps: [commitImport, ...OPEN_RULES] }),
  defineScreen('import-rule-form', { steps: [commitImport, ...OPEN_RULES, /^AAMI/i] }),
  defineScreen('import-rules-empty', {
    steps: [createTextWait('Review import'), 'Close', ...OPEN_RULES],
  }),
];
