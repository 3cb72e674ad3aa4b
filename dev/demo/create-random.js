const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;
// Small consecutive seeds would otherwise start with nearly equal values.
const SEED_MULTIPLIER = 1_000_003;

/** Returns a Park-Miller generator. The same positive integer `seed` gives the same sequence. */
export function createRandom(seed) {
  let state = (seed * SEED_MULTIPLIER) % MODULUS;

  /** Both bounds are inclusive. */
  function pickInteger(min, max) {
    state = (state * MULTIPLIER) % MODULUS;
    return min + Math.floor((state / MODULUS) * (max - min + 1));
  }

  return { pickInteger, pickItem: items => items[pickInteger(0, items.length - 1)] };
}
