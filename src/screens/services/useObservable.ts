import { useEffect, useMemo, useState, type DependencyList } from 'react';
import type { Observable } from 'rxjs';

type Emission<Value> = { source: Observable<Value> } & ({ value: Value } | { error: unknown });

/**
 * Returns the latest value of the observable, which is recreated when `dependencies` change.
 * Returns undefined until its first value, and rethrows its error to the error boundary.
 */
export function useObservable<Value>(
  createObservable: () => Observable<Value>,
  dependencies: DependencyList,
): Value | undefined {
  // eslint-disable-next-line react-hooks/exhaustive-deps, react-hooks/use-memo -- The caller lists the dependencies.
  const source = useMemo(createObservable, dependencies);
  const [emission, setEmission] = useState<Emission<Value>>();

  useEffect(() => {
    const subscription = source.subscribe({
      next: (value) => setEmission({ source, value }),
      error: (error: unknown) => setEmission({ source, error }),
    });
    return () => subscription.unsubscribe();
  }, [source]);

  if (emission?.source !== source) return undefined;
  if ('error' in emission) throw emission.error;
  return emission.value;
}
