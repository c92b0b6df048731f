import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect, useRef } from 'react';
import type { Run } from '../../core/runs/Run';
import { useServices } from '../services/useServices';

/** Opens the approval sheet, once for each approval, over its run's chat or viewer. */
export function RunPromptPresenter(): null {
  const { runs } = useServices();
  const navigation = useContext(NavigationContainerRefContext);
  const handledApprovalIds = useRef(new Set<string>());

  useEffect(() => {
    const subscription = runs.observeActiveRuns().subscribe((activeRuns) => {
      for (const run of activeRuns) {
        if (run.prompt?.kind !== 'approval' || !navigation?.isReady()) continue;
        if (handledApprovalIds.current.has(run.prompt.approvalId)) continue;
        handledApprovalIds.current.add(run.prompt.approvalId);
        if (isRouteOfRun(navigation.getCurrentRoute(), run)) {
          navigation.navigate('Approval', { runId: run.id });
        }
      }
    });
    return () => subscription.unsubscribe();
  }, [runs, navigation]);

  return null;
}

function isRouteOfRun(route: { name: string; params?: object } | undefined, run: Run): boolean {
  const { chatId, runId } = (route?.params ?? {}) as { chatId?: string; runId?: string };
  return (route?.name === 'Chat' && chatId === run.chatId) || runId === run.id;
}
