import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { StoredFile } from '../../core/files/StoredFile';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING, useTheme } from '../../ui/theme';
import { useIsLargeText } from '../../ui/useIsLargeText';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useServices } from '../services/useServices';
import { describeFile } from './describeFile';
import { FileTile } from './FileTile';
import { useFileActions } from './useFileActions';

interface FileRowProps {
  file: StoredFile;
  onLongPress?: () => void;
}

export function FileRow({ file, onLongPress }: FileRowProps): ReactElement {
  const { colors } = useTheme();
  const { languageTag } = useServices().device.locale;
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  const { shareFile } = useFileActions();
  return (
    <View style={[styles.row, { backgroundColor: colors.surface }]}>
      <Pressable
        role="button"
        onPress={() => navigation.navigate('File', { fileId: file.id })}
        onLongPress={onLongPress}
        style={({ pressed }) => [styles.summary, pressed && { backgroundColor: colors.fill }]}
      >
        {!isLargeText && <FileTile fileName={file.name} />}
        <View style={styles.text}>
          <Text weight="medium" numberOfLines={3}>
            {file.name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {describeFile(file, languageTag)}
          </Text>
        </View>
      </Pressable>
      <IconButton
        icon={Share}
        label={`Share ${file.name}`}
        variant="plain"
        color="textSecondary"
        onPress={() => shareFile(file)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.card,
    borderCurve: 'continuous',
    overflow: 'hidden',
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
});
