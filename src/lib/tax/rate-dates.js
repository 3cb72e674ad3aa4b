/** `rate` is any row of the rate table. Its `from` and `to` dates are inclusive. */
export function isRateEffective(rate, date) {
  return date >= rate.from && date <= rate.to;
}
