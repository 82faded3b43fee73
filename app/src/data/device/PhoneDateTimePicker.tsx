import Picker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform } from 'react-native';
import type { DateTimePickerProps } from '../../domain/device';

const FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

// Both count hours to 24, and Thai shows Buddhist Era years.
const LOCALES = { th: 'th-TH', en: 'en-GB' };

/** In the phone's own zone, on an hour or day that no change of its clocks skips. */
const toLocalDate = ({ mode, value }: DateTimePickerProps): Date =>
  dayjs(mode === 'date' ? `${value} 12:00` : `2020-01-15 ${value}`).toDate();

const pick = (props: DateTimePickerProps, date: Date): void =>
  props.onPick(dayjs(date).format(FORMATS[props.mode]));

/** Opened once: the library's component resets its dialog at every render of its parent. */
function AndroidDialog(props: DateTimePickerProps): null {
  const { mode } = props;
  const startingDate = useEffectEvent(() => toLocalDate(props));
  const close = useEffectEvent((picked?: Date) => {
    if (picked) pick(props, picked);
    props.onClose();
  });

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: startingDate(),
      is24Hour: true,
      onValueChange: (_event, date) => close(date),
      onDismiss: () => close(),
      onError: () => close(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

/** The wheels report only a turn, so what they show on opening counts as picked. */
function IosWheels(props: DateTimePickerProps): ReactElement {
  const pickShown = useEffectEvent(() => props.onPick(props.value));
  useEffect(() => {
    pickShown();
  }, []);

  return (
    <Picker
      mode={props.mode}
      display="spinner"
      value={toLocalDate(props)}
      locale={LOCALES[props.language]}
      accessibilityLabel={props.label}
      onValueChange={(_event, date) => pick(props, date)}
    />
  );
}

export const PhoneDateTimePicker = (
  props: DateTimePickerProps,
): ReactElement =>
  Platform.OS === 'ios' ? (
    <IosWheels {...props} />
  ) : (
    <AndroidDialog {...props} />
  );
