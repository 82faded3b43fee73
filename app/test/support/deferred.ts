interface Deferred<Value> {
  promise: Promise<Value>;
  resolve: (value: Value) => void;
}

/** An answer that arrives when the test says so. */
export function deferred<Value>(): Deferred<Value> {
  let settle: Deferred<Value>['resolve'] | undefined;
  const promise = new Promise<Value>(resolve => (settle = resolve));
  return { promise, resolve: value => settle?.(value) };
}
