// Schemas of form fields. Each takes the typed text and gives the stored value. An invalid field
// gives null, so that a form's cross-field refinements still run.
import { z } from 'zod/v3';
import { isIsoDate } from '../dates';
import { parseDecimal } from '../decimal';
import { formatCents, MAX_AMOUNT_CENTS, parseAmount } from '../money';
import { isBusinessUsePercent, MAX_DESCRIPTION_LENGTH } from './line-fields';

const NEGATIVE_PATTERN = /^[\s$]*[-−–(]/;

function findNumberProblem(text, value, { maxValue, decimalPlaces, messages }) {
  if (value !== null) {
    return value > maxValue ? messages.tooLarge : null;
  }
  if (NEGATIVE_PATTERN.test(text)) {
    return messages.negative;
  }
  const fractionDigits = /\.(\d+)$/.exec(text)?.[1] ?? '';
  return fractionDigits.length > decimalPlaces
    ? `Use at most ${decimalPlaces} decimal places`
    : messages.invalid;
}

function createNumberSchema(parseValue, rules) {
  return z
    .string()
    .trim()
    .transform((text, context) => {
      const value = parseValue(text);
      const message = text === '' ? rules.messages.empty : findNumberProblem(text, value, rules);
      if (message) {
        context.addIssue({ code: 'custom', message });
        return null;
      }
      return value;
    });
}

/**
 * Gives a number from 0 to `maxValue`. `messages` has `invalid`, `tooLarge` and, for a required
 * field, `empty`. An empty optional field gives null.
 */
export function createDecimalSchema({ decimalPlaces, maxValue, messages }) {
  return createNumberSchema(text => parseDecimal(text, decimalPlaces), {
    decimalPlaces,
    maxValue,
    messages: { negative: messages.invalid, ...messages },
  });
}

/** Gives cents. Without `emptyMessage` the field is optional, and gives null when empty. */
export function createAmountSchema(emptyMessage) {
  return createNumberSchema(parseAmount, {
    decimalPlaces: 2,
    maxValue: MAX_AMOUNT_CENTS,
    messages: {
      empty: emptyMessage,
      invalid: 'Enter an amount in dollars and cents, like 110.50',
      negative: 'Enter the amount without a minus sign',
      tooLarge: `The most you can enter is ${formatCents(MAX_AMOUNT_CENTS)}`,
    },
  });
}

export const amountSchema = createAmountSchema('Enter an amount');

export const optionalAmountSchema = createAmountSchema();

export const businessUseSchema = z
  .string()
  .transform(text => parseDecimal(text.replace('%', ''), 2))
  .refine(isBusinessUsePercent, 'Enter a whole number from 1 to 100');

/** The field holds an ISO date, or `''` until the user picks one. */
export const dateSchema = z.string().refine(isIsoDate, 'Choose a date');

export const descriptionSchema = z
  .string()
  .trim()
  .max(MAX_DESCRIPTION_LENGTH, `Use ${MAX_DESCRIPTION_LENGTH} characters or fewer`);

/** Returns the output of `schema`, or null while `input` is invalid. For results shown while typing. */
export function parseOrNull(schema, input) {
  return schema.safeParse(input).data ?? null;
}
