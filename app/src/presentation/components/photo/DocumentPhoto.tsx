import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../theme/theme';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../display/Icon';
import { PhotoViewer, type ViewedPhoto } from './PhotoViewer';
import { RemotePhoto } from './RemotePhoto';
import { UploadStatus } from './UploadStatus';

const ID_CARD_ASPECT = 1.58;

/** A whole document, uncropped and as wide as its parent, that opens full screen. */
export function DocumentPhoto(photo: ViewedPhoto): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isOpen, setOpen] = useState(false);
  return (
    <View style={styles.frame}>
      <Touchable
        aria-label={t('photo.enlarge', { label: photo.label })}
        onPress={() => setOpen(true)}
        style={styles.button}
      >
        <RemotePhoto url={photo.url} label={photo.label} size="full" />
        <View style={styles.enlarge}>
          <Icon icon={Maximize2} size={16} color="onGradient" />
        </View>
      </Touchable>
      <UploadStatus url={photo.url} />
      {isOpen && (
        <PhotoViewer photos={[photo]} onClose={() => setOpen(false)} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  frame: {
    aspectRatio: ID_CARD_ASPECT,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  button: { flex: 1, alignItems: 'flex-end' },
  enlarge: {
    margin: space.sm,
    padding: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.scrim,
  },
}));
