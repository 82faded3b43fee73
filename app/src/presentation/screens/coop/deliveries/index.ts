import { MarkDeliveredScreen } from './MarkDeliveredScreen';
import { RecordLoadScreen } from './RecordLoadScreen';

export const deliveryScreens = {
  MarkDelivered: MarkDeliveredScreen,
  RecordLoad: RecordLoadScreen,
};
