import { AnswerDisputeScreen } from './AnswerDisputeScreen';
import { MarkDeliveredScreen } from './MarkDeliveredScreen';

export const deliveryScreens = {
  MarkDelivered: MarkDeliveredScreen,
  AnswerDispute: AnswerDisputeScreen,
};
