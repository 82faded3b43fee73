import { AwaitingVerificationScreen } from './AwaitingVerificationScreen';
import { EditProfileScreen } from './EditProfileScreen';

export const profileScreens = {
  AwaitingVerification: AwaitingVerificationScreen,
  EditProfile: EditProfileScreen,
};
