// In the ATO’s 2026–27 samples, $1,282 a week with the tax-free threshold has $229 withheld.
import rateTable from '../../../src/data/rate-table.json';
import { previewPay, previewStoredPay } from '../../../src/lib/wages/pay-preview';
import {
  createPayRunFormSchema,
  toPayRunFormValues,
  toPrefilledValues,
} from '../../../src/lib/schemas/pay-run-form';
import { buildPayRun, buildPeriod } from '../../builders';

const context = { period: buildPeriod(), rateTable };
const schema = createPayRunFormSchema(context);
// The study loan table changed on 24 September 2025.
const SEPTEMBER_2025_QUARTER = { startDate: '2025-07-01', endDate: '2025-09-30' };

function buildFormValues(overrides) {
  return { ...toPayRunFormValues(buildPayRun({ gross: 1282_00 })), ...overrides };
}

function listMessages(overrides) {
  return schema.safeParse(buildFormValues(overrides)).error?.issues.map(issue => issue.message);
}

describe('createPayRunFormSchema', () => {
  test.each([
    ['resident', true, true],
    ['foreignResident', false, true],
    ['noTfnResident', false, false],
    ['noTfnForeignResident', false, false],
  ])('keeps only the settings that apply to %s', (payeeType, taxFreeThreshold, hasStudyLoan) => {
    const values = schema.parse(buildFormValues({ payeeType, hasStudyLoan: true }));

    expect(values).toMatchObject({ taxFreeThreshold, hasStudyLoan });
  });

  test.each([
    { payeeType: 'other' },
    { date: '2027-07-01' },
    { date: '2024-06-30', hasStudyLoan: true },
  ])('requires the withheld amount when no table covers %j', overrides => {
    expect(listMessages(overrides)).toEqual(['Enter the tax you withheld, or 0 if there was none']);
  });

  test('accepts zero as the withheld amount when no table applies', () => {
    const values = schema.parse(buildFormValues({ payeeType: 'other', withheldOverride: '0' }));

    expect(values.withheldOverride).toBe(0);
  });

  test('refuses a withheld amount one cent above the gross pay', () => {
    expect(listMessages({ withheldOverride: '1282.01' })).toEqual([
      'Tax withheld can’t be more than the gross pay',
    ]);
  });

  test('reports every empty required field at once', () => {
    expect(listMessages({ employeeLabel: ' ', gross: '', date: '' })).toEqual([
      'Enter the pay before tax',
      'Choose a date',
      'Enter a name or role',
    ]);
  });
});

describe('previewPay', () => {
  test('calculates without a date when one table covers the period', () => {
    const preview = previewPay(buildFormValues({ date: '' }), context);

    expect(preview).toMatchObject({ withheldCents: 229_00, takeHomeCents: 1053_00 });
  });

  test.each([
    [true, true],
    [false, false],
  ])(
    'needs a date only if its own table changes (study loan: %s)',
    (hasStudyLoan, expectedResult) => {
      const formValues = buildFormValues({ date: '', hasStudyLoan });

      const preview = previewPay(formValues, { period: SEPTEMBER_2025_QUARTER, rateTable });

      expect(preview.isDateRequired).toBe(expectedResult);
    },
  );

  test('reports a missing table before a date is picked in a period after the last table', () => {
    const period = { startDate: '2027-07-01', endDate: '2027-09-30' };

    const preview = previewPay(buildFormValues({ date: '' }), { period, rateTable });

    expect(preview.isTableMissing).toBe(true);
  });

  test('subtracts the override from the take-home pay', () => {
    const preview = previewPay(buildFormValues({ withheldOverride: '300.50' }), context);

    expect(preview.takeHomeCents).toBe(981_50);
  });

  test.each(['abc', '2000'])('has no result for the invalid override "%s"', withheldOverride => {
    expect(previewPay(buildFormValues({ withheldOverride }), context).withheldCents).toBeNull();
  });
});

test('previewStoredPay uses the stored amount and not the current table', () => {
  expect(previewStoredPay(buildPayRun({ withheldCalc: 250_00 })).withheldCents).toBe(250_00);
});

test('toPrefilledValues drops the override and the date of the last pay', () => {
  expect(toPrefilledValues(buildPayRun({ gross: 1282_00, withheldOverride: 280_00 }))).toEqual({
    employeeLabel: 'Cabinetmaker',
    frequency: 'weekly',
    gross: '1,282.00',
    taxFreeThreshold: true,
    payeeType: 'resident',
    hasStudyLoan: false,
    withheldOverride: '',
  });
});
