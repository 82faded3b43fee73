import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../theme/theme';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../display/Icon';
import { PhotoViewer } from './PhotoViewer';
import { RemotePhoto } from './RemotePhoto';
import { UploadStatus } from './UploadStatus';

interface PhotoGridProps {
  urls: readonly string[];
  /** For photos that every member may see: their thumbnails are kept on the phone. */
  isPublic?: boolean;
  /** Gives each photo a button that removes it. */
  onRemove?: (url: string) => void;
}

/** Thumbnails, three to a row, that open full screen. */
export function PhotoGrid({
  urls,
  isPublic,
  onRemove,
}: PhotoGridProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  if (urls.length === 0) return null;

  const photos = urls.map((url, index) => ({
    url,
    label: t('photo.position', {
      number: index + 1,
      total: urls.length,
    }),
  }));
  return (
    <View style={styles.grid}>
      {photos.map(({ url, label }, index) => (
        <View key={index} style={styles.cell}>
          <View style={styles.thumbnail}>
            <Touchable
              aria-label={label}
              onPress={() => setOpenIndex(index)}
              style={styles.button}
            >
              <RemotePhoto
                url={url}
                label={label}
                size="thumbnail"
                isPublic={isPublic}
              />
            </Touchable>
            <UploadStatus url={url} />
          </View>
          {onRemove && (
            <Touchable
              aria-label={t('photo.remove', { number: index + 1 })}
              onPress={() => onRemove(url)}
              style={styles.remove}
            >
              <View style={styles.removeDisc}>
                <Icon icon={X} size={16} color="onGradient" />
              </View>
            </Touchable>
          )}
        </View>
      ))}
      {openIndex !== null && (
        <PhotoViewer
          photos={photos}
          startIndex={openIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { width: '33.3%', aspectRatio: 1, padding: space.xs },
  thumbnail: { flex: 1, borderRadius: radius.card, overflow: 'hidden' },
  button: { flex: 1 },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeDisc: {
    padding: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.scrim,
  },
}));
