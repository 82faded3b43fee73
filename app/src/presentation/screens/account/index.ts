import { ChangeEmailScreen } from './ChangeEmailScreen';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { DataDeletionScreen } from './DataDeletionScreen';
import { EmailScreen } from './EmailScreen';

export const accountScreens = {
  Email: EmailScreen,
  ChangeEmail: ChangeEmailScreen,
  ChangePassword: ChangePasswordScreen,
  DataDeletion: DataDeletionScreen,
};
