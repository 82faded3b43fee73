import { ExportOrdersScreen } from './ExportOrdersScreen';
import { OrderDetailScreen } from './OrderDetailScreen';
import { RaiseDisputeScreen } from './RaiseDisputeScreen';

export const orderScreens = {
  OrderDetail: OrderDetailScreen,
  RaiseDispute: RaiseDisputeScreen,
  ExportOrders: ExportOrdersScreen,
};
