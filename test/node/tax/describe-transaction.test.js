import { describeTransactionEffect } from '../../../src/lib/tax/describe-transaction';
import rateTable from '../../fixtures/rate-table.json';

const SALE = {
  kind: 'sale',
  amount: 88_00,
  includesGst: true,
  gstStatus: 'taxable',
  date: '2026-11-16',
};
const PURCHASE = { ...SALE, kind: 'purchase' };
const CAR = { ...PURCHASE, amount: 77_000_00, categoryId: 'carPurchase' };

test.each([
  ['You owe $8.00 GST, and total sales (G1) rise by $88.00', SALE, '1A', 8_00],
  [
    'You owe $8.80 GST, and total sales (G1) rise by $96.80',
    { ...SALE, includesGst: false },
    '1A',
    8_80,
  ],
  ['No GST. Adds $88.00 to total sales', { ...SALE, gstStatus: 'gstFree' }, 'G1', 88_00],
  [
    'Takes $88.00 off total sales (G1), including $8.00 GST',
    { ...SALE, refundType: 'samePeriod' },
    '1A',
    -8_00,
  ],
  [
    'You get back $8.00 GST from an earlier BAS',
    { ...SALE, refundType: 'priorPeriod' },
    '1B',
    8_00,
  ],
  ['Not on BAS, so no label changes', { ...SALE, gstStatus: 'excluded' }, null, 0],
  ['You can claim 60% of $8.00 GST', { ...PURCHASE, businessUsePercent: 60 }, '1B', 4_80],
  ['Reduces your claim by $8.00 GST', { ...PURCHASE, refundType: 'samePeriod' }, '1B', -8_00],
  [
    'You pay back your earlier claim of $8.00 GST',
    { ...PURCHASE, refundType: 'priorPeriod' },
    '1A',
    8_00,
  ],
  ['No GST to claim, so no label changes', { ...PURCHASE, gstStatus: 'inputTaxed' }, null, 0],
  ['You can claim $3,000.00 GST', { ...CAR, amount: 33_000_00 }, '1B', 3000_00],
  [
    'You can claim 60% of $6,353.00 GST, capped by the 2026–27 car limit of $69,883',
    { ...CAR, businessUsePercent: 60 },
    '1B',
    3811_80,
  ],
  [
    'You can claim $6,353.00 GST, capped by the 2026–27 car limit of $69,883 (the nearest year in this app)',
    { ...CAR, date: '2027-07-01' },
    '1B',
    6353_00,
  ],
])('says "%s"', (text, transaction, labelCode, cents) => {
  expect(describeTransactionEffect(transaction, rateTable)).toEqual({ text, labelCode, cents });
});
