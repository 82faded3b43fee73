import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement, ReactNode } from 'react';
import type { Coordinates } from '../../../domain/device';
import { AppText } from '../display/AppText';
import { IconDisc } from '../display/IconDisc';
import { Card } from '../layout/Card';
import { Row, Stack } from '../layout/Stack';
import { formatCoordinates } from './coordinates';
import { MapPreview } from './MapPreview';

interface LocationCardProps {
  title: string;
  /** An address or a province. Without one, the pin's coordinates show. */
  subtitle?: string;
  at: Coordinates | null;
  /** Sits opposite the title. */
  action?: ReactNode;
  children?: ReactNode;
}

/** A named place with its map pin. The words stand alone where there is no pin or no map. */
export function LocationCard({
  title,
  subtitle,
  at,
  action,
  children,
}: LocationCardProps): ReactElement {
  const where = subtitle ?? (at && formatCoordinates(at));
  return (
    <Card>
      <Row gap="md">
        <IconDisc icon={MapPin} />
        <Stack gap="none" fill>
          <AppText variant="strong">{title}</AppText>
          {where ? (
            <AppText variant="caption" color="muted" selectable>
              {where}
            </AppText>
          ) : null}
        </Stack>
        {action}
      </Row>
      {at && <MapPreview at={at} />}
      {children}
    </Card>
  );
}
