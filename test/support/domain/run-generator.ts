/** Runs `generator` to its end without time slicing, and returns its result. */
export function runGenerator<Result>(generator: Generator<void, Result>): Result {
  let step = generator.next();
  while (!step.done) step = generator.next();
  return step.value;
}
