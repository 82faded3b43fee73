import { ChangePasswordScreen } from './ChangePasswordScreen';
import { DataDeletionScreen } from './DataDeletionScreen';

export const accountScreens = {
  ChangePassword: ChangePasswordScreen,
  DataDeletion: DataDeletionScreen,
};
