import Hand from 'lucide-react-native/icons/hand';
import Pause from 'lucide-react-native/icons/pause';
import PictureInPicture2 from 'lucide-react-native/icons/picture-in-picture-2';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Run } from '../../core/runs/Run';
import { Button } from '../../ui/Button';
import { Icon, type IconComponent } from '../../ui/Icon';
import { ScalePressable } from '../../ui/ScalePressable';
import { Text } from '../../ui/Text';
import { RADIUS, SIZE, SPACING, useTheme, type ColorName } from '../../ui/theme';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useServices } from '../services/useServices';

/** Four labels share one row, which a larger scale would overflow at 320 points. */
const MAX_LABEL_FONT_SCALE = 1.3;

export function RunControls({ run }: { run: Run }): ReactElement {
  const { runs } = useServices();
  const navigation = useAppNavigation();
  const stopRun = (): Promise<void> => runs.stopRun(run.id);

  if (run.prompt?.kind === 'manual_control') {
    return (
      <View style={styles.manualRow}>
        <Button label="Stop" variant="destructive" style={styles.stop} onPress={stopRun} />
        <Button label="Done" style={styles.done} onPress={() => runs.endManualControl(run.id)} />
      </View>
    );
  }

  function sendToBackground(): void {
    void runs.setForeground(run.id, false);
    navigation.popToTop();
  }

  const isPaused = run.state === 'paused' || run.pendingInterruption === 'pause';
  return (
    <View style={styles.row}>
      <Control
        label={isPaused ? 'Resume' : 'Pause'}
        icon={isPaused ? Play : Pause}
        isDisabled={run.prompt !== null}
        onPress={() => (isPaused ? runs.resumeRun(run.id) : runs.pauseRun(run.id))}
      />
      <Control
        label="Take over"
        icon={Hand}
        isDisabled={run.prompt !== null || !run.page?.sessionId}
        onPress={() => runs.startManualControl(run.id)}
      />
      <Control label="Background" icon={PictureInPicture2} onPress={sendToBackground} />
      <Control label="Stop" icon={Square} color="danger" onPress={stopRun} />
    </View>
  );
}

interface ControlProps {
  label: string;
  icon: IconComponent;
  color?: ColorName;
  isDisabled?: boolean;
  onPress: () => void;
}

function Control({ label, icon, color, isDisabled, onPress }: ControlProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ScalePressable disabled={isDisabled} onPress={onPress} style={styles.control}>
      <View style={[styles.circle, { backgroundColor: colors.surface }]}>
        <Icon icon={icon} color={color} />
      </View>
      <Text
        variant="caption"
        weight="medium"
        color={color}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {label}
      </Text>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, paddingTop: SPACING.xs },
  control: { flexGrow: 1, alignItems: 'center', gap: SPACING.xs },
  circle: {
    width: SIZE.button,
    height: SIZE.button,
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  manualRow: { flexDirection: 'row', gap: SPACING.sm },
  stop: { flexGrow: 1 },
  done: { flexGrow: 3 },
});
