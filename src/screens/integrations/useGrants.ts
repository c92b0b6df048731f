import { combineLatest, map } from 'rxjs';
import {
  integrationNameSchema,
  type IntegrationGrant,
  type IntegrationName,
} from '../../core/integrations/integrationGrants';
import { useObservable } from '../services/useObservable';
import { useServices } from '../services/useServices';

export type NamedGrant = IntegrationGrant & { name: IntegrationName };

/** Returns undefined until the system has reported every permission. */
export function useGrants(): NamedGrant[] | undefined {
  const { integrationGrants } = useServices();
  return useObservable(
    () =>
      combineLatest(
        integrationNameSchema.options.map((name) =>
          integrationGrants.observeGrant(name).pipe(map((grant) => ({ ...grant, name }))),
        ),
      ),
    [integrationGrants],
  );
}
