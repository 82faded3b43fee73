import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../display/AppText';

interface FigureProps {
  label: string;
  value: string;
  hint?: string;
}

/** A small label over its value. */
export const Figure = memo(function Figure({
  label,
  value,
  hint,
}: FigureProps): ReactElement {
  return (
    <View>
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
      <AppText variant="strong">{value}</AppText>
      {hint ? (
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
});
