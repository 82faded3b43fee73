import type { BuyerFile } from '@kwian/core/contract/admin/buyers';

export interface DecisionSheetProps {
  buyer: BuyerFile;
  /** The revision that the admin has read, which the buyer may since have replaced. */
  revision: number;
  onClose: () => void;
}
