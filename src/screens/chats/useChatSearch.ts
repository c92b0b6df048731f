import { useState } from 'react';
import { BehaviorSubject, of, switchMap } from 'rxjs';
import type { ChatMatch } from '../../core/chats/ChatService';
import { useObservable } from '../services/useObservable';
import { useServices } from '../services/useServices';

interface ChatSearch {
  query: string;
  setQuery: (query: string) => void;
  /** Undefined without a query. The previous matches stay while the next ones load. */
  matches: ChatMatch[] | undefined;
}

export function useChatSearch(): ChatSearch {
  const { chats } = useServices();
  const [query$] = useState(() => new BehaviorSubject(''));
  const query = useObservable(() => query$, [query$]) ?? '';
  const matches = useObservable(
    () =>
      query$.pipe(
        switchMap((text) => (text.trim() === '' ? of(undefined) : chats.observeMatches(text))),
      ),
    [chats, query$],
  );
  return { query, setQuery: (text) => query$.next(text), matches };
}
