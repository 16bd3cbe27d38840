import { useId, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { useFormatter } from '../../i18n/useFormatter.js';
import { useTheme } from '../../theme/ThemeProvider.jsx';

const INTERVAL_COUNT = 120;
const MARGIN = 8;
// A flat route must not look hilly.
const MIN_RANGE_M = 30;

function getElevationM(elevationsM, fraction) {
  const index = fraction * (elevationsM.length - 1);
  const lowerM = elevationsM[Math.floor(index)];
  return lowerM + (elevationsM[Math.ceil(index)] - lowerM) * (index % 1);
}

function ProfileArea({ points, color, height }) {
  const gradientId = useId();
  const line = `M${points.join('L')}`;
  return (
    <>
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1={0}
          y1={0}
          x2={0}
          y2={height}
        >
          <Stop offset={0} stopColor={color} stopOpacity={0.45} />
          <Stop offset={1} stopColor={color} stopOpacity={0.03} />
        </LinearGradient>
      </Defs>
      <Path d={`${line}V${height}H${points[0][0]}Z`} fill={`url(#${gradientId})`} />
      <Path d={line} fill="none" stroke={color} strokeWidth={2} strokeLinejoin="round" />
    </>
  );
}

/** A route's evenly spaced `elevationsM`. With `doneFraction`, a dot marks the athlete. */
export function RouteProfile({ elevationsM, doneFraction = null, height }) {
  const { t } = useTranslation('routes');
  const { colors } = useTheme();
  const { formatQuantity } = useFormatter();
  const [width, setWidth] = useState(0);
  const [lowestM, highestM] = useMemo(
    () => [Math.min(...elevationsM), Math.max(...elevationsM)],
    [elevationsM],
  );
  const scale = (height - 2 * MARGIN) / Math.max(MIN_RANGE_M, highestM - lowestM);
  const toPoint = fraction => [
    MARGIN + fraction * (width - 2 * MARGIN),
    height - MARGIN - scale * (getElevationM(elevationsM, fraction) - lowestM),
  ];
  const points = Array.from({ length: INTERVAL_COUNT + 1 }, (_, index) =>
    toPoint(index / INTERVAL_COUNT),
  );
  const marker = toPoint(doneFraction ?? 0);
  const label = t('detail.profile', {
    lowest: formatQuantity('elevation', lowestM),
    highest: formatQuantity('elevation', highestM),
  });
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height }}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width={width} height={height}>
        <ProfileArea
          points={[marker, ...points.filter(([x]) => x > marker[0])]}
          color={colors.accentText}
          height={height}
        />
        {doneFraction !== null && (
          <>
            <ProfileArea
              points={[...points.filter(([x]) => x < marker[0]), marker]}
              color={colors.outline}
              height={height}
            />
            <Circle
              cx={marker[0]}
              cy={marker[1]}
              r={5}
              fill={colors.accent}
              stroke={colors.onAccent}
              strokeWidth={2}
            />
          </>
        )}
      </Svg>
    </View>
  );
}
