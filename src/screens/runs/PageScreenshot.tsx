import { useState, type ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { ScalePressable } from '../../ui/ScalePressable';
import { RADIUS, useTheme } from '../../ui/theme';
import { useServices } from '../services/useServices';

const CROPPED_HEIGHT = 164;

interface PageScreenshotProps {
  path: string;
  label: string;
  /** The part to keep in view while cropped, from 0 (top) to 1 (bottom). */
  centerY?: number;
}

/** A strip of a screenshot, which a tap expands. Renders nothing once the file is gone. */
export function PageScreenshot({
  path,
  label,
  centerY = 0,
}: PageScreenshotProps): ReactElement | null {
  const { colors } = useTheme();
  const uri = useServices().device.fileStorage.getUri(path);
  const [width, setWidth] = useState(0);
  const [aspectRatio, setAspectRatio] = useState(1);
  const [isMissing, setIsMissing] = useState(false);
  const [isExpanded, setIsExpanded] = useState(false);
  if (isMissing) return null;

  const imageHeight = width / aspectRatio;
  const height = isExpanded ? imageHeight : CROPPED_HEIGHT;
  // The target sits low in the strip, because what explains a button stands above it.
  const offsetY = Math.max(0, Math.min(centerY * imageHeight - height * 0.8, imageHeight - height));
  return (
    <ScalePressable
      aria-label={label}
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[styles.frame, { height, borderColor: colors.border, backgroundColor: colors.fill }]}
    >
      <Image
        source={{ uri }}
        onLoad={() => Image.getSize(uri, (x, y) => setAspectRatio(x / y))}
        onError={() => setIsMissing(true)}
        style={{ height: imageHeight, marginTop: -offsetY }}
      />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.card, borderWidth: StyleSheet.hairlineWidth, overflow: 'hidden' },
});
