/** The latest event whose default action is to load another document. */
let navigationEvent: Event | null = null;

/** The engine reports a navigation some time after the page asked for it, often after idle. */
export function observeNavigationIntent(): void {
  const recordEvent = (event: Event): void => void (navigationEvent = event);
  addEventListener('submit', (event) => isPageSubmission(event) && recordEvent(event), true);
  addEventListener(
    'click',
    (event) => event.composedPath().some(isPageLink) && recordEvent(event),
    true,
  );
  // The Navigation API also reports scripted navigations, but older WebKit lacks it.
  const { navigation } = window as { navigation?: EventTarget };
  navigation?.addEventListener('navigate', recordEvent);
  navigation?.addEventListener('currententrychange', () => (navigationEvent = null));
}

/** For a navigation that the app's own script starts. */
export function markNavigationIntent(): void {
  navigationEvent = new Event('navigate');
}

/** Returns whether the page asked for another document since the last call. */
export function takeNavigationIntent(): boolean {
  const isRequested = navigationEvent !== null && !navigationEvent.defaultPrevented;
  navigationEvent = null;
  return isRequested;
}

function isPageSubmission({ target }: Event): boolean {
  return target instanceof HTMLFormElement && target.getAttribute('method') !== 'dialog';
}

function isPageLink(target: EventTarget): boolean {
  if (!(target instanceof HTMLAnchorElement) || !target.protocol.startsWith('http')) return false;
  return !target.href.startsWith(`${location.href.split('#')[0]}#`);
}
