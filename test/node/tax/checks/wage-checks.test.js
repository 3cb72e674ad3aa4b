import { buildManualEntry, buildPayRun, buildPurchase } from '../../../builders';
import { listFindingKinds, runChecks } from './run-checks';

describe('wage payments with nothing at W1', () => {
  function buildWagePayment(overrides) {
    return buildPurchase({ categoryId: 'wages', gstStatus: 'excluded', ...overrides });
  }

  test.each([{}, { categoryId: null, description: 'Wages Mia' }])(
    'reports a payment with %j',
    overrides => {
      expect(listFindingKinds({ transactions: [buildWagePayment(overrides)] })).toEqual([
        'unreportedWages',
      ]);
    },
  );

  test('reports a monthly withholder whose third month has no wages', () => {
    const kinds = listFindingKinds({
      period: { withholdingCycle: 'monthly' },
      transactions: [buildWagePayment({ date: '2026-12-10' })],
      payRuns: [buildPayRun({ date: '2026-10-08' })],
    });

    expect(kinds).toEqual(['unreportedWages']);
  });

  test('reports a monthly BAS in the middle of a quarter', () => {
    const kinds = listFindingKinds({
      period: { startDate: '2026-11-01', endDate: '2026-11-30' },
      transactions: [buildWagePayment()],
    });

    expect(kinds).toEqual(['unreportedWages']);
  });

  test.each([
    ['payroll totals', { manualEntries: [buildManualEntry({ label: 'W1' })] }],
    ['a month that goes on its own statement', { period: { withholdingCycle: 'monthly' } }],
  ])('accepts wage payments with %s', (_, records) => {
    expect(runChecks({ ...records, transactions: [buildWagePayment()] })).toEqual([]);
  });

  test.each([
    { categoryId: 'ownerDrawings', description: 'My wages' },
    { categoryId: null, description: 'Owner’s wage' },
    { categoryId: null, description: 'Payroll software' },
  ])('does not treat %j as wages', overrides => {
    expect(runChecks({ transactions: [buildWagePayment(overrides)] })).toEqual([]);
  });
});

describe('gaps in regular pays', () => {
  /** `monthDays` are `MM-DD` dates in 2026. */
  function buildPays(monthDays, overrides) {
    return monthDays.map(monthDay => buildPayRun({ date: `2026-${monthDay}`, ...overrides }));
  }

  test('names the employee and the pays around the gap', () => {
    const payRuns = buildPays(['10-01', '10-08', '10-22', '10-29']);

    expect(runChecks({ payRuns })).toMatchObject([
      {
        title: 'A pay may be missing for Cabinetmaker',
        detail: 'They are paid weekly, but have no pay between 8 Oct and 22 Oct.',
        lineIds: [payRuns[1].id, payRuns[2].id],
      },
    ]);
  });

  test.each([
    ['fortnightly', ['10-01', '10-15', '11-12']],
    ['monthly', ['10-15', '12-15']],
  ])('reports a missing %s pay', (frequency, monthDays) => {
    expect(listFindingKinds({ payRuns: buildPays(monthDays, { frequency }) })).toEqual(['payGap']);
  });

  test.each([
    ['an employee who starts late', ['12-10', '12-17', '12-24']],
    ['an employee who leaves early', ['10-01', '10-08', '10-15']],
    ['a pay brought forward for Christmas', ['12-10', '12-17', '12-18', '12-31']],
    ['irregular casual work', ['10-01', '10-22', '11-19', '12-17']],
  ])('accepts %s', (_, monthDays) => {
    expect(runChecks({ payRuns: buildPays(monthDays) })).toEqual([]);
  });

  test('accepts leave that was paid in advance', () => {
    const payRuns = [
      ...buildPays(['12-03', '12-10', '12-31']),
      ...buildPays(['12-17'], { gross: 2900_00 }),
    ];

    expect(runChecks({ payRuns })).toEqual([]);
  });

  test('accepts a week without shifts for a casual whose pay varies', () => {
    const payRuns = [
      ...buildPays(['10-01', '10-08'], { gross: 310_00 }),
      ...buildPays(['10-22', '10-29'], { gross: 420_00 }),
    ];

    expect(runChecks({ payRuns })).toEqual([]);
  });

  test('reports a gap although one other pay has a bonus', () => {
    const payRuns = [
      ...buildPays(['10-01', '10-08', '10-22']),
      ...buildPays(['10-29'], { gross: 2900_00 }),
    ];

    expect(listFindingKinds({ payRuns })).toEqual(['payGap']);
  });

  test('accepts a change of pay frequency', () => {
    const payRuns = [
      ...buildPays(['10-01', '10-08', '10-15']),
      ...buildPays(['10-29'], { frequency: 'fortnightly' }),
    ];

    expect(runChecks({ payRuns })).toEqual([]);
  });
});
