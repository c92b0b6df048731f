import { useEffect, type ReactElement } from 'react';
import type { ScreenProps } from '../navigation/routes';
import { useObservable } from '../services/useObservable';
import { useServices } from '../services/useServices';
import { ApprovalSheet } from './ApprovalSheet';

/** Shows the run's pending approval, and closes when there is none. */
export function ApprovalScreen({
  route,
  navigation,
}: ScreenProps<'Approval'>): ReactElement | null {
  const { runs } = useServices();
  const { runId } = route.params;
  const run = useObservable(() => runs.observeRun(runId), [runs, runId]);
  const approval = run?.approvals.find(({ state }) => state === 'pending');
  const isDecided = run !== undefined && !approval;

  useEffect(() => {
    if (isDecided) navigation.goBack();
  }, [isDecided, navigation]);

  if (!approval) return null;
  return (
    <ApprovalSheet
      key={approval.id}
      runId={runId}
      approval={approval}
      pageUrl={run?.page?.url}
      onClose={navigation.goBack}
    />
  );
}
