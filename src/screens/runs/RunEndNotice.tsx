import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import type { ReactElement } from 'react';
import { map } from 'rxjs';
import type { Run } from '../../core/runs/Run';
import { Banner } from '../../ui/Banner';
import { useFailureToast } from '../services/useFailureToast';
import { useObservable } from '../services/useObservable';
import { useServices } from '../services/useServices';
import { canContinueRun, describeRunEnd, describeRunStatus } from './describeRun';

/** Says why a run failed or was cancelled, and offers Continue on the chat's latest run. */
export function RunEndNotice({ run }: { run: Run }): ReactElement | null {
  const { runs } = useServices();
  const reportFailure = useFailureToast();
  const isLatestRun = useObservable(
    () => runs.observeChatRuns(run.chatId).pipe(map((all) => all.at(-1)?.id === run.id)),
    [runs, run.chatId, run.id],
  );
  const explanation = run.endReason && describeRunEnd(run, run.endReason);
  if (!explanation) return null;

  // A later run supersedes a failure, but an unknown outcome still needs the user's attention.
  const { tone } = describeRunStatus(run);
  const isSuperseded = isLatestRun === false && tone === 'danger';
  const continueAction = {
    label: 'Continue',
    onPress: () => reportFailure(runs.continueChat(run.chatId), 'Couldn’t continue. Try again.'),
  };
  return (
    <Banner
      {...explanation}
      tone={isSuperseded ? 'neutral' : tone}
      icon={run.state === 'cancelled' ? CircleSlash : CircleAlert}
      action={run.chatId && isLatestRun && canContinueRun(run) ? continueAction : undefined}
    />
  );
}
