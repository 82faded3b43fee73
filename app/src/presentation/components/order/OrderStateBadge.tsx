import { ORDER_STATE_NAMES } from '@kwian/core/format/orderStates';
import type { OrderState } from '@kwian/core/rules/orders/orderStates';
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

export function OrderStateBadge({
  state,
}: {
  state: OrderState;
}): ReactElement {
  return (
    <Badge
      label={ORDER_STATE_NAMES[state][useLanguage()]}
      {...ORDER_STATE_LOOKS[state]}
    />
  );
}
