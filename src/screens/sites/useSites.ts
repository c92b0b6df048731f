import type { SiteSession } from '../../core/sites/SiteSession';
import { useObservable } from '../services/useObservable';
import { useServices } from '../services/useServices';

/** Returns undefined while loading. */
export function useSites(): SiteSession[] | undefined {
  const { sites } = useServices();
  return useObservable(() => sites.observeSites(), [sites]);
}
