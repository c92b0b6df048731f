import { BehaviorSubject } from 'rxjs';

/** A value that survives a page reload, until the device is reset. */
export function createStoredValue<Value>(key: string, defaultValue: Value): BehaviorSubject<Value> {
  const storedText = localStorage.getItem(key);
  const value$ = new BehaviorSubject(
    storedText === null ? defaultValue : (JSON.parse(storedText) as Value),
  );
  value$.subscribe((value) => localStorage.setItem(key, JSON.stringify(value)));
  return value$;
}
