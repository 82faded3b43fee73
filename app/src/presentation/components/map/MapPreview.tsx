import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Coordinates } from '../../../domain/device';
import { useServices } from '../../hooks/app/useServices';
import { makeStyles } from '../../theme/theme';

/** A still map around a pin, or nothing in a build without maps. */
export function MapPreview({ at }: { at: Coordinates }): ReactElement | null {
  const { Map } = useServices().device;
  const styles = useStyles();
  if (!Map) return null;
  return (
    <View aria-hidden style={styles.preview}>
      <Map center={at} pin={at} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  preview: {
    height: 132,
    borderRadius: radius.small,
    backgroundColor: colors.surface,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
}));
