import Lock from 'lucide-react-native/icons/lock';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Approval } from '../../core/approvals/Approval';
import { MAX_MESSAGE_LENGTH } from '../../core/chats/Chat';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Sheet } from '../../ui/Sheet';
import { StatusPill } from '../../ui/StatusPill';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { SPACING } from '../../ui/theme';
import { useNow } from '../services/useNow';
import { useServices } from '../services/useServices';
import { ApprovalButtons } from './ApprovalButtons';
import { ApprovalFacts } from './ApprovalFacts';
import { PageScreenshot } from './PageScreenshot';

interface ApprovalSheetProps {
  runId: string;
  approval: Approval;
  onClose: () => void;
}

export function ApprovalSheet({ runId, approval, onClose }: ApprovalSheetProps): ReactElement {
  const { runs } = useServices();
  const [isChanging, setIsChanging] = useState(false);
  const [note, setNote] = useState('');
  const sheetProps = { title: approval.title, header: <ApprovalHeader {...approval} />, onClose };

  if (isChanging) {
    const footer = (
      <>
        <Button
          label="Send to the assistant"
          isDisabled={!note.trim()}
          onPress={() => runs.requestChange(runId, approval.id, note.trim())}
        />
        <Button label="Back" variant="secondary" onPress={() => setIsChanging(false)} />
      </>
    );
    return (
      <Sheet {...sheetProps} footer={footer}>
        <TextField
          label="What should change?"
          hint="You’ll be asked again before anything is final."
          placeholder="Make it 8:30 instead"
          value={note}
          onChangeText={setNote}
          maxLength={MAX_MESSAGE_LENGTH}
          multiline
          autoFocus
        />
      </Sheet>
    );
  }

  const footer = (
    <ApprovalButtons runId={runId} approvalId={approval.id} onChange={() => setIsChanging(true)} />
  );
  return (
    <Sheet {...sheetProps} footer={footer}>
      {approval.screenshotPath ? (
        <PageScreenshot
          path={approval.screenshotPath}
          label={
            approval.isHeldRequest ? 'The page' : `The page, with “${approval.actionLabel}” marked`
          }
          centerY={approval.targetCenterY}
        />
      ) : null}
      <ApprovalFacts approval={approval} />
    </Sheet>
  );
}

function ApprovalHeader({ title, recipient, expiresAt }: Approval): ReactElement {
  const remainingMinutes = Math.max(1, Math.floor((expiresAt - useNow(5_000)) / 60_000));
  return (
    <View>
      <View style={styles.titleRow}>
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
        <StatusPill label={`${remainingMinutes} min left`} tone="warning" icon={Timer} />
      </View>
      <View style={styles.recipient}>
        <Icon icon={Lock} color="textSecondary" size={14} />
        <Text variant="small" color="textSecondary" style={styles.title}>
          {recipient}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  title: { flexGrow: 1, flexShrink: 1 },
  recipient: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginTop: 2 },
});
