import { splitDate } from '../../src/lib/dates';
import { buildPeriods } from './build-periods';
import {
  buildTransaction,
  generateFuelEntries,
  generateMonthlyTransactions,
  generatePayRuns,
  generateTransactions,
} from './generate-lines';
import { HAULAGE_TEMPLATES, STUDIO_TEMPLATES } from './transaction-templates';

const MOBILE_PLAN = {
  description: 'Mobile plan',
  categoryId: 'phoneInternet',
  amount: 88_00,
  businessUsePercent: 60,
  dayOfMonth: 18,
};
const JOINERY_MONTHLY_TRANSACTIONS = [
  MOBILE_PLAN,
  { description: 'Workshop rent', categoryId: 'commercialRent', amount: 2_200_00, dayOfMonth: 1 },
  {
    description: 'Workshop water',
    categoryId: 'waterCouncilRates',
    gstStatus: 'gstFree',
    amount: 214_00,
    dayOfMonth: 14,
  },
  {
    kind: 'sale',
    description: 'Bank interest',
    categoryId: 'interestIncome',
    gstStatus: 'inputTaxed',
    amount: 12_40,
    dayOfMonth: 28,
  },
];
const OVERRIDDEN_PAY_DATE = '2026-12-24';
// Its GST credit makes the studio's latest quarter a refund.
const COMPUTER_PURCHASE = buildTransaction({
  description: 'Computer and display',
  categoryId: 'equipment',
  amount: 8_790_00,
  date: '2026-11-27',
});

function buildHaulagePeriod({ range, seed }) {
  const isQuarterEnd = splitDate(range.endDate).month % 3 === 0;
  return {
    changes: isQuarterEnd
      ? { instalmentMethod: 'rate', instalmentIncome: 164_000_00, instalmentRate: 1.7 }
      : { instalmentMethod: 'none' },
    lines: {
      transactions: generateTransactions({ range, seed, count: 20, templates: HAULAGE_TEMPLATES }),
      payRuns: [
        ...generatePayRuns(range, { employeeLabel: 'Driver', gross: 1_720_00 }),
        ...generatePayRuns(range, {
          employeeLabel: 'Office manager',
          frequency: 'fortnightly',
          gross: 2_900_00,
          hasStudyLoan: true,
        }),
      ],
      fuelEntries: [
        ...generateFuelEntries({
          range,
          seed,
          category: 'heavyOnRoad',
          minLitres: 900,
          maxLitres: 1300,
        }),
        ...generateFuelEntries({ range, seed, category: 'offRoad', minLitres: 60, maxLitres: 140 }),
      ],
    },
  };
}

function buildJoineryPeriod({ range, seed }) {
  const payRuns = generatePayRuns(range, { employeeLabel: 'Cabinetmaker', gross: 1_450_00 });
  return {
    changes: { instalmentMethod: 'amount', notionalAmount: 2_744_00 },
    lines: {
      transactions: [
        ...generateTransactions({ range, seed, count: 42 }),
        ...generateMonthlyTransactions(range, JOINERY_MONTHLY_TRANSACTIONS),
      ],
      payRuns: payRuns.map(payRun =>
        payRun.date === OVERRIDDEN_PAY_DATE ? { ...payRun, withheldOverride: 280_00 } : payRun,
      ),
      fuelEntries: generateFuelEntries({
        range,
        seed,
        category: 'offRoad',
        minLitres: 20,
        maxLitres: 45,
      }),
    },
  };
}

function buildStudioPeriod({ range, seed, isLatest }) {
  const transactions = [
    ...generateTransactions({ range, seed, count: 16, templates: STUDIO_TEMPLATES }),
    ...generateMonthlyTransactions(range, [MOBILE_PLAN]),
    ...(isLatest ? [COMPUTER_PURCHASE] : []),
  ];
  return { isFinalised: true, lines: { transactions } };
}

/** A monthly haulier, a quarterly joinery, and a studio whose latest quarter is a refund. */
export function buildStandardDemo() {
  return [
    {
      business: {
        name: 'Redgum Haulage',
        abn: '11111111106',
        gstBasis: 'accrual',
        cycle: 'monthly',
        withholdingCycle: 'monthly',
      },
      periods: buildPeriods({ cycle: 'monthly', count: 6 }, buildHaulagePeriod),
    },
    {
      business: { name: 'Wattle Lane Joinery', abn: '11111111138' },
      periods: buildPeriods({ cycle: 'quarterly', count: 4 }, buildJoineryPeriod),
    },
    {
      business: { name: 'Saltbush Studio', abn: '11111111219' },
      periods: buildPeriods({ cycle: 'quarterly', count: 4 }, buildStudioPeriod),
    },
  ];
}
