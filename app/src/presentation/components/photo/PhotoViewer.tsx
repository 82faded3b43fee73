import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { makeStyles } from '../../theme/theme';
import { IconButton } from '../controls/IconButton';
import { AppText, MAX_FIXED_FONT_SCALE } from '../display/AppText';
import { Row, Stack } from '../layout/Stack';
import { ScreenModal } from '../overlays/ScreenModal';
import { ZoomablePhoto } from './ZoomablePhoto';

export interface ViewedPhoto {
  url: string;
  label: string;
  /** What to check the picture against, kept in view while zooming. */
  caption?: string;
}

interface PhotoViewerProps {
  photos: readonly ViewedPhoto[];
  startIndex?: number;
  onClose: () => void;
}

/** Full screen, and open for as long as it is mounted. */
export function PhotoViewer({
  photos,
  startIndex = 0,
  onClose,
}: PhotoViewerProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const [index, setIndex] = useState(startIndex);
  const photo = photos[index];
  if (!photo) return null;

  const step = (by: -1 | 1): ReactElement | false =>
    photos.length > 1 && (
      <IconButton
        icon={by < 0 ? ChevronLeft : ChevronRight}
        label={t(by < 0 ? 'photo.previous' : 'photo.next')}
        color="onGradient"
        disabled={!photos[index + by]}
        onPress={() => setIndex(index + by)}
      />
    );

  return (
    <ScreenModal aria-label={photo.label} onRequestClose={onClose}>
      <StatusBar barStyle="light-content" />
      <GestureHandlerRootView style={styles.ground}>
        <SafeAreaProvider>
          <SafeAreaView style={styles.page}>
            <Row align="flex-start">
              <Stack gap="none" fill style={styles.words}>
                <AppText
                  variant="title"
                  color="onGradient"
                  role="heading"
                  maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
                >
                  {photo.label}
                </AppText>
                {photo.caption ? (
                  <AppText
                    color="onGradientMuted"
                    maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
                  >
                    {photo.caption}
                  </AppText>
                ) : null}
              </Stack>
              <IconButton
                icon={X}
                label={t('common.close')}
                color="onGradient"
                onPress={onClose}
              />
            </Row>
            <ZoomablePhoto
              key={index}
              url={photo.url}
              label={photo.label}
              before={step(-1)}
              after={step(1)}
            />
          </SafeAreaView>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ScreenModal>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  ground: { flex: 1, backgroundColor: colors.viewer },
  page: { flex: 1, gap: space.sm, paddingVertical: space.sm },
  words: { paddingTop: space.sm, paddingLeft: space.gutter },
}));
