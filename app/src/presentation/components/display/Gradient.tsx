import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { makeStyles, useTheme } from '../../theme/theme';

const Wash = memo(function Wash(): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const id = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.wash]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="1" y2="0">
            <Stop offset="0" stopColor={colors.gradientStart} />
            <Stop offset="1" stopColor={colors.gradientEnd} />
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
});

/** A view on the brand's gradient. It runs left to right, so stacked ones join without a seam. */
export function Gradient({
  style,
  children,
  ...view
}: ViewProps): ReactElement {
  const styles = useStyles();
  return (
    <View {...view} style={[styles.ground, style]}>
      <Wash />
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  ground: { backgroundColor: colors.gradientStart, overflow: 'hidden' },
  wash: { pointerEvents: 'none' },
}));
