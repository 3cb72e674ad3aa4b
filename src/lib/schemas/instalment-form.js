import { z } from 'zod/v3';
import { formatFieldAmount } from '../money';
import { NO_INSTALMENT } from '../tax/instalments';
import {
  createAmountSchema,
  createDecimalSchema,
  optionalAmountSchema,
  parseOrNull,
} from './field-schemas';

function createRateSchema(emptyMessage) {
  const percentSchema = createDecimalSchema({
    decimalPlaces: 2,
    maxValue: 100,
    messages: {
      empty: emptyMessage,
      invalid: 'Enter a percentage from 0 to 100, like 4.25',
      tooLarge: 'The rate can’t be more than 100%',
    },
  });
  return z.preprocess(text => text.replace(/%\s*$/, ''), percentSchema);
}

/** The fields of each method, and those that varying adds. */
const FIELDS_BY_METHOD = {
  amount: {
    standard: { notionalAmount: createAmountSchema('Enter the amount printed on your BAS') },
    varied: {
      estimatedAnnualTax: optionalAmountSchema,
      instalmentsSoFar: optionalAmountSchema,
      variedAmount: createAmountSchema('Enter the varied amount. It can be 0.'),
    },
  },
  rate: {
    standard: {
      instalmentIncome: createAmountSchema('Enter your income for the quarter. It can be 0.'),
      instalmentRate: createRateSchema('Enter the rate printed on your BAS'),
    },
    varied: { variedRate: createRateSchema('Enter the varied rate. It can be 0.') },
  },
};
const REASON_FIELD = { variationReason: z.string().min(1, 'Choose the reason for varying') };

/** Returns the schema of the figures in use. It drops the values of every other field. */
function createFiguresSchema({ instalmentMethod, isVaried }) {
  const { standard, varied } = FIELDS_BY_METHOD[instalmentMethod];
  return z.object({ instalmentMethod: z.string(), ...standard, ...(isVaried && varied) });
}

/** Returns the instalment fields that decide 5A, or null while one is invalid. */
export function parseInstalmentFigures(values) {
  return parseOrNull(createFiguresSchema(values), values);
}

/** Gives every instalment field of a period. Those that the form does not show are null. */
export const instalmentFormSchema = z.any().transform((values, context) => {
  const schema = createFiguresSchema(values).extend(values.isVaried ? REASON_FIELD : {});
  const { data, error } = schema.safeParse(values);
  error?.issues.forEach(issue => context.addIssue(issue));
  return { ...NO_INSTALMENT, ...data };
});

/** An empty `instalmentsSoFar` stands for the sum of the year's earlier periods. */
export function toInstalmentFormValues(period) {
  return {
    instalmentMethod: period.instalmentMethod === 'none' ? 'amount' : period.instalmentMethod,
    isVaried: period.variedAmount !== null || period.variedRate !== null,
    notionalAmount: formatFieldAmount(period.notionalAmount),
    estimatedAnnualTax: formatFieldAmount(period.estimatedAnnualTax),
    instalmentsSoFar: formatFieldAmount(period.instalmentsSoFar),
    variedAmount: formatFieldAmount(period.variedAmount),
    instalmentIncome: formatFieldAmount(period.instalmentIncome),
    instalmentRate: String(period.instalmentRate ?? ''),
    variedRate: String(period.variedRate ?? ''),
    variationReason: period.variationReason ?? '',
  };
}
