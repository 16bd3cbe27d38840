import { memo, useId } from 'react';
import Svg, { Defs, G, Line, LinearGradient, Path, Rect, Stop, Text } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeProvider.jsx';
import { estimateLabelWidthPx, LABEL_GAP_PX } from './computeChartLayout.js';
import { buildBarPath, buildSeriesPaths } from './seriesGeometry.js';

const LABEL_SIZE_PX = 11;
const LABEL_CENTER_OFFSET_PX = 4;
const DEFAULT_LINE_WIDTH_PX = 1.75;

function Label({ color, ...textProps }) {
  const { colors, fonts } = useTheme();
  const fill = color ?? colors.textSecondary;
  return <Text fontFamily={fonts.medium} fontSize={LABEL_SIZE_PX} fill={fill} {...textProps} />;
}

function YAxis({ axis: { side, ticks, scale }, plot, hasGridLines }) {
  const { colors } = useTheme();
  const isLeft = side === 'left';
  return ticks.map(({ value, label }) => {
    const y = scale.toPx(value);
    return (
      <G key={value}>
        {hasGridLines && (
          <Line x1={plot.left} x2={plot.right} y1={y} y2={y} stroke={colors.border} />
        )}
        <Label
          x={isLeft ? plot.left - LABEL_GAP_PX : plot.right + LABEL_GAP_PX}
          y={y + LABEL_CENTER_OFFSET_PX}
          textAnchor={isLeft ? 'end' : 'start'}
        >
          {label}
        </Label>
      </G>
    );
  });
}

function XAxis({ layout: { xTicks, plot } }) {
  return xTicks.map(({ value, label, xPx }) => (
    <Label key={value} x={xPx} y={plot.bottom + LABEL_GAP_PX + LABEL_SIZE_PX} textAnchor="middle">
      {label}
    </Label>
  ));
}

function PointLabel({ series: { x, y, color, pointLabel }, scales: { xScale, yScale }, maxXPx }) {
  const xPx = Math.min(xScale.toPx(x[0]), maxXPx - estimateLabelWidthPx(pointLabel) / 2);
  const yPx = yScale.toPx(y[0]) + LABEL_GAP_PX + LABEL_SIZE_PX;
  return (
    <Label x={xPx} y={yPx} color={color} textAnchor="middle">
      {pointLabel}
    </Label>
  );
}

function SeriesPath({ series, layout: { xScale, yAxes, plot } }) {
  const gradientId = useId();
  const { key, color, axisIndex = 0, lineWidth = DEFAULT_LINE_WIDTH_PX } = series;
  const scales = { xScale, yScale: yAxes[axisIndex].scale, baselinePx: yAxes[axisIndex].bottom };
  const { linePath, areaPath } = buildSeriesPaths(series, scales);
  return (
    <G>
      {series.isFilled && (
        <>
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={color} stopOpacity={0.32} />
              <Stop offset={1} stopColor={color} stopOpacity={0.06} />
            </LinearGradient>
          </Defs>
          <Path d={areaPath} fill={`url(#${gradientId})`} />
        </>
      )}
      <Path
        testID={`series-${key}`}
        d={linePath}
        fill="none"
        stroke={color}
        strokeWidth={lineWidth}
        strokeDasharray={series.isDashed ? [0.1, 2.5 * lineWidth] : undefined}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {series.pointLabel && <PointLabel series={series} scales={scales} maxXPx={plot.right} />}
    </G>
  );
}

function SeriesBars({ series, layout: { xScale, yAxes } }) {
  const path = buildBarPath(series, { xScale, yScale: yAxes[series.axisIndex ?? 0].scale });
  return <Path testID={`series-${series.key}`} d={path} fill={series.color} />;
}

function ShadedRange({ range: { startX, endX, label }, layout: { xScale, plot } }) {
  const { colors } = useTheme();
  const [left, right] = [startX, endX].map(xScale.toPx);
  return (
    <G>
      <Rect x={left} width={right - left} height={plot.bottom} fill={colors.surfaceVariant} />
      {estimateLabelWidthPx(label) <= right - left && (
        <Label x={(left + right) / 2} y={plot.top + LABEL_GAP_PX} textAnchor="middle">
          {label}
        </Label>
      )}
    </G>
  );
}

function LimitLine({ limit: { y: value, color, label, axisIndex = 0 }, layout: { yAxes, plot } }) {
  const y = yAxes[axisIndex].scale.toPx(value);
  return (
    <G>
      <Line x1={plot.left} x2={plot.right} y1={y} y2={y} stroke={color} strokeDasharray={[4, 4]} />
      <Label x={plot.left + LABEL_GAP_PX} y={y - LABEL_CENTER_OFFSET_PX} color={color}>
        {label}
      </Label>
    </G>
  );
}

/** The part of a chart that does not change while it is scrubbed. */
export const ChartPlot = memo(function ChartPlot({ layout, series, limitLines, shadedRange }) {
  const gridAxis = layout.yAxes.find(axis => axis.side);
  const filledFirst = [...series].sort((a, b) => Boolean(b.isFilled) - Boolean(a.isFilled));
  return (
    <Svg aria-hidden width={layout.width} height={layout.height}>
      {shadedRange && <ShadedRange range={shadedRange} layout={layout} />}
      {layout.yAxes.map((axis, index) => (
        <YAxis
          key={index}
          axis={axis}
          plot={layout.plot}
          hasGridLines={axis === gridAxis || axis.isStacked}
        />
      ))}
      <XAxis layout={layout} />
      {filledFirst.map(entry => {
        const Series = entry.barInterval ? SeriesBars : SeriesPath;
        return <Series key={entry.key} series={entry} layout={layout} />;
      })}
      {limitLines.map((limit, index) => (
        <LimitLine key={index} limit={limit} layout={layout} />
      ))}
    </Svg>
  );
});
