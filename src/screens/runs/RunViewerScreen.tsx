import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isRunActive, type Run } from '../../core/runs/Run';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING, useTheme } from '../../ui/theme';
import { useIsCompact } from '../../ui/useIsCompact';
import type { ScreenProps } from '../navigation/routes';
import { useObservable } from '../services/useObservable';
import { usePlatformViews } from '../services/usePlatformViews';
import { useServices } from '../services/useServices';
import { describeManualControl, describeRunStatus, getRunHost } from './describeRun';
import { RunControls } from './RunControls';
import { RunPromptCard } from './RunPromptCard';
import { StepTimeline } from './StepTimeline';

/** The host must stay legible between the header's buttons. */
const MAX_TITLE_FONT_SCALE = 1.3;

/** The live page: watched while the agent works, and operated by the user in manual control. */
export function RunViewerScreen({ route, navigation }: ScreenProps<'RunViewer'>): ReactElement {
  const { runs } = useServices();
  const isCompact = useIsCompact();
  const insets = useSafeAreaInsets();
  const { runId } = route.params;
  const run = useObservable(() => runs.observeRun(runId), [runs, runId]);
  const isEnded = run !== undefined && (run === null || !isRunActive(run));

  useEffect(() => {
    void runs.setForeground(runId, true);
  }, [runs, runId]);

  // The result is in the chat. A sheet above this screen closes first and returns the focus.
  useEffect(() => {
    if (!isEnded) return;
    if (navigation.isFocused()) return navigation.goBack();
    return navigation.addListener('focus', () => navigation.goBack());
  }, [isEnded, navigation]);

  const manualControl = run?.prompt?.kind === 'manual_control' ? run.prompt.manualControl : null;
  // On a compact screen a prompt needs the controls' space, and it has its own buttons.
  const areControlsHidden = isCompact && Boolean(run?.prompt) && !manualControl;
  const header = (
    <Header
      leading={<IconButton icon={ChevronDown} label="Close" onPress={navigation.goBack} />}
      center={run ? <PageTitle run={run} /> : null}
    />
  );
  return (
    <Screen
      layout="fixed"
      header={header}
      footer={run && !areControlsHidden ? <RunControls run={run} /> : null}
      contentStyle={[
        styles.content,
        areControlsHidden && { marginBottom: insets.bottom + SPACING.xs },
      ]}
    >
      {manualControl && (
        <ScrollView tabIndex={0} style={styles.instructions}>
          <Banner tone="warning" icon={ShieldCheck} {...describeManualControl(manualControl)} />
        </ScrollView>
      )}
      {run && <LivePage run={run} isInteractive={manualControl !== null} />}
      {run && !manualControl && <StepLog run={run} />}
    </Screen>
  );
}

function PageTitle({ run }: { run: Run }): ReactElement {
  const isSecure = run.page?.url.startsWith('https:');
  const status =
    run.prompt?.kind === 'manual_control'
      ? 'The assistant is paused'
      : `${describeRunStatus(run).label} · step ${run.stepCount}`;
  return (
    <>
      <View style={styles.host}>
        {run.page && <Icon icon={isSecure ? Lock : LockOpen} color="textSecondary" size={14} />}
        {/* The end of a host names its owner, so a long host loses its start. */}
        <Text
          role="heading"
          weight="semibold"
          numberOfLines={1}
          ellipsizeMode="head"
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        >
          {getRunHost(run) ?? 'Browser'}
        </Text>
      </View>
      <Text
        variant="caption"
        color="textSecondary"
        align="center"
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
      >
        {status}
      </Text>
    </>
  );
}

function LivePage({ run, isInteractive }: { run: Run; isInteractive: boolean }): ReactElement {
  const { colors } = useTheme();
  const { BrowserView } = usePlatformViews();
  const sessionId = run.page?.sessionId;
  return (
    <View style={[styles.page, { borderColor: colors.border, backgroundColor: colors.surface }]}>
      {sessionId ? (
        <BrowserView sessionId={sessionId} isInteractive={isInteractive} />
      ) : (
        <EmptyState
          icon={Globe}
          title={run.state === 'queued' ? 'Waiting for another job' : 'No page open'}
          description="The page appears here as soon as it opens."
        />
      )}
    </View>
  );
}

function StepLog({ run }: { run: Run }): ReactElement {
  const { runs } = useServices();
  const steps = useObservable(() => runs.observeSteps(run.id), [runs, run.id]) ?? [];
  const scrollView = useRef<ScrollView>(null);
  if (run.prompt) {
    return (
      <ScrollView key="prompt" style={styles.prompt}>
        <RunPromptCard run={run} />
      </ScrollView>
    );
  }
  return (
    <Card style={styles.log}>
      <ScrollView
        ref={scrollView}
        tabIndex={0}
        onContentSizeChange={() => scrollView.current?.scrollToEnd({ animated: false })}
        contentContainerStyle={styles.logContent}
      >
        <StepTimeline steps={steps} isWaitingForUser={false} />
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  host: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  page: { flex: 2, borderRadius: RADIUS.card, borderWidth: 1, overflow: 'hidden' },
  prompt: { flexGrow: 0, maxHeight: '85%', borderRadius: RADIUS.card },
  instructions: { flexGrow: 0, maxHeight: '30%', borderRadius: RADIUS.card },
  log: { flex: 1, padding: 0, overflow: 'hidden' },
  logContent: { padding: SPACING.lg },
});
