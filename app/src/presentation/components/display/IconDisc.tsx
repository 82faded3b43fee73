import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { makeStyles, useTheme } from '../../theme/theme';
import { Icon, type IconShape } from './Icon';

interface IconDiscProps {
  icon: IconShape;
  tone?: Tone;
  size?: number;
  /** For a tinted ground, on which a tinted disc would vanish. */
  onTint?: boolean;
}

export function IconDisc({
  icon,
  tone = 'info',
  size = 40,
  onTint,
}: IconDiscProps): ReactElement {
  const { colors, tones } = useTheme();
  const styles = useStyles();
  return (
    <View
      style={[
        styles.disc,
        {
          width: size,
          height: size,
          backgroundColor: onTint ? colors.page : tones[tone].fill,
        },
      ]}
    >
      <Icon icon={icon} size={size / 2} tone={tone} />
    </View>
  );
}

const useStyles = makeStyles(({ radius }) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
}));
