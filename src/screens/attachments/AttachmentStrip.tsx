import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { findAttachmentProblem } from '../../core/attachments/findAttachmentProblem';
import type { Attachment } from '../../core/chats/Message';
import type { AvailableModel } from '../../core/models/ModelService';
import { Banner } from '../../ui/Banner';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useFailureToast } from '../services/useFailureToast';
import { useServices } from '../services/useServices';
import { AttachmentChip } from './AttachmentChip';

interface AttachmentStripProps {
  attachments: Attachment[];
  model: AvailableModel | null | undefined;
  onChange: (attachments: Attachment[]) => void;
}

/** The draft's attachments, with who will receive them or why they cannot be sent. */
export function AttachmentStrip({
  attachments,
  model,
  onChange,
}: AttachmentStripProps): ReactElement | null {
  const services = useServices();
  const reportFailure = useFailureToast();
  if (attachments.length === 0) return null;
  const problem = model && findAttachmentProblem(attachments, model);
  const subject =
    attachments.length === 1 ? 'This file goes' : `These ${attachments.length} files go`;

  function removeAttachment(attachment: Attachment): void {
    onChange(attachments.filter(({ id }) => id !== attachment.id));
    reportFailure(
      services.attachments.deleteAttachment(attachment),
      'Couldn’t erase the app’s copy of that file.',
    );
  }

  return (
    <>
      {problem && <Banner tone="warning" icon={TriangleAlert} {...problem} />}
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.strip}
        contentContainerStyle={styles.chips}
      >
        {attachments.map((attachment) => (
          <AttachmentChip
            key={attachment.id}
            attachment={attachment}
            onRemove={() => removeAttachment(attachment)}
          />
        ))}
      </ScrollView>
      {model && !problem && (
        <Text variant="caption" color="textSecondary" style={styles.recipient}>
          {`${subject} to ${model.providerLabel} when you send.`}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  recipient: { paddingHorizontal: SPACING.sm },
});
