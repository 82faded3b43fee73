import { useQuery, useQueryClient } from '@tanstack/react-query';
import ImageOff from 'lucide-react-native/icons/image-off';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import type { PhotoSize } from '../../../domain/api';
import { useServices } from '../../hooks/app/useServices';
import { loadCachedThumbnail } from '../../photos/thumbnailCache';
import { useOutboxState } from '../../photos/usePhotos';
import { makeStyles, useTheme } from '../../theme/theme';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';

interface RemotePhotoProps {
  /** The photo's path on the server. */
  url: string;
  label: string;
  size: PhotoSize;
  /** Keeps a thumbnail on the phone. Any other photo is held in memory only, as it may be somebody's ID. */
  isPublic?: boolean;
}

/** Fills its parent. A photo of an unsent form is shown from the phone's own copy. */
export const RemotePhoto = memo(function RemotePhoto({
  url,
  label,
  size,
  isPublic,
}: RemotePhotoProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const client = useQueryClient();
  const { colors } = useTheme();
  const styles = useStyles();
  const localUri = useOutboxState(photos => photos[url]?.uri);
  const { data: loadedUri, isFetching } = useQuery<string>({
    queryKey: ['photo', url, size],
    queryFn: ({ signal }) =>
      isPublic && size === 'thumbnail'
        ? loadCachedThumbnail(services, url, signal)
        : services.api.loadPhoto(url, size, signal),
    // A full photo can take a minute on a weak link.
    placeholderData: () =>
      client.getQueryData<string>(['photo', url, 'thumbnail']),
    enabled: !localUri,
    staleTime: 'static',
    networkMode: isPublic ? 'offlineFirst' : 'online',
  });

  const uri = localUri ?? loadedUri;
  return (
    <View style={[StyleSheet.absoluteFill, styles.frame, !uri && styles.blank]}>
      {uri ? (
        <Image
          accessible
          aria-label={label}
          source={{ uri }}
          resizeMode={size === 'full' ? 'contain' : 'cover'}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {isFetching && (
        <View style={styles.spinner}>
          <ActivityIndicator
            aria-label={t('common.loading')}
            color={colors.muted}
          />
        </View>
      )}
      {!uri && !isFetching && (
        <>
          <Icon icon={ImageOff} color="muted" />
          <AppText variant="caption" color="muted" align="center">
            {t('photo.notLoaded')}
          </AppText>
        </>
      )}
    </View>
  );
});

const useStyles = makeStyles(({ colors, space, radius }) => ({
  frame: { alignItems: 'center', justifyContent: 'center' },
  blank: { padding: space.xs, backgroundColor: colors.surface },
  spinner: {
    padding: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
}));
