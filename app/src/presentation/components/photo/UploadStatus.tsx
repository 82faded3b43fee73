import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOutboxState } from '../../photos/usePhotos';
import { makeStyles, useTheme } from '../../theme/theme';
import { AppText, MAX_FIXED_FONT_SCALE } from '../display/AppText';

/** A strip along the bottom of a photo that has not reached the server. */
export function UploadStatus({ url }: { url: string }): ReactElement | null {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const styles = useStyles();
  const photo = useOutboxState(photos => photos[url]);
  if (!photo || photo.status === 'uploaded') return null;

  const { status, percent } = photo;
  const tone = status === 'failed' ? 'danger' : 'info';
  return (
    <View style={[styles.strip, { backgroundColor: tones[tone].fill }]}>
      {status === 'uploading' && (
        <View style={[styles.bar, { width: `${percent}%` }]} />
      )}
      <AppText
        variant="caption"
        tone={tone}
        align="center"
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
      >
        {t(`photo.status.${status}`, { percent })}
      </AppText>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  strip: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    paddingVertical: space.xs,
    pointerEvents: 'none',
  },
  bar: {
    position: 'absolute',
    top: 0,
    height: 3,
    backgroundColor: colors.primary,
  },
}));
