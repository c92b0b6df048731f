import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Approval } from '../../core/approvals/Approval';
import { Icon } from '../../ui/Icon';
import { StatusPill } from '../../ui/StatusPill';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useNow } from '../services/useNow';

interface ApprovalHeaderProps {
  approval: Approval;
  /** The URL of the run's page, if it has one. */
  pageUrl: string | undefined;
}

export function ApprovalHeader({ approval, pageUrl }: ApprovalHeaderProps): ReactElement {
  const { title, recipient, expiresAt } = approval;
  const remainingMinutes = Math.max(1, Math.floor((expiresAt - useNow(5_000)) / 60_000));
  const url = pageUrl === undefined ? null : new URL(pageUrl);
  // The protocol is known only when the recipient is the open page.
  const protocol = url?.host === recipient ? url.protocol : null;
  return (
    <View style={styles.header}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <View style={styles.row}>
        <View style={styles.recipient}>
          {protocol === 'https:' && <Icon icon={Lock} color="textSecondary" size={14} />}
          {protocol === 'http:' && <Icon icon={LockOpen} color="danger" size={14} />}
          <Text variant="small" color="textSecondary" style={styles.recipientName}>
            {protocol === 'http:' ? `${recipient} · Not secure` : recipient}
          </Text>
        </View>
        <StatusPill label={`${remainingMinutes} min left`} tone="warning" icon={Timer} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 2 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  recipient: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  recipientName: { flexShrink: 1 },
});
