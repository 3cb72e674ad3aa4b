export const AMBIGUOUS_LITRES_MESSAGE = 'Thousands or a decimal? Choose one.';

const AMBIGUOUS_LITRES_PATTERN = /^([1-9]\d{0,2}),(\d{3})$/;

/**
 * Litres have up to three decimals and some keypads have only a comma, so `12,345` is either
 * `12345` or `12.345`. Returns both texts in that order, or none when `text` is not ambiguous.
 */
export function listLitreInterpretations(text) {
  const match = AMBIGUOUS_LITRES_PATTERN.exec(text.trim());
  return match ? [`${match[1]}${match[2]}`, `${match[1]}.${match[2]}`] : [];
}
