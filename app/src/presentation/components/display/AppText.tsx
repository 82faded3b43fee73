import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ColorName, Tone } from '../../theme/colors';
import { makeStyles, useTheme } from '../../theme/theme';
import type { FontWeight, TextVariant } from '../../theme/typography';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  /** Takes the place of `color`. */
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
  'aria-live'?: 'polite' | 'assertive';
}

export const MAX_FONT_SCALE = 2;
/** For text in a bar or a control that cannot scroll. */
export const MAX_FIXED_FONT_SCALE = 1.3;

export function AppText({
  variant = 'body',
  weight,
  color = 'text',
  tone,
  align,
  style,
  ...text
}: AppTextProps): ReactElement {
  const { colors, tones, fonts } = useTheme();
  const styles = useStyles();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      // Unlike View, Text does not translate this one for Android.
      accessibilityLiveRegion={text['aria-live']}
      {...text}
      style={[
        styles[variant],
        { color: tone ? tones[tone].text : colors[color] },
        weight && { fontFamily: fonts[weight] },
        align && { textAlign: align },
        style,
      ]}
    />
  );
}

const useStyles = makeStyles(({ type }) => type);
