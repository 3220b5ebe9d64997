const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** A seeded Lehmer generator, so that simulated data is repeatable. `seed` is a positive integer. */
export function createRandom(seed: number) {
  // Small seeds would otherwise all start near zero.
  let state = (seed * 1_234_567) % MODULUS;

  function getUniform(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  return {
    /** From 0 to 1, exclusive. */
    getUniform,
    /** Mean 0, standard deviation 1. */
    getGaussian: () => Math.sqrt(-2 * Math.log(getUniform())) * Math.cos(2 * Math.PI * getUniform()),
    pickItem: <Item>(items: readonly Item[]) => items[Math.floor(getUniform() * items.length)] as Item,
  };
}

export type Random = ReturnType<typeof createRandom>;
