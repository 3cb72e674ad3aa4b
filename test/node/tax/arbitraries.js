import fc from 'fast-check';
import { MAX_AMOUNT_CENTS } from '../../../src/lib/money';
import {
  buildFuelEntry,
  buildManualEntry,
  buildPayRun,
  buildPeriodRecords,
  buildSale,
} from '../../builders';

const centsArbitrary = fc.oneof(fc.nat(5000_00), fc.integer({ min: 0, max: MAX_AMOUNT_CENTS }));
const percentArbitrary = fc.nat(100_00).map(basisPoints => basisPoints / 100);
const dateArbitrary = fc.constantFrom(
  '2026-09-30',
  '2026-10-01',
  '2026-11-16',
  '2026-12-31',
  '2027-02-01',
);

export const transactionArbitrary = fc
  .record({
    kind: fc.constantFrom('sale', 'purchase'),
    amount: centsArbitrary,
    includesGst: fc.boolean(),
    gstStatus: fc.constantFrom(
      'taxable',
      'taxable',
      'taxable',
      'gstFree',
      'inputTaxed',
      'excluded',
    ),
    categoryId: fc.constantFrom(null, 'carPurchase'),
    invoiceGstCents: fc.option(fc.nat(100_00), { freq: 2 }),
    businessUsePercent: fc.integer({ min: 1, max: 100 }),
    refundType: fc.constantFrom(null, 'samePeriod', 'priorPeriod'),
    date: dateArbitrary,
  })
  .map(buildSale);

const payRunArbitrary = fc
  .record({
    gross: centsArbitrary,
    frequency: fc.constantFrom('weekly', 'fortnightly', 'monthly'),
    withheldOverride: fc.option(centsArbitrary, { freq: 2 }),
    date: dateArbitrary,
  })
  .map(buildPayRun);

const fuelEntryArbitrary = fc
  .record({
    litres: fc.nat(1_000_000_000).map(millilitres => millilitres / 1000),
    date: dateArbitrary,
  })
  .map(buildFuelEntry);

const manualEntryArbitrary = fc
  .record({
    label: fc.constantFrom('1A', '1B', 'W1', 'W2', 'W3', 'W4', '5B', '7C', '7D'),
    amount: centsArbitrary,
    date: dateArbitrary,
  })
  .map(buildManualEntry);

const periodArbitrary = fc.record({
  withholdingCycle: fc.constantFrom('quarterly', 'monthly'),
  instalmentMethod: fc.constantFrom('none', 'amount', 'rate'),
  notionalAmount: fc.option(centsArbitrary),
  estimatedAnnualTax: fc.option(centsArbitrary),
  variedAmount: fc.option(centsArbitrary, { freq: 2 }),
  instalmentIncome: fc.option(centsArbitrary),
  instalmentRate: fc.option(percentArbitrary),
  variedRate: fc.option(percentArbitrary, { freq: 2 }),
});

export const periodRecordsArbitrary = fc
  .record({
    period: periodArbitrary,
    transactions: fc.array(transactionArbitrary),
    payRuns: fc.array(payRunArbitrary),
    fuelEntries: fc.array(fuelEntryArbitrary),
    manualEntries: fc.array(manualEntryArbitrary),
  })
  .map(buildPeriodRecords);

export const summaryOptionsArbitrary = fc.record({ roundSummary: fc.boolean() });
