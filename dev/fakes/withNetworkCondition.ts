import { filter, firstValueFrom, fromEvent, map, NEVER, race, type Observable } from 'rxjs';

export type NetworkCondition = 'normal' | 'stalled' | 'server_error';

/** Holds each request while the condition is `stalled`, and answers 503 while it is `server_error`. */
export function withNetworkCondition(
  nextFetch: typeof fetch,
  condition$: Observable<NetworkCondition>,
): typeof fetch {
  return async (input, init) => {
    const signal = init?.signal;
    signal?.throwIfAborted();
    const condition = await firstValueFrom(
      race(
        condition$.pipe(filter((value) => value !== 'stalled')),
        signal ? fromEvent(signal, 'abort').pipe(map(() => signal.throwIfAborted())) : NEVER,
      ),
    );
    return condition === 'server_error'
      ? new Response('Service Unavailable', { status: 503 })
      : nextFetch(input, init);
  };
}
