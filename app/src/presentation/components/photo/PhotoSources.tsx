import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../theme/theme';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { IconDisc } from '../display/IconDisc';
import type { PhotoPicker } from './usePhotoPicker';

const SOURCES = [
  { source: 'camera', icon: Camera },
  { source: 'gallery', icon: Images },
] as const;

/** A dashed tile that offers the camera and the gallery. */
export function PhotoSources({
  picker,
}: {
  picker: PhotoPicker;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      {SOURCES.map(({ source, icon }) => (
        <Touchable
          key={source}
          onPress={() => picker.pick(source)}
          style={styles.half}
        >
          <IconDisc icon={icon} />
          <AppText variant="label" color="label" align="center">
            {t(`photo.${source}.pick`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  tile: {
    flexDirection: 'row',
    minHeight: 104,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: radius.card,
  },
  half: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.sm,
  },
}));
