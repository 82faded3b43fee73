import type { Commodity } from '@kwian/core/contract/common/fields';
import Droplets from 'lucide-react-native/icons/droplets';
import Sprout from 'lucide-react-native/icons/sprout';
import Wheat from 'lucide-react-native/icons/wheat';
import type { ReactElement } from 'react';
import type { IconShape } from './Icon';
import { IconDisc } from './IconDisc';

export const COMMODITY_ICONS: Record<Commodity, IconShape> = {
  rice: Wheat,
  rubber: Droplets,
  other: Sprout,
};

interface CommodityIconProps {
  commodity: Commodity;
  size?: number;
}

export function CommodityIcon({
  commodity,
  size,
}: CommodityIconProps): ReactElement {
  return <IconDisc icon={COMMODITY_ICONS[commodity]} size={size} />;
}
