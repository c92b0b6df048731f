import type { EndReason } from './Run';

/** Unwinds the agent loop, and any tool call inside it, when a run cannot continue. */
export class RunEndedError extends Error {
  constructor(readonly endReason: EndReason) {
    super(`Run ended with reason ${endReason.kind}`);
    this.name = 'RunEndedError';
  }
}
