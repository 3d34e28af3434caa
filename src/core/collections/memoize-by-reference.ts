/** Caches `compute` per argument. The argument must be immutable. */
export function memoizeByReference<Input extends object, Output>(
  compute: (input: Input) => Output
): (input: Input) => Output {
  const cache = new WeakMap<Input, Output>();

  return (input) => {
    let output = cache.get(input);
    if (output === undefined) {
      output = compute(input);
      cache.set(input, output);
    }
    return output;
  };
}
