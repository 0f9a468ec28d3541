/** For a pure function whose inputs are few, since no result is ever evicted. */
export function memoizeFunction<Result extends object | string>(
  compute: (input: string) => Result,
): (input: string) => Result {
  const results = new Map<string, Result>();
  return input => {
    let result = results.get(input);
    if (result === undefined) {
      result = compute(input);
      results.set(input, result);
    }
    return result;
  };
}
