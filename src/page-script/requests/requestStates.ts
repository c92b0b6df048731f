/** `held` waits for the user. `in_flight` was approved and has no response yet. */
type RequestState = 'undecided' | 'held' | 'in_flight';

/** Isolated world. The unfinished requests that the app knows about, by request id. */
export const requestStates = new Map<number, RequestState>();

export function hasRequestInState(state: RequestState): boolean {
  return [...requestStates.values()].includes(state);
}
