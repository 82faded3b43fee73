import type { BuyerStatus } from '@kwian/core/contract/members/profile';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Ban from 'lucide-react-native/icons/ban';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../theme/colors';
import { Badge } from '../display/Badge';
import type { IconShape } from '../display/Icon';

export const STATUS_LOOKS: Record<
  BuyerStatus,
  { icon: IconShape; tone: Tone }
> = {
  pending: { icon: Hourglass, tone: 'warning' },
  verified: { icon: BadgeCheck, tone: 'success' },
  rejected: { icon: CircleX, tone: 'danger' },
  suspended: { icon: Ban, tone: 'danger' },
};

export function BuyerStatusBadge({
  status,
}: {
  status: BuyerStatus;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Badge {...STATUS_LOOKS[status]} label={t(`profile.status.${status}`)} />
  );
}
