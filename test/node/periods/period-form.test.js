import {
  listFinancialYearOptions,
  moveToFinancialYear,
} from '../../../src/lib/periods/financial-years';
import { createPeriodFormSchema, toPeriodFormValues } from '../../../src/lib/schemas/period-form';
import { buildPeriod } from '../../builders';

test('names the month that a quarter overlaps', () => {
  const schema = createPeriodFormSchema([{ startDate: '2026-11-01', endDate: '2026-11-30' }]);

  const { error } = schema.safeParse(toPeriodFormValues(buildPeriod()));

  expect(error.issues).toMatchObject([
    {
      path: ['startDate'],
      message: 'This overlaps November 2026, which you already have. Choose another period.',
    },
  ]);
});

test('offers five financial years back and one ahead', () => {
  const labels = listFinancialYearOptions('2027-01-08', '2026-10-01').map(option => option.label);

  expect([labels[0], labels.at(-1)]).toEqual(['2027–28', '2021–22']);
});

test('offers the financial year of an older period', () => {
  expect(listFinancialYearOptions('2027-01-08', '2019-01-01').at(-1).label).toBe('2018–19');
});

test('moves January to the second half of the chosen financial year', () => {
  expect(moveToFinancialYear('2027-01-01', 2023)).toBe('2024-01-01');
});
