import Server from 'lucide-react-native/icons/server';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { ModelProviderKind } from '../../core/providers/Provider';
import type { IconComponent } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { RADIUS, SIZE, TONE_COLORS, useTheme, type Tone } from '../../ui/theme';
import providerLogos from './providerLogos.json';

const LOGO_SIZE = 22;
const { paths } = providerLogos;

const PROVIDER_TILES: Record<
  ModelProviderKind,
  { tone: Tone } & ({ logo: string[] } | { icon: IconComponent })
> = {
  gemini: { logo: paths.gemini, tone: 'info' },
  openrouter: { logo: paths.openrouter, tone: 'neutral' },
  openai: { logo: paths.openai, tone: 'neutral' },
  anthropic: { logo: paths.anthropic, tone: 'warning' },
  groq: { logo: paths.groq, tone: 'danger' },
  deepseek: { logo: paths.deepseek, tone: 'info' },
  mistral: { logo: paths.mistral, tone: 'warning' },
  xai: { logo: paths.xai, tone: 'neutral' },
  custom_openai: { icon: Server, tone: 'accent' },
  on_device: { icon: Smartphone, tone: 'accent' },
};

export function ProviderTile({ kind }: { kind: ModelProviderKind }): ReactElement {
  const { colors } = useTheme();
  const tile = PROVIDER_TILES[kind];
  if ('icon' in tile) return <IconTile {...tile} />;
  const { foreground, background } = TONE_COLORS[tile.tone];
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Svg width={LOGO_SIZE} height={LOGO_SIZE} viewBox="0 0 24 24">
        {tile.logo.map((path) => (
          <Path key={path} d={path} fill={colors[foreground]} fillRule="evenodd" />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZE.tile,
    height: SIZE.tile,
    borderRadius: RADIUS.tile,
    borderCurve: 'continuous',
  },
});
