import { useFailureToast } from './useFailureToast';
import { useServices } from './useServices';

/** Returns a function that opens `url` outside the app and reports a failure as a toast. */
export function useOpenUrl(): (url: string) => void {
  const { systemUi } = useServices().device;
  const reportFailure = useFailureToast();
  return (url) => reportFailure(systemUi.openExternalUrl(url), 'Couldn’t open that link.');
}
