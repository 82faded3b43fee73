import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type { ColorName } from '../../theme/colors';
import { makeStyles, useTheme } from '../../theme/theme';
import { AppText, MAX_FIXED_FONT_SCALE } from '../display/AppText';
import { Icon, type IconShape } from '../display/Icon';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'label',
  danger: 'danger',
  link: 'primary',
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  /** A smaller second line. */
  detail?: string;
  onPress?: () => void;
  onPressIn?: () => void;
  onPressOut?: () => void;
  variant?: keyof typeof LABEL_COLORS;
  /** 44 high in place of 54. */
  small?: boolean;
  icon?: IconShape;
  disabled?: boolean;
  /** Shows a spinner and ignores taps. */
  loading?: boolean;
  /** For a label that needs its subject to make sense, such as "Follow". */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  detail,
  onPress,
  variant = 'primary',
  small = variant === 'link',
  icon,
  disabled = false,
  loading = false,
  style,
  ...touchable
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const color = disabled ? 'muted' : LABEL_COLORS[variant];
  const text = {
    color,
    align: 'center',
    maxFontSizeMultiplier: MAX_FIXED_FONT_SCALE,
  } as const;
  return (
    <Touchable
      {...touchable}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress?.()}
      style={[
        styles.pill,
        small ? styles.small : styles.large,
        styles[variant],
        disabled && variant !== 'link' && styles.disabled,
        style,
      ]}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !loading && <Icon icon={icon} size={18} color={color} />}
      <View style={styles.label}>
        <AppText {...text} variant={small ? 'strong' : 'title'}>
          {label}
        </AppText>
        {detail ? (
          <AppText {...text} variant="caption" style={styles.detail}>
            {detail}
          </AppText>
        ) : null}
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, tones, space, radius, size }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  large: { minHeight: size.button, paddingHorizontal: space.field },
  small: { paddingHorizontal: space.gutter },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.tint },
  danger: { backgroundColor: tones.danger.fill },
  link: { paddingHorizontal: space.sm },
  disabled: { backgroundColor: colors.border },
  label: { flexShrink: 1 },
  detail: { marginTop: -space.xs },
}));
