import { AcceptInvitationScreen } from './screens/AcceptInvitationScreen';
import { ConnectServerScreen } from './screens/ConnectServerScreen';
import { ForgotPasswordScreen } from './screens/ForgotPasswordScreen';
import { ResetPasswordScreen } from './screens/ResetPasswordScreen';

export { EmailEntry, NewPasswordEntry, PasswordEntry } from './components/AccountEntries';
export { SoloUploadOutcomeSheet } from './components/SoloUploadOutcomeSheet';
export { WelcomeNavigator } from './components/WelcomeNavigator';
export { FirstSyncScreen } from './screens/FirstSyncScreen';
export { LaunchScreen } from './screens/LaunchScreen';
export { useServerAddress } from './services/useServerAddress';
export { useSignOut } from './services/useSignOut';

export const authScreens = {
  AcceptInvitation: AcceptInvitationScreen,
  ConnectServer: ConnectServerScreen,
  ForgotPassword: ForgotPasswordScreen,
  ResetPassword: ResetPasswordScreen,
};
