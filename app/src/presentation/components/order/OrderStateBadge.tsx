import type { Order } from '@kwian/core/contract/orders/orders';
import { formatOrderState } from '@kwian/core/format/orderStates';
import type { OrderState } from '@kwian/core/rules/orders/orderStates';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import Scale from 'lucide-react-native/icons/scale';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { useLanguage } from '../../i18n/i18n';
import type { Tone } from '../../theme/colors';
import { Badge } from '../display/Badge';
import type { IconShape } from '../display/Icon';

export const ORDER_STATE_LOOKS: Record<
  OrderState,
  { tone: Tone; icon: IconShape }
> = {
  awaiting_delivery: { tone: 'info', icon: Clock },
  late: { tone: 'danger', icon: TriangleAlert },
  delivered: { tone: 'warning', icon: Truck },
  disputed: { tone: 'danger', icon: MessageSquareWarning },
  received: { tone: 'success', icon: CircleCheck },
  resolved: { tone: 'neutral', icon: Scale },
};

interface OrderStateBadgeProps {
  state: OrderState;
  cancelledBy?: Order['cancelledBy'];
}

export function OrderStateBadge({
  state,
  cancelledBy = null,
}: OrderStateBadgeProps): ReactElement {
  const { tone, icon } = ORDER_STATE_LOOKS[state];
  return (
    <Badge
      label={formatOrderState({ state, cancelledBy }, useLanguage())}
      tone={tone}
      icon={cancelledBy ? Ban : icon}
    />
  );
}
