import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { makeStyles, useTheme } from '../../theme/theme';
import { AppText, MAX_FIXED_FONT_SCALE } from './AppText';
import { Icon, type IconShape } from './Icon';

interface BadgeProps {
  /** Words, or a text element such as a countdown. */
  label: string | ReactElement;
  tone?: Tone;
  icon?: IconShape;
}

export function Badge({
  label,
  tone = 'neutral',
  icon,
}: BadgeProps): ReactElement {
  const { tones } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.hug}>
      <View style={[styles.badge, { backgroundColor: tones[tone].fill }]}>
        {icon && <Icon icon={icon} size={14} tone={tone} />}
        <AppText
          variant="label"
          tone={tone}
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ space, radius }) => ({
  // Keeps the badge as wide as its words in a column, and centred in a row.
  hug: { flexDirection: 'row', alignItems: 'flex-start', maxWidth: '100%' },
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1 },
}));
