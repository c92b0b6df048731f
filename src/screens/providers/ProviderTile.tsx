import Sparkle from 'lucide-react-native/icons/sparkle';
import type { ReactElement } from 'react';
import type { ProviderKind } from '../../core/providers/Provider';
import type { IconComponent } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import type { Tone } from '../../ui/theme';

const PROVIDER_TILES: Record<ProviderKind, { icon: IconComponent; tone: Tone }> = {
  gemini: { icon: Sparkle, tone: 'info' },
};

export function ProviderTile({ kind }: { kind: ProviderKind }): ReactElement {
  return <IconTile {...PROVIDER_TILES[kind]} />;
}
