import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Hand from 'lucide-react-native/icons/hand';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getRunTarget } from '../../core/background/getRunTarget';
import { observeChatJobs } from '../../core/background/observeChatJobs';
import { widgetsSetting } from '../../core/home/widgetSettings';
import type { Run } from '../../core/runs/Run';
import { Icon } from '../../ui/Icon';
import { ScalePressable } from '../../ui/ScalePressable';
import { Spinner } from '../../ui/Spinner';
import { Text } from '../../ui/Text';
import { RADIUS, SIZE, SPACING, TONE_COLORS, useTheme } from '../../ui/theme';
import { getTargetAction } from '../navigation/getTargetAction';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { describeRunStatus, getRunHost } from '../runs/describeRun';
import { useObservable } from '../services/useObservable';
import { useServices } from '../services/useServices';
import { useSetting } from '../services/useSetting';

/** The bar takes its height from every tab, so its text grows less than other text. */
const MAX_FONT_SCALE = 1.4;

/**
 * Shows the job that most needs attention, above the tab bar. On Home it omits the jobs that the
 * "Needs you" widget lists.
 */
export function ActiveJobBar({ isOnHome }: { isOnHome: boolean }): ReactElement | null {
  const { runs } = useServices();
  const widgets = useSetting(widgetsSetting) ?? [];
  const arePromptsListed = isOnHome && widgets.some(({ type }) => type === 'needs_you');
  const allJobs = useObservable(() => observeChatJobs(runs), [runs]) ?? [];
  const jobs = arePromptsListed ? allJobs.filter(({ prompt }) => !prompt) : allJobs;
  const run =
    jobs.find(({ prompt }) => prompt) ?? jobs.find(({ state }) => state === 'running') ?? jobs[0];
  return run ? <JobButton run={run} otherJobCount={jobs.length - 1} /> : null;
}

function JobButton({ run, otherJobCount }: { run: Run; otherJobCount: number }): ReactElement {
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const { label, tone } = describeRunStatus(run);
  const { foreground, background } = TONE_COLORS[tone];
  const status = [label, getRunHost(run), otherJobCount > 0 && `${otherJobCount} more`]
    .filter(Boolean)
    .join(' · ');
  return (
    <View style={[styles.container, { backgroundColor: colors.background }]}>
      <ScalePressable
        aria-label={`Current job: ${status}. ${run.goal}`}
        onPress={() => navigation.dispatch(getTargetAction(getRunTarget(run)))}
        style={[styles.button, { backgroundColor: colors[background] }]}
      >
        {run.prompt || run.state === 'paused' ? (
          <Icon icon={run.prompt ? Hand : Pause} color={foreground} />
        ) : (
          <Spinner color={foreground} size={SIZE.icon} />
        )}
        <View style={styles.text}>
          <Text
            variant="small"
            weight="semibold"
            color={foreground}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {status}
          </Text>
          {run.goal !== '' && (
            <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {run.goal}
            </Text>
          )}
        </View>
        <Icon icon={ChevronRight} color={foreground} />
      </ScalePressable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZE.row,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1 },
});
