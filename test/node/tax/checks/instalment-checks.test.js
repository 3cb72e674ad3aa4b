import { buildPeriod } from '../../../builders';
import { SEPTEMBER_QUARTER } from '../../../fixtures/period-ranges';
import { AMOUNT_METHOD } from '../tax-builders';
import { listFindingKinds, runChecks } from './run-checks';

test('names the figures that the rate method lacks', () => {
  const [finding] = runChecks({ period: { instalmentMethod: 'rate' } });

  expect(finding.detail).toContain('Fill in Instalment income (T1) and Instalment rate (T2).');
});

test('accepts an instalment income of zero', () => {
  const period = { instalmentMethod: 'rate', instalmentIncome: 0, instalmentRate: 5 };

  expect(runChecks({ period })).toEqual([]);
});

test('asks to confirm a carried-forward instalment', () => {
  const period = { ...AMOUNT_METHOD, isInstalmentCarriedForward: true };

  expect(listFindingKinds({ period })).toEqual(['unconfirmedInstalment']);
});

test('asks for T8 with a varied amount', () => {
  const period = { ...AMOUNT_METHOD, variedAmount: 0, variationReason: '23' };

  expect(listFindingKinds({ period })).toEqual(['missingTaxEstimate']);
});

describe('an instalment last quarter and none now', () => {
  const previousPeriod = buildPeriod({ ...SEPTEMBER_QUARTER, ...AMOUNT_METHOD });

  test.each([
    ['the next quarter', {}],
    ['the month that ends the next quarter', { startDate: '2026-12-01' }],
  ])('reports %s', (_, period) => {
    expect(listFindingKinds({ period }, previousPeriod)).toEqual(['omittedInstalment']);
  });

  test.each([
    ['a month that has no instalment', { endDate: '2026-10-31' }],
    ['a quarter that has its instalment', AMOUNT_METHOD],
    ['a much later quarter', { startDate: '2027-04-01', endDate: '2027-06-30' }],
  ])('accepts %s', (_, period) => {
    expect(runChecks({ period }, previousPeriod)).toEqual([]);
  });

  test('accepts a business that pays no instalments', () => {
    expect(runChecks({}, buildPeriod(SEPTEMBER_QUARTER))).toEqual([]);
  });
});
