import { useId, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';
import type { FollowedPrice } from '../../core/tasks/Task';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { useIsLargeText } from '../../ui/useIsLargeText';
import { computeChartLayout } from './computeChartLayout';

interface PriceChartProps {
  history: FollowedPrice['history'];
  height: number;
  limit?: { amountMinor: number; label: string };
}

const DOT_RADIUS = 4;
const AREA_FRACTION = 0.15;

/** Decorative: the text beside it states the same prices. */
export function PriceChart({ history, height, limit }: PriceChartProps): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const gradientId = useId().replace(/\W/g, '');
  const [width, setWidth] = useState(0);
  const { linePath, endX, endY, limitY } = computeChartLayout(history, {
    width,
    height: height * (1 - AREA_FRACTION),
    inset: DOT_RADIUS + 1,
    limitMinor: limit?.amountMinor,
  });

  return (
    <View
      aria-hidden
      style={{ height }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.accent} stopOpacity={0.2} />
              <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Path d={`${linePath}V${height}H0Z`} fill={`url(#${gradientId})`} />
          {limitY !== null && (
            <Line
              x1={0}
              x2={width}
              y1={limitY}
              y2={limitY}
              stroke={colors.textSecondary}
              strokeDasharray="3 4"
            />
          )}
          <Path
            d={linePath}
            fill="none"
            stroke={colors.accent}
            strokeWidth={2.25}
            strokeLinejoin="round"
          />
          <Circle cx={endX} cy={endY} r={DOT_RADIUS} fill={colors.accent} />
        </Svg>
      )}
      {limitY !== null && !isLargeText && (
        <Text
          variant="caption"
          color="textSecondary"
          style={[
            styles.limitLabel,
            limitY < height / 2 ? { top: limitY + 2 } : { bottom: height - limitY + 2 },
          ]}
        >
          {limit?.label}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ limitLabel: { position: 'absolute', left: 0 } });
