import { yieldToEventLoop } from "./yieldToEventLoop";

const TIME_SLICE_MS = 15;

/** A computation that yields after each small unit of work. */
export type Steps<Result> = Generator<void, Result, void>;

export function runSteps<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** Runs `steps` in tasks of about TIME_SLICE_MS, so that touches are handled in between. */
export async function runStepsInSlices<Result>(steps: Steps<Result>): Promise<Result> {
  let deadline = performance.now() + TIME_SLICE_MS;
  let step = steps.next();
  while (!step.done) {
    if (performance.now() >= deadline) {
      await yieldToEventLoop();
      deadline = performance.now() + TIME_SLICE_MS;
    }
    step = steps.next();
  }
  return step.value;
}

export function* mapInSteps<Value, Result>(
  values: Value[],
  transform: (value: Value, index: number) => Result,
): Steps<Result[]> {
  const results = [];
  for (const value of values) {
    results.push(transform(value, results.length));
    yield;
  }
  return results;
}
