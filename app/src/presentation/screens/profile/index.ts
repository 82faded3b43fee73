import { AwaitingVerificationScreen } from './AwaitingVerificationScreen';
import { EditProfileScreen } from './EditProfileScreen';
import { NewTermsScreen } from './NewTermsScreen';

export const profileScreens = {
  AwaitingVerification: AwaitingVerificationScreen,
  EditProfile: EditProfileScreen,
  NewTerms: NewTermsScreen,
};
