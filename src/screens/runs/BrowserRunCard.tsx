import Eye from 'lucide-react-native/icons/eye';
import Globe from 'lucide-react-native/icons/globe';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isRunActive, type Run } from '../../core/runs/Run';
import type { RunStep } from '../../core/runs/RunStep';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { StatusPill } from '../../ui/StatusPill';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useIsCompact } from '../../ui/useIsCompact';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useServices } from '../services/useServices';
import { describeJob, describeRunStatus, getRunHost } from './describeRun';
import { formatRunTotals } from './formatRunTotals';
import { StepTimeline } from './StepTimeline';

const FOLDED_STEP_COUNT = 3;

export function BrowserRunCard({ run, steps }: { run: Run; steps: RunStep[] }): ReactElement {
  const { runs, device } = useServices();
  const navigation = useAppNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCompact = useIsCompact();
  const isActive = isRunActive(run);
  const host = getRunHost(run);

  return (
    <Card>
      <View style={styles.row}>
        <View style={[styles.heading, isCompact && styles.compactHeading]}>
          {!isCompact && <IconTile icon={Globe} />}
          <View style={styles.fill}>
            <Text weight="semibold">{describeJob(run)}</Text>
            <Text variant="caption" color="textSecondary">
              {run.state === 'queued' ? 'Waiting for another job' : host}
            </Text>
          </View>
        </View>
        <StatusPill {...describeRunStatus(run)} isLoading={run.state === 'running'} />
      </View>
      {steps.length > 0 && (
        <StepTimeline
          steps={isExpanded ? steps : steps.slice(-FOLDED_STEP_COUNT)}
          isWaitingForUser={run.prompt !== null}
        />
      )}
      <View style={styles.row}>
        <Text variant="caption" color="textSecondary" style={styles.totals}>
          {formatRunTotals(run, device.locale.languageTag)}
        </Text>
        <View style={styles.row}>
          {run.state === 'paused' && (
            <Button
              label="Resume"
              icon={Play}
              size="small"
              onPress={() => runs.resumeRun(run.id)}
            />
          )}
          {isActive && (
            <Button
              label="Watch"
              icon={Eye}
              variant="secondary"
              size="small"
              onPress={() => navigation.navigate('RunViewer', { runId: run.id })}
            />
          )}
          {!isActive && steps.length > FOLDED_STEP_COUNT && (
            <Button
              label={isExpanded ? 'Fewer steps' : 'All steps'}
              variant="secondary"
              size="small"
              onPress={() => setIsExpanded(!isExpanded)}
            />
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  heading: {
    flexGrow: 1,
    flexBasis: 190,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  compactHeading: { flexBasis: 'auto', flexShrink: 1 },
  fill: { flexShrink: 1 },
  totals: { flexGrow: 1, flexShrink: 1 },
});
