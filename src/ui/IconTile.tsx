import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { RADIUS, SIZE, TONE_COLORS, useTheme, type Tone } from './theme';

interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
  size?: 'regular' | 'large';
}

export function IconTile({ icon, tone = 'accent', size = 'regular' }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.tile, styles[size], { backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={foreground} size={size === 'large' ? 28 : SIZE.icon} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderCurve: 'continuous' },
  regular: { width: SIZE.tile, height: SIZE.tile, borderRadius: RADIUS.tile },
  large: { width: 64, height: 64, borderRadius: 20 },
});
