import { AnswerDisputeScreen } from './AnswerDisputeScreen';
import { ExportOrdersScreen } from './ExportOrdersScreen';
import { OrderDetailScreen } from './OrderDetailScreen';
import { RaiseDisputeScreen } from './RaiseDisputeScreen';
import { WeighLoadScreen } from './WeighLoadScreen';

export const orderScreens = {
  OrderDetail: OrderDetailScreen,
  RaiseDispute: RaiseDisputeScreen,
  AnswerDispute: AnswerDisputeScreen,
  WeighLoad: WeighLoadScreen,
  ExportOrders: ExportOrdersScreen,
};
