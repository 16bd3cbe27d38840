import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeProvider.jsx';

const BIRD_PATH =
  'M306 288C362 364 462 378 592 378C668 378 722 420 740 484L842 528Q854 535 840 539L734 556C712 584 706 610 700 652C686 752 610 808 500 808H268Q252 806 264 796C372 732 440 662 446 566C364 560 294 518 256 452Q252 440 264 445C322 480 390 492 456 484C474 481 476 458 457 455C374 440 310 394 268 312ZM608 496a28 28 0 1 0 56 0a28 28 0 1 0-56 0Z';
const MARKER_PATH =
  'M204 262a60 60 0 1 0 120 0a60 60 0 1 0-120 0ZM238 262a26 26 0 1 0 52 0a26 26 0 1 0-52 0Z';

export function Logo({ size = 72 }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 1024 1024">
      <Rect width={1024} height={1024} rx={230} fill={colors.brand} />
      <Path d={BIRD_PATH} fill={colors.onAccent} fillRule="evenodd" />
      <Path d={MARKER_PATH} fill={colors.onAccent} fillRule="evenodd" />
    </Svg>
  );
}
