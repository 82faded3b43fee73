import { bangkokDay, bangkokDayStartMs } from '@kwian/core/format/time';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useServices } from '../../hooks/app/useServices';
import { useFormat } from '../../i18n/useFormat';
import { makeStyles } from '../../theme/theme';
import { IconButton } from '../controls/IconButton';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { Field, type FieldProps } from '../inputs/Field';
import { useInputStyles } from '../inputs/InputBox';

const SUGGESTED_TIME = '09:00';

export interface DateTimeFieldProps extends FieldProps {
  mode: 'date' | 'time';
  /** Bangkok's "YYYY-MM-DD" or "HH:mm"; empty until chosen. */
  value: string;
  onChange: (value: string) => void;
}

/** Opens the phone's own picker. */
export function DateTimeField({
  mode,
  value,
  onChange,
  ...field
}: DateTimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { device, clock } = useServices();
  const input = useInputStyles();
  const styles = useStyles();
  const [isOpen, setOpen] = useState(false);

  function shownValue(): string {
    if (value === '') return t('common.choose');
    return mode === 'date'
      ? format.time(bangkokDayStartMs(value), 'date')
      : t('common.clockTime', { time: value });
  }

  function togglePicker(): void {
    Keyboard.dismiss();
    setOpen(!isOpen);
  }

  return (
    <Field {...field}>
      <View
        style={[
          input.box,
          isOpen && input.focused,
          field.error !== undefined && input.invalid,
        ]}
      >
        <Touchable
          aria-label={`${field.label}: ${shownValue()}`}
          aria-expanded={isOpen}
          onPress={togglePicker}
          style={styles.opener}
        >
          <Icon icon={mode === 'date' ? Calendar : Clock} color="muted" />
          <AppText color={value === '' ? 'muted' : 'text'}>
            {shownValue()}
          </AppText>
        </Touchable>
        {field.optional && value !== '' && (
          <IconButton
            icon={X}
            label={t('common.clear', { label: field.label })}
            color="muted"
            onPress={() => onChange('')}
          />
        )}
      </View>
      {isOpen && (
        <device.DateTimePicker
          mode={mode}
          value={
            value ||
            (mode === 'date' ? bangkokDay(clock.now()) : SUGGESTED_TIME)
          }
          label={field.label}
          language={format.language}
          onPick={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}

const useStyles = makeStyles(({ space }) => ({
  opener: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
  },
}));
