import { DecideDisputeScreen } from './DecideDisputeScreen';
import { DisputeScreen } from './DisputeScreen';
import { DisputesScreen } from './DisputesScreen';

export const adminDisputeScreens = {
  AdminDisputes: DisputesScreen,
  AdminDispute: DisputeScreen,
  DecideDispute: DecideDisputeScreen,
};
