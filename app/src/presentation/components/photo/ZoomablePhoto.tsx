import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { IconButton } from '../controls/IconButton';
import { Row } from '../layout/Stack';
import { RemotePhoto } from './RemotePhoto';
import {
  MAX_SCALE,
  moveZoom,
  WHOLE_PHOTO,
  type Frame,
  type Zoom,
} from './zoom';

const ZOOM_STEP = 2;

interface ZoomablePhotoProps {
  url: string;
  label: string;
  /** Controls on either side of the zoom buttons. */
  before?: ReactNode;
  after?: ReactNode;
}

/** Pinch, drag and double tap, with buttons for those who cannot. */
export function ZoomablePhoto({
  url,
  label,
  before,
  after,
}: ZoomablePhotoProps): ReactElement {
  const { t } = useTranslation();
  const [frame, setFrame] = useState<Frame>({ width: 0, height: 0 });
  const [zoom, setZoom] = useState(WHOLE_PHOTO);
  const [quarterTurns, setQuarterTurns] = useState(0);
  const move = (by: Partial<Zoom>): void =>
    setZoom(from => moveZoom(from, by, frame));

  const gestures = Gesture.Simultaneous(
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) => move({ scale: scaleChange })),
    Gesture.Pan()
      .runOnJS(true)
      .onChange(({ changeX, changeY }) => move({ x: changeX, y: changeY })),
    Gesture.Tap()
      .runOnJS(true)
      .numberOfTaps(2)
      .maxDistance(16)
      .onEnd(() =>
        zoom.scale > 1 ? setZoom(WHOLE_PHOTO) : move({ scale: ZOOM_STEP }),
      ),
  );
  const isSideways = quarterTurns % 2 === 1;
  const placement = {
    width: isSideways ? frame.height : frame.width,
    height: isSideways ? frame.width : frame.height,
    transform: [
      { translateX: zoom.x },
      { translateY: zoom.y },
      { scale: zoom.scale },
      { rotate: `${quarterTurns * 90}deg` },
    ],
  };

  return (
    <>
      <GestureDetector gesture={gestures}>
        <View
          collapsable={false}
          onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
          style={styles.frame}
        >
          <View style={[styles.photo, placement]}>
            <RemotePhoto url={url} label={label} size="full" />
          </View>
        </View>
      </GestureDetector>
      <Row justify="space-evenly">
        {before}
        <IconButton
          icon={ZoomOut}
          label={t('photo.zoomOut')}
          color="onGradient"
          disabled={zoom.scale === 1}
          onPress={() => move({ scale: 1 / ZOOM_STEP })}
        />
        <IconButton
          icon={RotateCw}
          label={t('photo.rotate')}
          color="onGradient"
          onPress={() => setQuarterTurns(quarterTurns + 1)}
        />
        <IconButton
          icon={ZoomIn}
          label={t('photo.zoomIn')}
          color="onGradient"
          disabled={zoom.scale === MAX_SCALE}
          onPress={() => move({ scale: ZOOM_STEP })}
        />
        {after}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  photo: { position: 'absolute' },
});
