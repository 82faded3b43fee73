import { DeletionsScreen } from './DeletionsScreen';
import { EnquiriesScreen } from './EnquiriesScreen';
import { RateScreen } from './RateScreen';

export const adminRequestScreens = {
  AdminDeletions: DeletionsScreen,
  AdminEnquiries: EnquiriesScreen,
  AdminRate: RateScreen,
};
