import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/theme';

const GRAIN = 'M48 10Q58 22 48 38Q38 22 48 10Z';
const SPOKE_DEGREES = [0, 45, 90, 135, 180, 225, 270, 315];

interface MarkProps {
  size?: number;
  color?: ColorName;
}

/** A cartwheel with rice grains for spokes: the drawing of assets/mark.svg. */
export function Mark({
  size = 64,
  color = 'onGradient',
}: MarkProps): ReactElement {
  const ink = useTheme().colors[color];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96" fill="none">
        <Circle cx={48} cy={48} r={43} stroke={ink} strokeWidth={8} />
        <Circle cx={48} cy={48} r={6.5} stroke={ink} strokeWidth={5} />
        {SPOKE_DEGREES.map(degrees => (
          <Path
            key={degrees}
            d={GRAIN}
            fill={ink}
            transform={`rotate(${degrees} 48 48)`}
          />
        ))}
      </Svg>
    </View>
  );
}
