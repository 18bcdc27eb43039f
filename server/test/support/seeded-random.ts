/** Returns a generator of numbers in (0, 1) that repeats for a seed (Park–Miller). */
export function createSeededRandom(seed: number) {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}
