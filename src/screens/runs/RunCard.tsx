import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isRunActive, type Run } from '../../core/runs/Run';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useObservable } from '../services/useObservable';
import { useServices } from '../services/useServices';
import { BrowserRunCard } from './BrowserRunCard';
import { ConfirmationCard } from './ConfirmationCard';
import { FoldedSteps } from './FoldedSteps';
import { RunEndNotice } from './RunEndNotice';
import { RunPromptCard } from './RunPromptCard';

/** Everything that the chat shows about one run, apart from its messages. */
export const RunCard = memo(function RunCard({ run }: { run: Run }): ReactElement | null {
  const { runs } = useServices();
  const steps = useObservable(() => runs.observeSteps(run.id), [runs, run.id]) ?? [];
  const isBrowserRun = run.page !== null || run.state === 'queued';
  const hasEndNotice = run.endReason !== undefined && run.endReason.kind !== 'model_failure';
  const hasContent = isBrowserRun || steps.length > 0 || run.pendingInstructions.length > 0;
  if (!hasContent && !hasEndNotice && !run.prompt) return null;

  return (
    <View style={styles.container}>
      {isBrowserRun && <BrowserRunCard run={run} steps={steps} />}
      {!isBrowserRun && steps.length > 0 && <FoldedSteps run={run} steps={steps} />}
      {run.approvals.map((approval) => (
        <ConfirmationCard key={approval.id} approval={approval} />
      ))}
      <RunPromptCard run={run} />
      {!isRunActive(run) && <RunEndNotice run={run} />}
      {run.pendingInstructions.map(({ text }, index) => (
        <Text key={index} variant="small" color="textSecondary" align="right">
          Up next: {text || 'your attachment'}
        </Text>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({ container: { gap: SPACING.md } });
