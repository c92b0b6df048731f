import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { Attachment } from '../../core/chats/Message';
import { IconButton } from '../../ui/IconButton';
import { ScalePressable } from '../../ui/ScalePressable';
import { Text } from '../../ui/Text';
import { RADIUS, SIZE, SPACING, useTheme } from '../../ui/theme';
import { describeFile } from '../files/describeFile';
import { FileTile } from '../files/FileTile';
import { VIEWER_FAILURE_MESSAGE } from '../files/useFileActions';
import { useFailureToast } from '../services/useFailureToast';
import { useServices } from '../services/useServices';

const MAX_WIDTH = 272;

interface AttachmentChipProps {
  attachment: Attachment;
  /** Set while the attachment is in a draft. */
  onRemove?: () => void;
}

export function AttachmentChip({ attachment, onRemove }: AttachmentChipProps): ReactElement {
  const { colors } = useTheme();
  const { attachments, device } = useServices();
  const reportFailure = useFailureToast();
  const { name, path, mediaType } = attachment;
  return (
    <View style={[styles.chip, { backgroundColor: colors.surface }]}>
      <ScalePressable
        onPress={() =>
          reportFailure(attachments.viewAttachment(attachment), VIEWER_FAILURE_MESSAGE)
        }
        style={[styles.summary, !onRemove && styles.endPadding]}
      >
        {mediaType.startsWith('image/') ? (
          <Image
            aria-hidden
            source={{ uri: device.fileStorage.getUri(path) }}
            style={styles.thumbnail}
          />
        ) : (
          <FileTile fileName={name} />
        )}
        <View style={styles.text}>
          <Text variant="small" weight="medium" numberOfLines={1} ellipsizeMode="middle">
            {name}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {describeFile(attachment, device.locale.languageTag)}
          </Text>
        </View>
      </ScalePressable>
      {onRemove && (
        <IconButton
          icon={X}
          iconSize={18}
          label={`Remove ${name}`}
          variant="plain"
          color="textSecondary"
          onPress={onRemove}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: MAX_WIDTH,
    borderRadius: RADIUS.field,
    borderCurve: 'continuous',
  },
  summary: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  endPadding: { paddingRight: SPACING.lg },
  thumbnail: { width: SIZE.tile, height: SIZE.tile, borderRadius: RADIUS.tile },
  text: { flexShrink: 1 },
});
