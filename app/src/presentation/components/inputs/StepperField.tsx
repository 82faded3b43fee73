import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../theme/theme';
import { IconButton } from '../controls/IconButton';
import { Touchable } from '../controls/Touchable';
import { AppText, MAX_FIXED_FONT_SCALE } from '../display/AppText';
import { Icon, type IconShape } from '../display/Icon';
import { InputBox, type InputProps } from './InputBox';

interface StepperFieldProps extends InputProps {
  label: string;
  /** Shown after the label. */
  unit: string;
  /** The field is too narrow for a message, so its parent shows that. */
  invalid?: boolean;
  /** Keep it stable, and typing does not redraw the buttons. */
  onStep: (direction: 1 | -1) => void;
  /** A link opposite the label. */
  shortcutLabel?: string;
  /** Shown in place of `shortcutLabel`. */
  shortcutIcon?: IconShape;
  onShortcut?: () => void;
}

const StepButton = memo(function StepButton({
  direction,
  label,
  onStep,
}: Pick<StepperFieldProps, 'label' | 'onStep'> & {
  direction: 1 | -1;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={direction > 0 ? Plus : Minus}
      label={t(direction > 0 ? 'common.increase' : 'common.decrease', {
        label,
      })}
      color="primary"
      onPress={() => onStep(direction)}
    />
  );
});

/** A figure that is typed or stepped, narrow enough for two to share a row. */
export function StepperField({
  label,
  unit,
  onStep,
  shortcutLabel,
  shortcutIcon,
  onShortcut,
  ...input
}: StepperFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <View style={styles.top}>
        <View style={styles.heading}>
          <AppText
            variant="label"
            color="label"
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          >
            {label}
          </AppText>
          <AppText
            variant="caption"
            color="muted"
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          >
            {unit}
          </AppText>
        </View>
        {shortcutLabel ? (
          <Touchable
            aria-label={shortcutLabel}
            onPress={onShortcut}
            style={styles.shortcut}
          >
            {shortcutIcon ? (
              <Icon icon={shortcutIcon} size={18} color="primary" />
            ) : (
              <AppText
                variant="label"
                weight="heavy"
                color="primary"
                maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
              >
                {shortcutLabel}
              </AppText>
            )}
          </Touchable>
        ) : null}
      </View>
      <InputBox
        aria-label={label}
        accessibilityHint={unit}
        inputMode="decimal"
        selectTextOnFocus
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        {...input}
        style={styles.figure}
        before={<StepButton direction={-1} label={label} onStep={onStep} />}
        after={<StepButton direction={1} label={label} onStep={onStep} />}
      />
    </View>
  );
}

const useStyles = makeStyles(({ fonts, space }) => ({
  top: { flexDirection: 'row', alignItems: 'flex-end' },
  // Its touch target reaches into the gap above the field.
  shortcut: {
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    marginTop: -space.md,
    paddingRight: space.xs,
    paddingBottom: 2,
  },
  heading: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.xs,
    paddingLeft: space.xs,
    paddingBottom: 2,
  },
  figure: {
    paddingHorizontal: 0,
    fontFamily: fonts.heavy,
    textAlign: 'center',
  },
}));
