/** The parameters of the Park-Miller generator. */
const MULTIPLIER = 48_271;
const MODULUS = 2_147_483_647;

export type RandomPicker = <Item>(items: readonly Item[]) => Item;

/** Returns a function that picks pseudo-random items. The same positive `seed` gives the same sequence. */
export function createRandomPicker(seed: number): RandomPicker {
  let state = seed;
  return (items) => {
    state = (state * MULTIPLIER) % MODULUS;
    const item = items[state % items.length];
    if (item === undefined) throw new Error('items must not be empty');
    return item;
  };
}
