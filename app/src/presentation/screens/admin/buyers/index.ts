import { AuditLogScreen } from './AuditLogScreen';
import { BuyerScreen } from './BuyerScreen';
import { BuyersScreen } from './BuyersScreen';
import { VerificationQueueScreen } from './VerificationQueueScreen';

export const adminBuyerScreens = {
  AdminVerificationQueue: VerificationQueueScreen,
  AdminBuyers: BuyersScreen,
  AdminBuyer: BuyerScreen,
  AdminAuditLog: AuditLogScreen,
};
