import { BuyerScreen } from './BuyerScreen';
import { BuyersScreen } from './BuyersScreen';
import { RecordScreen } from './RecordScreen';
import { VerificationQueueScreen } from './VerificationQueueScreen';

export const adminBuyerScreens = {
  AdminVerificationQueue: VerificationQueueScreen,
  AdminBuyers: BuyersScreen,
  AdminBuyer: BuyerScreen,
  AdminRecord: RecordScreen,
};
