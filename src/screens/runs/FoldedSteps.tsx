import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Run } from '../../core/runs/Run';
import type { RunStep } from '../../core/runs/RunStep';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ScalePressable } from '../../ui/ScalePressable';
import { Spinner } from '../../ui/Spinner';
import { Text } from '../../ui/Text';
import { SIZE, SPACING } from '../../ui/theme';
import { StepTimeline } from './StepTimeline';

/** The tool calls of a run without a browser, folded to one line. */
export function FoldedSteps({ run, steps }: { run: Run; steps: RunStep[] }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const lastStep = steps.at(-1);
  const isSucceeded = lastStep?.status === 'succeeded';
  const title = isSucceeded ? lastStep.title : lastStep?.activeTitle;
  const isWorking = lastStep?.status === 'running' && run.state === 'running';

  return (
    <View>
      <ScalePressable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.summary}
      >
        {isWorking ? (
          <Spinner size={16} />
        ) : (
          <Icon icon={isSucceeded ? CircleCheck : CircleDashed} color="textSecondary" size={16} />
        )}
        <Text variant="small" color="textSecondary" style={styles.title}>
          {steps.length > 1 ? `${title} · ${steps.length} steps` : title}
        </Text>
        <Icon icon={isExpanded ? ChevronDown : ChevronRight} color="textSecondary" size={16} />
      </ScalePressable>
      {isExpanded && (
        <Card>
          <StepTimeline steps={steps} isWaitingForUser={run.prompt !== null} />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: SIZE.target },
  title: { flexShrink: 1 },
});
