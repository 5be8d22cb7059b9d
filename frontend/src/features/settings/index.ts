import { MembersScreen } from './screens/MembersScreen';
import { SettingsScreen } from './screens/SettingsScreen';

export const settingsScreens = { Settings: SettingsScreen, Members: MembersScreen };
