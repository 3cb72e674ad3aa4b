import {
  instalmentFormSchema,
  toInstalmentFormValues,
} from '../../../src/lib/schemas/instalment-form';
import { buildPeriod } from '../../builders';

const FILLED_VALUES = {
  instalmentMethod: 'amount',
  isVaried: true,
  notionalAmount: '5,000',
  estimatedAnnualTax: '14000',
  instalmentsSoFar: '10000',
  variedAmount: '500',
  instalmentIncome: '40000',
  instalmentRate: '5',
  variedRate: '2.5',
  variationReason: '23',
};

function parseValues(changes) {
  return instalmentFormSchema.safeParse({ ...FILLED_VALUES, ...changes });
}

test('saves the amount fields as null under the rate method', () => {
  expect(parseValues({ instalmentMethod: 'rate', notionalAmount: 'x' }).data).toEqual({
    instalmentMethod: 'rate',
    notionalAmount: null,
    estimatedAnnualTax: null,
    instalmentsSoFar: null,
    variedAmount: null,
    instalmentIncome: 40_000_00,
    instalmentRate: 5,
    variedRate: 2.5,
    variationReason: '23',
    isInstalmentCarriedForward: false,
  });
});

test('saves the variation as null when it is switched off', () => {
  expect(parseValues({ isVaried: false }).data).toMatchObject({
    notionalAmount: 5_000_00,
    estimatedAnnualTax: null,
    variedAmount: null,
    variationReason: null,
  });
});

test.each([
  ['amount', 'variedAmount'],
  ['rate', 'variedRate'],
])('accepts a varied %s of zero', (instalmentMethod, fieldName) => {
  expect(parseValues({ instalmentMethod, [fieldName]: '0' }).data[fieldName]).toBe(0);
});

test('opens a stored variation to zero as varied', () => {
  const period = buildPeriod({ instalmentMethod: 'rate', variedRate: 0 });

  expect(toInstalmentFormValues(period)).toMatchObject({ isVaried: true, variedRate: '0' });
});

test('accepts a rate typed with a percent sign', () => {
  expect(
    parseValues({ instalmentMethod: 'rate', instalmentRate: '4.25%' }).data.instalmentRate,
  ).toBe(4.25);
});

test.each([
  ['amount', 'notionalAmount', '', 'Enter the amount printed on your BAS'],
  ['amount', 'variationReason', '', 'Choose the reason for varying'],
  ['rate', 'instalmentRate', '100.01', 'The rate can’t be more than 100%'],
  ['rate', 'variedRate', '1.234', 'Use at most 2 decimal places'],
])('the %s method refuses %s "%s"', (instalmentMethod, fieldName, text, message) => {
  const { error } = parseValues({ instalmentMethod, [fieldName]: text });

  expect(error.issues).toMatchObject([{ path: [fieldName], message }]);
});
