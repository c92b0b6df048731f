import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Approval } from '../../core/approvals/Approval';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useDateFormatter } from '../services/useDateFormatter';
import { useNow } from '../services/useNow';
import { PageScreenshot } from './PageScreenshot';

/** What the page showed after an approved action. */
export function ConfirmationCard({ approval }: { approval: Approval }): ReactElement | null {
  const { formatDayAndTime } = useDateFormatter();
  const now = useNow();
  const { confirmation, actionLabel, recipient, decidedAt } = approval;
  if (!confirmation || !decidedAt) return null;

  return (
    <Card>
      <View style={styles.header}>
        <IconTile icon={ShieldCheck} />
        <View style={styles.title}>
          <Text weight="semibold">You approved “{actionLabel}”</Text>
          <Text variant="caption" color="textSecondary">
            {recipient} · {formatDayAndTime(decidedAt, now)}
          </Text>
        </View>
      </View>
      {confirmation.screenshotPath ? (
        <PageScreenshot path={confirmation.screenshotPath} label="The page afterwards" />
      ) : null}
      <Text variant="small" selectable>
        {confirmation.text}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
