import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

/** Returns random value functions whose results depend only on `seed`. Bounds are inclusive. */
export function createRandom(seed) {
  const generator = xoroshiro128plus(seed);
  const getInteger = (minimum, maximum) => uniformInt(generator, minimum, maximum);
  const getHex = digitCount =>
    getInteger(0, 16 ** digitCount - 1)
      .toString(16)
      .padStart(digitCount, '0');

  return {
    getInteger,
    pickItem: items => items[getInteger(0, items.length - 1)],
    generateId: () => [8, 4, 4, 4, 12].map(getHex).join('-'),
  };
}
