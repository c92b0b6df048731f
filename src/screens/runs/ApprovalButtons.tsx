import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import KeyRound from 'lucide-react-native/icons/key-round';
import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { defer } from 'rxjs';
import type { BiometricMethod } from '../../core/device/DevicePlatform';
import type { ApproveResult } from '../../core/runs/RunService';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import type { IconComponent } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useBiometricName } from '../services/useBiometricName';
import { useFailureToast } from '../services/useFailureToast';
import { useObservable } from '../services/useObservable';
import { useServices } from '../services/useServices';

const METHOD_ICONS: Record<BiometricMethod, IconComponent> = {
  face_id: ScanFace,
  face: ScanFace,
  touch_id: FingerprintPattern,
  fingerprint: FingerprintPattern,
  passcode: KeyRound,
  none: KeyRound,
};

/** The latest attempt to approve. Null before the first. */
export type AttemptResult = ApproveResult | 'authenticating' | null;

interface ApprovalButtonsProps {
  runId: string;
  approvalId: string;
  result: AttemptResult;
  onResultChange: (result: AttemptResult) => void;
  onChange: () => void;
}

export function ApprovalButtons(props: ApprovalButtonsProps): ReactElement {
  const { runId, approvalId, result, onResultChange, onChange } = props;
  const { runs, device } = useServices();
  const reportFailure = useFailureToast();
  const biometricName = useBiometricName();
  const method = useObservable(() => defer(() => device.biometrics.getMethod()), [device]);

  async function approveAction(): Promise<void> {
    onResultChange('authenticating');
    const pendingResult = runs.approveAction(runId, approvalId);
    const approveResult = await pendingResult.finally(() => onResultChange(null));
    onResultChange(approveResult);
    device.systemUi.playHaptic(approveResult === 'approved' ? 'success' : 'warning');
  }

  return (
    <>
      {(result === 'no_passcode' || (method === 'none' && result === null)) && (
        <Banner
          tone="warning"
          icon={KeyRound}
          title="Set a passcode to approve"
          description="Approvals need your phone’s screen lock."
          action={{ label: 'Settings', onPress: () => device.systemUi.openSystemSettings() }}
        />
      )}
      {result === 'biometrics_failed' && (
        <Text role="alert" variant="small" color="danger" align="center">
          That didn’t work, so nothing was sent. Try again.
        </Text>
      )}
      {result === 'no_connection' && (
        <Text role="alert" variant="small" color="danger" align="center">
          You’re offline, so nothing was sent. Reconnect, then approve.
        </Text>
      )}
      <Button
        label={`Approve with ${biometricName}`}
        icon={METHOD_ICONS[method ?? 'passcode']}
        isLoading={result === 'authenticating'}
        onPress={() => reportFailure(approveAction(), 'Couldn’t check that it’s you. Try again.')}
      />
      <View style={styles.row}>
        <Button
          label="Change something"
          variant="secondary"
          style={styles.button}
          onPress={onChange}
        />
        <Button
          label="Decline"
          variant="destructive"
          style={styles.button}
          onPress={() => runs.declineAction(runId, approvalId)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
