import { DeleteAccountScreen } from '../../screens/account/DeleteAccountScreen';
import { EditProfileScreen } from '../../screens/account/EditProfileScreen';
import { CodeScreen } from '../../screens/auth/CodeScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import { BusinessPickerScreen } from '../../screens/businesses/BusinessPickerScreen';
import { HomeScreen } from '../../screens/home/HomeScreen';
import { InboxScreen } from '../../screens/notifications/InboxScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';

/** @type {import('./screenGroups').ScreenGroups} */
export const accountScreens = {
  signedOut: { SignIn: SignInScreen, Code: CodeScreen },
  user: {
    BusinessPicker: BusinessPickerScreen,
    AccountSettings: SettingsScreen,
    Profile: EditProfileScreen,
    Inbox: InboxScreen,
    DeleteAccount: DeleteAccountScreen,
  },
  tabs: { Home: HomeScreen, Settings: SettingsScreen },
};
