import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

/** A label above a value that is too long for a DetailRow, such as an address. */
export function DetailBlock({
  label,
  value,
}: {
  label: string;
  value: string;
}): ReactElement {
  return (
    <View>
      <AppText color="muted">{label}</AppText>
      <AppText variant="strong" selectable>
        {value}
      </AppText>
    </View>
  );
}
