import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polyline, Rect } from 'react-native-svg';
import { CHART_COLORS } from '../../../core/documents/documentStyle';
import { FRAMES } from '../../../core/documents/slides/layOutSlides';
import type { Chart } from '../../../core/documents/slides/presentationSchema';
import { getSlideColor, SlideText } from './SlideText';

const PLOT = { width: FRAMES.body.width, height: 270 };
const FONT_SIZE = 20;
/** The share of a category's width that its bars take. */
const BAR_GROUP_RATIO = 0.6;

function getSeriesColor(index: number): string {
  return `#${CHART_COLORS[index % CHART_COLORS.length]}`;
}

function describeChart({ labels, series }: Chart): string {
  return series
    .map(
      ({ name, values }) =>
        `${name}: ${labels.map((label, index) => `${label} ${values[index]}`).join(', ')}`,
    )
    .join('. ');
}

export function SlideChart({ chart }: { chart: Chart }): ReactElement {
  const isPie = chart.type === 'pie';
  const legend = isPie ? chart.labels : chart.series.map(({ name }) => name);
  return (
    <View accessible role="img" aria-label={describeChart(chart)} style={styles.chart}>
      <Svg {...PLOT}>
        {isPie ? (
          <PieSlices values={chart.series[0]?.values ?? []} />
        ) : (
          <SeriesMarks chart={chart} />
        )}
      </Svg>
      {!isPie && (
        <View style={styles.labels}>
          {chart.labels.map((label, index) => (
            <SlideText key={index} fontSize={FONT_SIZE} numberOfLines={1} style={styles.label}>
              {label}
            </SlideText>
          ))}
        </View>
      )}
      <View style={styles.legend}>
        {legend.map((name, index) => (
          <View key={index} style={styles.legendEntry}>
            <View style={[styles.swatch, { backgroundColor: getSeriesColor(index) }]} />
            <SlideText fontSize={FONT_SIZE}>{name}</SlideText>
          </View>
        ))}
      </View>
    </View>
  );
}

/** Each slice is a dash of a circle whose stroke reaches its centre. */
function PieSlices({ values }: { values: number[] }): ReactElement[] {
  const radius = PLOT.height / 4;
  const circumference = 2 * Math.PI * radius;
  const sumValues = (count: number): number =>
    values.slice(0, count).reduce((sum, value) => sum + value, 0);
  const scale = circumference / (sumValues(values.length) || 1);
  return values.map((value, index) => (
    <Circle
      key={index}
      cx={PLOT.width / 2}
      cy={PLOT.height / 2}
      r={radius}
      fill="none"
      stroke={getSeriesColor(index)}
      strokeWidth={2 * radius}
      strokeDasharray={[value * scale, circumference]}
      strokeDashoffset={-sumValues(index) * scale}
    />
  ));
}

function SeriesMarks({ chart: { type, labels, series } }: { chart: Chart }): ReactElement {
  const allValues = series.flatMap(({ values }) => values);
  const maximum = Math.max(0, ...allValues);
  const range = maximum - Math.min(0, ...allValues) || 1;
  const toY = (value: number): number => 4 + ((maximum - value) / range) * (PLOT.height - 8);
  const categoryWidth = PLOT.width / labels.length;
  const toX = (index: number): number => (index + 0.5) * categoryWidth;
  const barWidth = (categoryWidth * BAR_GROUP_RATIO) / series.length;
  return (
    <>
      <Line
        x1={0}
        x2={PLOT.width}
        y1={toY(0)}
        y2={toY(0)}
        stroke={getSlideColor('border')}
        strokeWidth={2}
      />
      {series.map(({ values }, seriesIndex) =>
        type === 'line' ? (
          <Polyline
            key={seriesIndex}
            points={values.map((value, index) => `${toX(index)},${toY(value)}`).join(' ')}
            fill="none"
            stroke={getSeriesColor(seriesIndex)}
            strokeWidth={5}
          />
        ) : (
          values.map((value, index) => (
            <Rect
              key={`${seriesIndex}/${index}`}
              x={toX(index) + (seriesIndex - series.length / 2) * barWidth}
              y={toY(Math.max(0, value))}
              width={barWidth}
              height={Math.abs(toY(value) - toY(0))}
              fill={getSeriesColor(seriesIndex)}
            />
          ))
        ),
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 10 },
  labels: { flexDirection: 'row' },
  label: { flex: 1, textAlign: 'center' },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 24 },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  swatch: { width: 14, height: 14 },
});
