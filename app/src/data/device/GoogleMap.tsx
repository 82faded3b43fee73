import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, {
  Marker,
  PROVIDER_GOOGLE,
  type LatLng,
} from 'react-native-maps';
import type { Coordinates, MapProps } from '../../domain/device';

// About two kilometres across.
const SPAN = { latitudeDelta: 0.02, longitudeDelta: 0.02 };

const toLatLng = ({ lat, lng }: Coordinates): LatLng => ({
  latitude: lat,
  longitude: lng,
});

/** Mounting it in a build without a Maps key crashes the app. */
export function GoogleMap(props: MapProps): ReactElement {
  const { center, pin } = props;
  const isMovable = props.onPin !== undefined;

  function dropPin(event: { nativeEvent: { coordinate: LatLng } }): void {
    const { latitude, longitude } = event.nativeEvent.coordinate;
    props.onPin?.({ lat: latitude, lng: longitude });
  }

  return (
    <View
      style={StyleSheet.absoluteFill}
      pointerEvents={isMovable ? 'auto' : 'none'}
    >
      <MapView
        key={`${center.lat},${center.lng}`}
        provider={PROVIDER_GOOGLE}
        style={StyleSheet.absoluteFill}
        initialRegion={{ ...toLatLng(center), ...SPAN }}
        liteMode={!isMovable}
        toolbarEnabled={false}
        rotateEnabled={false}
        pitchEnabled={false}
        onPress={dropPin}
        onPoiClick={dropPin}
      >
        {pin && (
          <Marker
            coordinate={toLatLng(pin)}
            draggable={isMovable}
            onDragEnd={dropPin}
          />
        )}
      </MapView>
    </View>
  );
}
