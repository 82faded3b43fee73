import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../theme/theme';
import { IconButton } from '../controls/IconButton';
import { AppText, MAX_FIXED_FONT_SCALE } from '../display/AppText';
import { InputBox, type InputProps } from './InputBox';

interface StepperFieldProps extends InputProps {
  label: string;
  /** Shown after the label. */
  unit: string;
  /** The field is too narrow for a message, so its parent shows that. */
  invalid?: boolean;
  /** Keep it stable, and typing does not redraw the buttons. */
  onStep: (direction: 1 | -1) => void;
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
  ...input
}: StepperFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <View>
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
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
    paddingHorizontal: space.xs,
    paddingBottom: 2,
  },
  figure: {
    paddingHorizontal: 0,
    fontFamily: fonts.heavy,
    textAlign: 'center',
  },
}));
