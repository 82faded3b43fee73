import { AdminOrderScreen } from './AdminOrderScreen';
import { AdminOrdersScreen } from './AdminOrdersScreen';
import { DecideDisputeScreen } from './DecideDisputeScreen';
import { DisputesScreen } from './DisputesScreen';

export const adminDisputeScreens = {
  AdminDisputes: DisputesScreen,
  AdminOrders: AdminOrdersScreen,
  AdminOrder: AdminOrderScreen,
  DecideDispute: DecideDisputeScreen,
};
