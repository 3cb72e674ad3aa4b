// In the ATO’s 2026–27 samples, $1,282 a week with the tax-free threshold has $229 withheld.
import rateTable from '../../../src/data/rate-table.json';
import { previewRepeatedPay } from '../../../src/lib/wages/repeat-pay-preview';
import {
  createRepeatPayFormSchema,
  toContinuedPayValues,
  toRepeatPayFormValues,
} from '../../../src/lib/schemas/repeat-pay-form';
import { buildPayRun, buildPeriod } from '../../builders';

const period = buildPeriod();

function buildFormValues(overrides) {
  const emptyValues = toRepeatPayFormValues({ date: '2026-12-11' });
  return { ...emptyValues, employeeLabel: 'Cabinetmaker', gross: '1282', ...overrides };
}

function parseForm(overrides, payRuns = []) {
  const schema = createRepeatPayFormSchema({ period, payRuns, rateTable });
  const { data, error } = schema.safeParse(buildFormValues(overrides));
  return { dates: data?.map(input => input.date), message: error?.issues[0].message };
}

describe('createRepeatPayFormSchema', () => {
  test('gives a pay for each date to the end of the period', () => {
    expect(parseForm().dates).toEqual(['2026-12-11', '2026-12-18', '2026-12-25']);
  });

  test('leaves out a skipped date', () => {
    expect(parseForm({ skippedDates: ['2026-12-18'] }).dates).toEqual(['2026-12-11', '2026-12-25']);
  });

  test('does not double an existing pay whose label differs in letter case', () => {
    const payRuns = [buildPayRun({ employeeLabel: 'CABINETMAKER', date: '2026-12-11' })];

    expect(parseForm({}, payRuns).dates).toEqual(['2026-12-18', '2026-12-25']);
  });

  test('ignores the pay of another employee on the same date', () => {
    const payRuns = [buildPayRun({ employeeLabel: 'Apprentice', date: '2026-12-11' })];

    expect(parseForm({}, payRuns).dates).toHaveLength(3);
  });

  test.each([
    [{ date: '' }, 'Choose a date'],
    [{ date: '2026-09-30' }, 'Choose a date in Oct–Dec 2026'],
    [{ date: '2026-12-25', skippedDates: ['2026-12-25'] }, 'Tick at least one date'],
    [{ payeeType: 'other' }, 'Enter the tax you withheld, or 0 if there was none'],
  ])('refuses %j', (overrides, expectedMessage) => {
    expect(parseForm(overrides).message).toBe(expectedMessage);
  });

  test('refuses a schedule in which every date already has the pay', () => {
    const { message } = parseForm({ date: '2026-12-25' }, [buildPayRun({ date: '2026-12-25' })]);

    expect(message).toBe('Cabinetmaker already has a pay on each of these dates');
  });
});

describe('previewRepeatedPay', () => {
  test('totals 13 weekly pays', () => {
    const formValues = buildFormValues({ date: '2026-10-02' });

    const { totals } = previewRepeatedPay(formValues, { period, payRuns: [], rateTable });

    expect(totals).toEqual({ grossCents: 16_666_00, withheldCents: 2_977_00 });
  });

  test('counts an existing pay that is off the schedule', () => {
    const payRuns = [buildPayRun({ date: '2026-12-04' }), buildPayRun({ date: '2026-12-24' })];

    const preview = previewRepeatedPay(buildFormValues(), { period, payRuns, rateTable });

    expect(preview.otherDateCount).toBe(1);
  });
});

test('toContinuedPayValues starts at the pay day after the previous quarter’s last pay', () => {
  const lastPay = buildPayRun({ frequency: 'fortnightly', date: '2026-09-25' });

  expect(toContinuedPayValues(lastPay, period).date).toBe('2026-10-09');
});
