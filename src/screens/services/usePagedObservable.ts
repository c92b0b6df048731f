import { useState, type DependencyList } from 'react';
import { BehaviorSubject, switchMap, type Observable } from 'rxjs';
import { useObservable } from './useObservable';

const PAGE_SIZE = 100;

/** Observes a list with a growing limit. The loaded items stay while the next page loads. */
export function usePagedObservable<Item>(
  observeItems: (limit: number) => Observable<Item[]>,
  dependencies: DependencyList,
): { items: Item[] | undefined; loadNextPage: () => void } {
  const [limit$] = useState(() => new BehaviorSubject(PAGE_SIZE));
  const items = useObservable(() => limit$.pipe(switchMap(observeItems)), dependencies);

  function loadNextPage(): void {
    if (items && items.length >= limit$.value) limit$.next(limit$.value + PAGE_SIZE);
  }

  return { items, loadNextPage };
}
