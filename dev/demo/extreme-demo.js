import { buildPeriods } from './build-periods';
import { buildTransaction, generatePayRuns, generateTransactions } from './generate-lines';

const MAX_CENTS = 999_999_999_99;
const LONGEST_NAME =
  'Woolloomooloo and Coonabarabran Wholesale Earthmoving Equipment Holdings Pty Ltd';
const LONGEST_DESCRIPTION =
  'Supply, delivery and commissioning of twelve hydraulic excavators for the Murrumbidgee ' +
  'irrigation upgrade, final payment';

const TRANSACTIONS = [
  { kind: 'sale', description: LONGEST_DESCRIPTION, amount: MAX_CENTS, includesGst: false },
  { kind: 'sale', description: '', amount: MAX_CENTS },
  {
    description: LONGEST_DESCRIPTION,
    categoryId: 'equipment',
    amount: MAX_CENTS,
    businessUsePercent: 99,
  },
  { kind: 'sale', description: 'Cancelled order', amount: 220_000_00, refundType: 'samePeriod' },
  { description: 'Returned parts', amount: 13_200_00, refundType: 'priorPeriod' },
  {
    description: 'Director’s car',
    categoryId: 'carPurchase',
    amount: 154_000_00,
    invoiceGstCents: 14_000_00,
    businessUsePercent: 60,
  },
  {
    description: 'Transfer to savings',
    categoryId: 'accountTransfers',
    gstStatus: 'excluded',
    amount: 21_000_00,
  },
  { description: '=1+1 <b>One cent</b>', amount: 1 },
  { description: 'Dated after the period', amount: 550_00, date: '2027-01-04' },
  {
    description: 'BOLTWATTLE HARDWARE 4821',
    amount: 431_82,
    invoiceGstCents: 0,
    importId: 'demo-import',
    importKey: '2026-12-31|-43182|boltwattle hardware 4821|1',
    payeeKey: 'boltwattle hardware',
    reviewReasons: ['category'],
  },
  {
    description: 'QUANDONG SUPERMARKET',
    categoryId: 'groceries',
    amount: 186_45,
    invoiceGstCents: 0,
    importId: 'demo-import',
    importKey: '2026-12-31|-18645|quandong supermarket|1',
    payeeKey: 'quandong supermarket',
    reviewReasons: ['receiptGst'],
  },
  {
    kind: 'sale',
    description: 'CARD TERMINAL SETTLEMENT',
    categoryId: 'salesTaxable',
    amount: 1_942_17,
    importId: 'demo-import',
    importKey: '2026-12-31|194217|card terminal settlement|1',
    payeeKey: 'card terminal settlement',
    reviewReasons: ['fees', 'invoiceDate'],
  },
].map(fields => buildTransaction({ date: '2026-12-31', ...fields }));

const FUEL_ENTRIES = [
  { category: 'heavyOnRoad', fuelType: 'diesel', litres: 1_000_000, date: '2026-12-01' },
  { category: 'lightOffRoad', fuelType: 'petrol', litres: 999_999.999, date: '2026-11-02' },
  // No rate covers this date.
  { category: 'offRoad', fuelType: 'diesel', litres: 480, date: '2019-12-02' },
];

const MANUAL_ENTRIES = [
  { label: '1A', amount: MAX_CENTS, description: LONGEST_DESCRIPTION },
  { label: 'W4', amount: 470_00, description: 'Supplier with no ABN' },
  { label: '5B', amount: 12_000_00, description: 'Credit from varying the rate' },
  { label: '7C', amount: 318_00, description: 'Fuel overclaimed last quarter' },
].map(fields => ({ ...fields, date: '2026-12-15' }));

function buildMaximumPeriod({ range }) {
  return {
    changes: {
      instalmentMethod: 'rate',
      instalmentIncome: MAX_CENTS,
      instalmentRate: 100,
      variedRate: 99.99,
      variationReason: '22',
    },
    lines: {
      transactions: TRANSACTIONS,
      payRuns: generatePayRuns(range, {
        employeeLabel: 'Alexandria Featherstonehaugh-Papadopoulos',
        frequency: 'fortnightly',
        gross: MAX_CENTS,
        hasStudyLoan: true,
      }),
      fuelEntries: FUEL_ENTRIES,
      manualEntries: MANUAL_ENTRIES,
    },
  };
}

function buildSeasonalPeriod({ range, seed }) {
  const transactions = generateTransactions({ range, seed, count: 6 });
  const isRefundMonth = seed % 4 === 0;
  const purchases = transactions.filter(({ kind }) => kind === 'purchase');
  return { lines: { transactions: isRefundMonth ? purchases : transactions } };
}

/** The longest text, the largest amounts, incomplete figures, 24 periods, a nil BAS and no periods. */
export function buildExtremeDemo() {
  return [
    {
      business: {
        name: LONGEST_NAME,
        abn: '11111111106',
        gstBasis: 'accrual',
        withholdingCycle: 'monthly',
      },
      periods: buildPeriods({ cycle: 'quarterly', count: 1 }, buildMaximumPeriod),
    },
    {
      business: { name: 'Mulga Shopfitting', abn: '11111111138', cycle: 'monthly' },
      periods: buildPeriods({ cycle: 'monthly', count: 24 }, buildSeasonalPeriod),
    },
    {
      business: { name: 'Dormant Holdings' },
      periods: buildPeriods({ cycle: 'quarterly', count: 1 }, () => ({ lines: {} })),
    },
    { business: { name: 'New Venture' }, periods: [] },
  ];
}
