/** Runs `action` at once and reports its result or error as a promise, as a native call does. */
export function runAsync<Result>(action: () => Result): Promise<Result> {
  return new Promise((resolve) => resolve(action()));
}
