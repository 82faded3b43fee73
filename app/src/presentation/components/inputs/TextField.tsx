import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../controls/IconButton';
import { AppText } from '../display/AppText';
import { Field, type FieldProps } from './Field';
import { InputBox, useInputStyles, type InputProps } from './InputBox';

export interface TextFieldProps extends FieldProps, InputProps {
  /** Shown after the text, such as "฿/t". */
  unit?: string;
}

/** With `secureTextEntry` it gains a button that shows the password. */
export function TextField({
  label,
  hint,
  error,
  optional,
  unit,
  secureTextEntry,
  ...input
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useInputStyles();
  const [revealed, setRevealed] = useState(false);
  return (
    <Field label={label} hint={hint} error={error} optional={optional}>
      <InputBox
        aria-label={label}
        accessibilityHint={error ?? hint}
        {...input}
        invalid={Boolean(error)}
        secureTextEntry={secureTextEntry && !revealed}
        after={
          <>
            {unit ? (
              <AppText color="muted" style={styles.after}>
                {unit}
              </AppText>
            ) : null}
            {secureTextEntry && (
              <IconButton
                icon={revealed ? EyeOff : Eye}
                label={t(
                  revealed ? 'common.hidePassword' : 'common.showPassword',
                )}
                color="muted"
                onPress={() => setRevealed(!revealed)}
              />
            )}
          </>
        }
      />
    </Field>
  );
}
