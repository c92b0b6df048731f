import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Hand from 'lucide-react-native/icons/hand';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { match } from 'ts-pattern';
import type { RunStep } from '../../core/runs/RunStep';
import { Icon } from '../../ui/Icon';
import { Spinner } from '../../ui/Spinner';
import { Text } from '../../ui/Text';
import { SIZE, SPACING, TYPOGRAPHY, useTheme } from '../../ui/theme';

interface StepTimelineProps {
  steps: readonly RunStep[];
  /** Marks the unfinished step as waiting instead of working. */
  isWaitingForUser: boolean;
}

export function StepTimeline({ steps, isWaitingForUser }: StepTimelineProps): ReactElement {
  const { colors } = useTheme();
  const lineHeight = TYPOGRAPHY.small.lineHeight * useWindowDimensions().fontScale;
  const markerOffset = Math.max(0, (lineHeight - SIZE.icon) / 2);
  return (
    <View role="list">
      {steps.map((step, index) => {
        const isLast = index === steps.length - 1;
        const result = step.status === 'declined' ? 'Not done' : step.result;
        return (
          <View key={step.id} role="listitem" style={styles.step}>
            <View style={[styles.marker, { paddingTop: markerOffset }]}>
              <StepIcon status={step.status} isWaitingForUser={isWaitingForUser} />
              {!isLast && <View style={[styles.line, { backgroundColor: colors.border }]} />}
            </View>
            <View style={[styles.text, !isLast && styles.textAboveNextStep]}>
              <Text variant="small" weight="medium">
                {step.status === 'succeeded' ? step.title : step.activeTitle}
              </Text>
              {result ? (
                <Text variant="caption" color="textSecondary">
                  {result}
                </Text>
              ) : null}
            </View>
          </View>
        );
      })}
    </View>
  );
}

function StepIcon(props: { status: RunStep['status']; isWaitingForUser: boolean }): ReactElement {
  return match(props)
    .with({ status: 'succeeded' }, () => <Icon icon={CircleCheck} color="accent" />)
    .with({ status: 'failed' }, () => <Icon icon={CircleAlert} color="danger" />)
    .with({ status: 'declined' }, () => <Icon icon={CircleSlash} color="textSecondary" />)
    .with({ isWaitingForUser: true }, () => <Icon icon={Hand} color="warning" />)
    .otherwise(() => <Spinner />);
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: SPACING.md },
  marker: { alignItems: 'center' },
  line: { flex: 1, width: 2, marginVertical: 2, borderRadius: 1 },
  text: { flex: 1 },
  textAboveNextStep: { paddingBottom: 10 },
});
