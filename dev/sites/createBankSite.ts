import { createSignInSessions } from './createSignInSessions';
import type { DemoSite } from './DemoSite';

export const BANK_URL = 'https://firstharbor.example/';

const STYLES = `
  * { box-sizing: border-box; }
  body { margin: 0; color: #1b1a17; background: #fff; font: 14px/1.4 Inter, system-ui, sans-serif; }
  header { padding: 14px 16px; background: #12305e; color: #fff; font-size: 19px; font-weight: 600; }
  main { max-width: 520px; margin: auto; padding: 8px 16px; }
  h1 { font-size: 19px; }
  label { display: block; margin: 12px 0 3px; font-size: 13px; }
  input { width: 100%; height: 40px; padding: 0 10px; border: 1px solid #d5cbb8; border-radius: 7px; font: inherit; }
  button { width: 100%; margin: 14px 0; padding: 12px; border: 0; border-radius: 7px; background: #12305e; color: #fff; font: inherit; font-weight: 600; }
  .row { display: flex; justify-content: space-between; padding: 12px 0; border-bottom: 1px solid #e6e3dc; }
  small { color: #5f5d57; }`;

const SIGN_IN_FORM = `<h1>Online banking</h1><form method="post" action="/session">
  <label for="username">Username</label><input id="username" name="username" autocomplete="username" required>
  <label for="password">Password</label><input id="password" name="password" type="password" required>
  <button>Sign in</button></form><small>Demo site: any username and password work.</small>`;

const ACCOUNTS = `<h1>Your accounts</h1>
  <p class="row"><span>Everyday checking</span> <b>$2,418.52</b></p>
  <p class="row"><span>Savings</span> <b>$9,150.00</b></p>`;

function renderLayout(title: string, content: string): string {
  return `<!doctype html><html lang="en"><meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${title} · First Harbor Bank</title><link rel="icon" href="data:,"><style>${STYLES}</style>
    <header>First Harbor Bank</header><main>${content}</main></html>`;
}

/** No built-in list has this bank, so the app must recognise it from its pages. */
export function createBankSite(): DemoSite {
  const sessions = createSignInSessions();
  return {
    host: new URL(BANK_URL).host,
    searchListings: [
      {
        title: 'First Harbor Bank',
        url: BANK_URL,
        snippet: 'Checking, savings and online banking.',
        keywords: ['balance'],
      },
    ],
    handleRequest(request) {
      if (request.method === 'POST') return sessions.startSession('/');
      return sessions.isSignedIn(request)
        ? { body: renderLayout('Your accounts', ACCOUNTS) }
        : { body: renderLayout('Sign in', SIGN_IN_FORM) };
    },
  };
}
