import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { makeStyles, useTheme } from '../../theme/theme';
import { MAX_FONT_SCALE } from '../display/AppText';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

interface InputBoxProps extends InputProps {
  invalid?: boolean;
  before?: ReactNode;
  after?: ReactNode;
}

/** The pale box that every typed field shares. Its edge shows focus and errors. */
export function InputBox({
  invalid,
  before,
  after,
  onFocus,
  onBlur,
  style,
  ...input
}: InputBoxProps): ReactElement {
  const { colors } = useTheme();
  const styles = useInputStyles();
  const [focused, setFocused] = useState(false);
  return (
    <View
      // In a flattened box the input itself moves, which makes Android select its text mid-typing.
      collapsable={false}
      style={[styles.box, focused && styles.focused, invalid && styles.invalid]}
    >
      {before}
      <TextInput
        placeholderTextColor={colors.muted}
        cursorColor={colors.primary}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        // iOS does not move a scrollable multiline input above the keyboard. This one grows instead.
        scrollEnabled={input.multiline ? false : undefined}
        {...input}
        onFocus={event => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, input.multiline && styles.multiline, style]}
      />
      {after}
    </View>
  );
}

export const useInputStyles = makeStyles(
  ({ colors, fonts, space, radius, size }) => ({
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: size.input,
      borderRadius: radius.input,
      borderWidth: 1.5,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    focused: { borderColor: colors.primary },
    invalid: { borderColor: colors.danger },
    input: {
      flex: 1,
      alignSelf: 'stretch',
      minWidth: 0,
      paddingHorizontal: space.md,
      paddingVertical: space.sm,
      color: colors.text,
      fontFamily: fonts.regular,
      fontSize: 16,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    multiline: {
      minHeight: 2 * size.input,
      paddingVertical: space.md,
      textAlignVertical: 'top',
    },
    before: { paddingLeft: space.md },
    after: { paddingRight: space.md },
  }),
);
