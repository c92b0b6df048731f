import { Linking } from 'react-native';
import { defer, filter, merge, of, Subject, type Observable } from 'rxjs';

/** Must be called while the bundle loads, because a link can arrive before the interface mounts. */
export function observeIncomingUrls(): Observable<string> {
  const url$ = new Subject<string>();
  let undeliveredUrl: string | null = null;
  Linking.addEventListener('url', ({ url }) => {
    if (url$.observed) url$.next(url);
    else undeliveredUrl = url;
  });

  // Android can create a new activity, with a new initial URL, in a process that is running.
  return defer(() => {
    const firstUrl$ = undeliveredUrl
      ? of(undeliveredUrl)
      : Linking.getInitialURL().catch(() => null);
    undeliveredUrl = null;
    return merge(firstUrl$, url$).pipe(filter(Boolean));
  });
}
