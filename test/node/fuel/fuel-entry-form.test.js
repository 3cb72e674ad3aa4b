import rateTable from '../../../src/data/rate-table.json';
import { previewFuelEntry } from '../../../src/lib/fuel/fuel-preview';
import {
  createFuelEntryFormSchema,
  toFuelEntryFormValues,
} from '../../../src/lib/schemas/fuel-entry-form';
import { sumLitres } from '../../../src/lib/tax/fuel';
import { buildFuelEntry, buildPeriod } from '../../builders';

const context = { period: buildPeriod(), rateTable };
const UNCOVERED_DATE = '2027-02-01';

function buildFormValues(overrides) {
  return { ...toFuelEntryFormValues(buildFuelEntry()), ...overrides };
}

function parseForm(overrides) {
  const { data, error } = createFuelEntryFormSchema(context).safeParse(buildFormValues(overrides));
  return { values: data, message: error?.issues[0].message };
}

describe('createFuelEntryFormSchema', () => {
  test.each([
    ['62.455', 62.455],
    ['62,45', 62.45],
    ['0,125', 0.125],
    ['1234,567', 1234.567],
    ['12,345.6', 12_345.6],
    ['1,000,000', 1_000_000],
  ])('reads "%s" litres', (litres, expectedLitres) => {
    expect(parseForm({ litres }).values.litres).toBe(expectedLitres);
  });

  test.each([
    ['', 'Enter the litres'],
    ['-5', 'Enter the litres without a minus sign'],
    ['12,345', 'Thousands or a decimal? Choose one.'],
    ['1.2345', 'Use at most 3 decimal places'],
    ['1000000.001', 'The most you can enter is 1,000,000 litres'],
  ])('refuses "%s" litres', (litres, expectedMessage) => {
    expect(parseForm({ litres }).message).toBe(expectedMessage);
  });

  test.each([
    ['', null],
    ['0', 0],
    ['54.8', 54.8],
  ])('accepts the rate "%s" for a date outside the table', (rateOverride, expectedRate) => {
    const { values } = parseForm({ date: UNCOVERED_DATE, rateOverride });

    expect(values.rateOverride).toBe(expectedRate);
  });

  test.each([
    ['0.548', /looks like dollars/],
    ['1.95', /looks like dollars/],
    ['195.9', /too high/],
  ])('refuses the rate "%s"', (rateOverride, expectedMessage) => {
    expect(parseForm({ date: UNCOVERED_DATE, rateOverride }).message).toMatch(expectedMessage);
  });

  test.each(['54.8', 'abc'])('drops the hidden rate "%s" when the table has one', rateOverride => {
    expect(parseForm({ rateOverride }).values.rateOverride).toBeNull();
  });
});

describe('previewFuelEntry', () => {
  test('calculates without a date when one rate covers the period', () => {
    expect(previewFuelEntry(buildFormValues({ date: '' }), context).creditCents).toBe(53_70);
  });

  test.each([
    ['changes', { startDate: '2026-07-01', endDate: '2026-09-30' }],
    ['ends', { startDate: '2027-01-01', endDate: '2027-03-31' }],
  ])('needs a date when the rate %s during the period', (_description, period) => {
    const preview = previewFuelEntry(buildFormValues({ date: '' }), { period, rateTable });

    expect(preview).toMatchObject({ isDateRequired: true, creditCents: null });
  });

  test('uses the typed rate outside the table', () => {
    const formValues = buildFormValues({ date: UNCOVERED_DATE, rateOverride: '54.8' });

    expect(previewFuelEntry(formValues, context).creditCents).toBe(54_80);
  });
});

test('sumLitres has no floating-point error', () => {
  expect(sumLitres([{ litres: 0.1 }, { litres: 0.2 }])).toBe(0.3);
});
