import { useMutation } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Coordinates } from '../../../domain/device';
import { useServices } from '../../hooks/app/useServices';
import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { Callout } from '../display/Callout';
import { Field, type FieldProps } from '../inputs/Field';
import { Row, Stack } from '../layout/Stack';
import { LocationCard } from './LocationCard';
import { MapPicker } from './MapPicker';

interface LocationFieldProps extends FieldProps {
  value: Coordinates | null;
  onChange: (at: Coordinates | null) => void;
}

/** A pin, dropped on the map or taken from the phone. Either way works without the other. */
export function LocationField({
  value,
  onChange,
  ...field
}: LocationFieldProps): ReactElement {
  const { t } = useTranslation();
  const { Map, locator, system } = useServices().device;
  const [isPicking, setPicking] = useState(false);
  const locating = useMutation({
    mutationFn: () => locator.locate(),
    onSuccess: result => {
      if (result.outcome === 'found') onChange(result.at);
    },
  });
  const outcome = locating.isError ? 'unavailable' : locating.data?.outcome;

  function pin(at: Coordinates): void {
    locating.reset();
    onChange(at);
  }

  return (
    <Field {...field}>
      <Stack gap="sm" role="group" aria-label={field.label}>
        {value && (
          <LocationCard
            title={t('profile.map.pinned')}
            at={value}
            action={
              <IconButton
                icon={X}
                label={t('profile.map.remove')}
                onPress={() => onChange(null)}
              />
            }
          />
        )}
        <Row wrap>
          {Map && (
            <Button
              small
              variant="secondary"
              icon={MapIcon}
              label={t('profile.map.pick')}
              onPress={() => setPicking(true)}
              style={styles.way}
            />
          )}
          <Button
            small
            variant="secondary"
            icon={LocateFixed}
            label={t('profile.map.locate')}
            loading={locating.isPending}
            onPress={locating.mutate}
            style={styles.way}
          />
        </Row>
        {outcome === 'denied' && (
          <Callout
            tone="warning"
            message={t('profile.map.denied')}
            action={{
              label: t('profile.openSettings'),
              onPress: () => void system.openSettings(),
            }}
          />
        )}
        {outcome === 'unavailable' && (
          <Callout tone="warning" message={t('profile.map.unavailable')} />
        )}
      </Stack>
      {Map && isPicking && (
        <MapPicker
          Map={Map}
          start={value}
          onPick={pin}
          onClose={() => setPicking(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ way: { flexGrow: 1 } });
