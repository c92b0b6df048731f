import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import type { IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { SPACING, type Tone } from './theme';
import { useIsLargeText } from './useIsLargeText';

interface EmptyStateProps {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  description: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({
  icon,
  tone,
  title,
  description,
  action,
}: EmptyStateProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size="large" />
      <View style={[styles.text, !isLargeText && styles.textMargins]}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {description}
        </Text>
      </View>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingVertical: SPACING.xxl,
  },
  text: { gap: SPACING.xs },
  textMargins: { maxWidth: 352, paddingHorizontal: SPACING.lg },
  action: { marginTop: SPACING.sm, paddingHorizontal: SPACING.xl },
});
