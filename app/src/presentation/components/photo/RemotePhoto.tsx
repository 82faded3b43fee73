import { useQuery } from '@tanstack/react-query';
import ImageOff from 'lucide-react-native/icons/image-off';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/app/useServices';
import { makeStyles, useTheme } from '../../theme/theme';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';

interface RemotePhotoProps {
  /** A path that the server gave. */
  url: string;
  label: string;
  fit?: 'cover' | 'contain';
}

/** Fills its parent. The picture is held in memory only, as it may be somebody's ID. */
export const RemotePhoto = memo(function RemotePhoto({
  url,
  label,
  fit = 'cover',
}: RemotePhotoProps): ReactElement {
  const { t } = useTranslation();
  const { api } = useServices();
  const { colors } = useTheme();
  const styles = useStyles();
  const { data: uri, isLoading } = useQuery({
    queryKey: ['photo', url],
    queryFn: () => api.loadPhoto(url),
    staleTime: 'static',
  });

  if (uri)
    return (
      <Image
        accessible
        aria-label={label}
        source={{ uri }}
        resizeMode={fit}
        style={StyleSheet.absoluteFill}
      />
    );
  return (
    <View style={[StyleSheet.absoluteFill, styles.blank]}>
      {isLoading ? (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.muted}
        />
      ) : (
        <>
          <Icon icon={ImageOff} color="muted" />
          <AppText variant="caption" color="muted" align="center">
            {t('profile.photo.notLoaded')}
          </AppText>
        </>
      )}
    </View>
  );
});

const useStyles = makeStyles(({ colors, space }) => ({
  blank: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xs,
    backgroundColor: colors.surface,
  },
}));
