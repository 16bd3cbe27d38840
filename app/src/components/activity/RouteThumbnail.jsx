import { decodeRouteOutline, OUTLINE_SIZE } from '@lapwing/shared/track/route.js';
import { memo } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeProvider.jsx';

const MARGIN = 8;
const VIEW_BOX = `${-MARGIN} ${-MARGIN} ${OUTLINE_SIZE + 2 * MARGIN} ${OUTLINE_SIZE + 2 * MARGIN}`;

/** An activity's stored route `outline` in the colour of its sport, with a ring at the start. */
export const RouteThumbnail = memo(function RouteThumbnail({ outline, sport, size = 52 }) {
  const { colors } = useTheme();
  const points = decodeRouteOutline(outline);
  const strokeProps = { stroke: colors.sports[sport], strokeWidth: 3.6 };
  return (
    <Svg aria-hidden width={size} height={size} viewBox={VIEW_BOX}>
      <Path d={`M${points.join('L')}`} fill="none" strokeLinejoin="round" {...strokeProps} />
      <Circle cx={points[0][0]} cy={points[0][1]} r={5} fill={colors.surface} {...strokeProps} />
    </Svg>
  );
});
