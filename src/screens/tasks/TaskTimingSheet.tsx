import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Sheet } from '../../ui/Sheet';
import { StatusPill } from '../../ui/StatusPill';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import type { ScreenProps } from '../navigation/routes';
import { useFailureToast } from '../services/useFailureToast';
import { useServices } from '../services/useServices';

const SHORTCUTS_URL = 'shortcuts://';

const GUIDES = {
  ios: {
    introduction:
      'Your iPhone can hold a check back for hours. An automation in the Shortcuts app runs it at the time that you choose.',
    steps: [
      'In Shortcuts, open Automation and tap +.',
      'Choose Time of Day, a minute after your task’s time, and Run Immediately.',
      'Search for Ai Task Agent and choose Run Due Checks.',
    ],
    note: 'You can also tell Siri “Run a task in Ai Task Agent” or “Ask Ai Task Agent”.',
    actionLabel: 'Open Shortcuts',
    failureMessage: 'Couldn’t open Shortcuts. Get it from the App Store.',
  },
  android: {
    introduction:
      'Your phone holds checks back to save battery. Lift that limit and they run closer to their time.',
    steps: [
      'Open this app’s settings.',
      'Tap Battery, or App battery usage.',
      'Choose Unrestricted.',
    ],
    note: 'To catch up at any time, hold the app’s icon and tap Run due checks.',
    actionLabel: 'Open settings',
    failureMessage: 'Couldn’t open Settings.',
  },
};

export function TaskTimingSheet({ navigation }: ScreenProps<'TaskTiming'>): ReactElement {
  const { operatingSystem, systemUi } = useServices().device;
  const reportFailure = useFailureToast();
  const guide = GUIDES[operatingSystem];
  const openSystemApp = (): void =>
    reportFailure(
      operatingSystem === 'ios'
        ? systemUi.openExternalUrl(SHORTCUTS_URL)
        : systemUi.openSystemSettings(),
      guide.failureMessage,
    );

  return (
    <Sheet
      title="Run checks on time"
      onClose={navigation.goBack}
      footer={<Button label={guide.actionLabel} onPress={openSystemApp} />}
    >
      <Text color="textSecondary">{guide.introduction}</Text>
      <Card style={styles.steps}>
        {guide.steps.map((step, index) => (
          <View key={step} style={styles.step}>
            <StatusPill label={String(index + 1)} tone="accent" />
            <Text style={styles.stepText}>{step}</Text>
          </View>
        ))}
      </Card>
      <Text variant="small" color="textSecondary">
        {guide.note}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  steps: { gap: SPACING.lg },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  stepText: { flex: 1 },
});
