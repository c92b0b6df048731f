import { randomUUID } from 'node:crypto';
import type { SiteRequest, SiteResponse } from './DemoSite';

export interface SignInSessions {
  isSignedIn(request: SiteRequest): boolean;
  /** Redirects to `location` with a new session cookie. */
  startSession(location: string): SiteResponse;
}

export function createSignInSessions(): SignInSessions {
  const sessionIds = new Set<string>();
  return {
    isSignedIn: ({ headers }) =>
      sessionIds.has(/session=([\w-]+)/.exec(String(headers.cookie))?.[1] ?? ''),
    startSession(location) {
      const sessionId = randomUUID();
      sessionIds.add(sessionId);
      const cookie = `session=${sessionId}; Path=/; Secure; HttpOnly`;
      return { status: 303, headers: { location, 'set-cookie': cookie } };
    },
  };
}
