import fc from 'fast-check';
import rateTable from '../../../src/data/rate-table.json';
import { addDaysToDate } from '../../../src/lib/dates';
import { findNextStatement, suggestPeriodRange } from '../../../src/lib/home/next-statement';
import { getRangeForDate, shiftRange } from '../../../src/lib/period-dates';
import { buildBusiness, buildPeriod } from '../../builders';

const MONTHLY_WITHHOLDER = { withholdingCycle: 'monthly' };

function buildQuarter(startDate, overrides) {
  return buildPeriod({ id: startDate, ...getRangeForDate(startDate, 'quarterly'), ...overrides });
}

function findStatement(today, periods, businessFields) {
  return findNextStatement(buildBusiness(businessFields), periods, { today, rateTable });
}

describe('findNextStatement', () => {
  test('returns the draft of the quarter that has ended', () => {
    const periods = [buildQuarter('2026-10-01'), buildQuarter('2027-01-01')];

    expect(findStatement('2027-01-08', periods)).toMatchObject({
      period: { id: '2026-10-01' },
      dueDate: '2027-03-02',
    });
  });

  test('returns an ended month that has no period', () => {
    expect(findStatement('2027-02-03', [], { cycle: 'monthly' })).toMatchObject({
      period: null,
      periodRange: { startDate: '2027-01-01', endDate: '2027-01-31' },
      dueDate: '2027-02-22',
    });
  });

  test('ignores a years-old draft', () => {
    expect(findStatement('2027-01-08', [buildQuarter('2024-01-01')]).dueDate).toBe('2027-03-02');
  });

  test('keeps a draft whose date has passed until the next quarter ends', () => {
    expect(findStatement('2026-12-31', [buildQuarter('2026-07-01')]).dueDate).toBe('2026-10-28');
  });

  test('keeps a finalised period until its due date', () => {
    const periods = [buildQuarter('2026-10-01', { status: 'finalised' })];

    expect(findStatement('2027-03-02', periods).period).toBe(periods[0]);
  });

  test('returns the current quarter after the due date of a finalised period', () => {
    const periods = [buildQuarter('2026-10-01', { status: 'finalised' })];

    expect(findStatement('2027-03-03', periods)).toMatchObject({
      period: null,
      dueDate: '2027-04-28',
    });
  });

  test('prefers the current draft to a finalised period', () => {
    const periods = [
      buildQuarter('2026-10-01', { status: 'finalised' }),
      buildQuarter('2027-01-01'),
    ];

    expect(findStatement('2027-01-08', periods).period).toBe(periods[1]);
  });

  test('prefers the unstarted current quarter to a future draft', () => {
    const periods = [
      buildQuarter('2026-10-01', { status: 'finalised' }),
      buildQuarter('2027-10-01'),
    ];

    expect(findStatement('2027-03-10', periods).dueDate).toBe('2027-04-28');
  });

  test('returns the IAS of a monthly withholder during the quarter', () => {
    const periods = [buildQuarter('2026-10-01', MONTHLY_WITHHOLDER)];

    expect(findStatement('2026-12-08', periods, MONTHLY_WITHHOLDER)).toMatchObject({
      type: 'ias',
      range: { startDate: '2026-11-01' },
      dueDate: '2026-12-21',
    });
  });

  test('returns the BAS after the second IAS date', () => {
    const periods = [buildQuarter('2026-10-01', MONTHLY_WITHHOLDER)];

    expect(findStatement('2026-12-22', periods, MONTHLY_WITHHOLDER).type).toBe('bas');
  });

  test.each([
    ['a draft', [buildQuarter('2026-10-01', MONTHLY_WITHHOLDER)]],
    ['unstarted', []],
  ])('puts the January IAS before a December quarter that is %s', (_state, periods) => {
    expect(findStatement('2027-02-05', periods, MONTHLY_WITHHOLDER)).toMatchObject({
      type: 'ias',
      periodRange: { startDate: '2027-01-01', endDate: '2027-03-31' },
      dueDate: '2027-02-22',
    });
  });

  test('finds a statement for any history and date', () => {
    const cycleArbitrary = fc.constantFrom('quarterly', 'monthly');
    const caseArbitrary = fc.record({
      business: fc.record({ cycle: cycleArbitrary, withholdingCycle: cycleArbitrary }),
      periodCycle: cycleArbitrary,
      statuses: fc.array(fc.constantFrom('draft', 'finalised', null)),
      dayCount: fc.nat(500),
    });
    const property = fc.property(caseArbitrary, ({ business, periodCycle, statuses, dayCount }) => {
      const firstRange = getRangeForDate('2026-07-01', periodCycle);
      const periods = statuses
        .map((status, index) => buildPeriod({ ...shiftRange(firstRange, index), status }))
        .filter(period => period.status !== null);

      expect(findStatement(addDaysToDate('2026-07-01', dayCount), periods, business)).toBeDefined();
    });
    fc.assert(property, { seed: 2027, numRuns: 200 });
  });
});

describe('suggestPeriodRange', () => {
  test.each([
    ['the quarter that has ended', '2027-01-08', [], '2026-10-01'],
    ['a quarter that was due 14 days ago', '2026-11-11', [], '2026-07-01'],
    ['the current quarter to a new business after that', '2026-11-12', [], '2026-10-01'],
    ['a missed quarter to a business with history', '2026-12-20', ['2026-04-01'], '2026-07-01'],
    ['the first free quarter', '2027-01-08', ['2026-10-01', '2027-01-01'], '2027-04-01'],
  ])('suggests %s', (_description, today, startDates, expectedStartDate) => {
    const periods = startDates.map(startDate => buildQuarter(startDate));

    const range = suggestPeriodRange(buildBusiness(), periods, { today, rateTable });

    expect(range.startDate).toBe(expectedStartDate);
  });
});
