import { useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Coordinates, MapProps } from '../../../domain/device';
import { Button } from '../controls/Button';
import { AppText } from '../display/AppText';
import { Screen } from '../layout/Screen';
import { ScreenModal } from '../overlays/ScreenModal';
import { formatCoordinates } from './coordinates';

const BANGKOK: Coordinates = { lat: 13.7563, lng: 100.5018 };

interface MapPickerProps {
  Map: ComponentType<MapProps>;
  start: Coordinates | null;
  onPick: (at: Coordinates) => void;
  onClose: () => void;
}

/** A full-screen map to drop a pin on. Open for as long as it is mounted. */
export function MapPicker({
  Map,
  start,
  onPick,
  onClose,
}: MapPickerProps): ReactElement {
  const { t } = useTranslation();
  const [pin, setPin] = useState(start);
  const title = t('profile.map.pick');

  function confirm(): void {
    if (pin) onPick(pin);
    onClose();
  }

  return (
    <ScreenModal aria-label={title} onRequestClose={onClose}>
      <SafeAreaProvider>
        <Screen
          title={title}
          onBack={onClose}
          scroll={false}
          footer={
            <>
              <AppText color="muted" align="center" aria-live="polite">
                {pin ? formatCoordinates(pin) : t('profile.map.tapToPin')}
              </AppText>
              <Button
                label={t('profile.map.confirm')}
                disabled={!pin}
                onPress={confirm}
              />
            </>
          }
        >
          <Map center={start ?? BANGKOK} pin={pin} onPin={setPin} />
        </Screen>
      </SafeAreaProvider>
    </ScreenModal>
  );
}
