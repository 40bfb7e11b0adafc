/** A promise that the test resolves, to hold a response in flight. */
export function createDeferred<Value = unknown>() {
  let resolve!: (value: Value) => void;
  const promise = new Promise<Value>(resolvePromise => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}
