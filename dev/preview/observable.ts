import { useSyncExternalStore } from 'react';
import type { ZodType } from 'zod';
import type { Unsubscribe } from '../../src/types';

/** The state of a stand-in, which the control panel and tests also use. */
export interface Observable<Value> {
  getValue(): Value;
  setValue(value: Value): void;
  subscribe(listener: () => void): Unsubscribe;
}

export function createObservable<Value>(
  initialValue: Value,
): Observable<Value> {
  let currentValue = initialValue;
  const listeners = new Set<() => void>();
  return {
    getValue: () => currentValue,
    setValue(value) {
      currentValue = value;
      listeners.forEach(listener => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Creates an observable whose value survives a reload of the page. */
export function createPersistentObservable<Value>(
  name: string,
  schema: ZodType<Value>,
  defaultValue: Value,
): Observable<Value> {
  const key = `preview:${name}`;
  const storedValue = JSON.parse(localStorage.getItem(key) ?? 'null');
  const observable = createObservable(
    schema.safeParse(storedValue).data ?? defaultValue,
  );
  observable.subscribe(() =>
    localStorage.setItem(key, JSON.stringify(observable.getValue())),
  );
  return observable;
}

export function useObservable<Value>(observable: Observable<Value>): Value {
  return useSyncExternalStore(observable.subscribe, observable.getValue);
}
