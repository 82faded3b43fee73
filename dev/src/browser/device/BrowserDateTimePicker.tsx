import type { DateTimePickerProps } from '@kwian/app/src/domain/device';
import { fonts } from '@kwian/app/src/presentation/theme/typography';
import { useEffect, useEffectEvent, type ReactElement } from 'react';

/** Inline, like the iPhone's wheels: what it shows on opening counts as picked. */
export function BrowserDateTimePicker(
  props: DateTimePickerProps,
): ReactElement {
  const pickShown = useEffectEvent(() => props.onPick(props.value));
  useEffect(() => {
    pickShown();
  }, []);

  return (
    <input
      type={props.mode}
      aria-label={props.label}
      defaultValue={props.value}
      onChange={({ target }) => {
        if (target.value) props.onPick(target.value);
      }}
      style={{ height: 44, padding: '0 12px', font: `16px ${fonts.regular}` }}
    />
  );
}
