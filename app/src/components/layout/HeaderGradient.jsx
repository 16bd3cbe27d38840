import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeProvider.jsx';

function Glow({ color, opacity, ...ellipseProps }) {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={color} stopOpacity={opacity} />
          <Stop offset={0.5} stopColor={color} stopOpacity={opacity * 0.4} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Ellipse {...ellipseProps} fill={`url(#${gradientId})`} />
    </>
  );
}

export const HeaderGradient = memo(function HeaderGradient() {
  const { colors, isDark } = useTheme();
  const intensity = isDark ? 0.55 : 1;
  return (
    <View aria-hidden style={styles.container}>
      <Svg width="100%" height="100%" viewBox="0 0 390 240" preserveAspectRatio="none">
        <Glow
          color={colors.glowBlue}
          opacity={0.46 * intensity}
          cx={205}
          cy={0}
          rx={230}
          ry={190}
        />
        <Glow
          color={colors.glowViolet}
          opacity={0.3 * intensity}
          cx={365}
          cy={40}
          rx={170}
          ry={170}
        />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: 240,
    pointerEvents: 'none',
  },
});
