import { ChangePasswordScreen } from '../../screens/settings/ChangePasswordScreen';
import { DeleteAccountScreen } from '../../screens/settings/DeleteAccountScreen';
import { ExportDataScreen } from '../../screens/settings/ExportDataScreen';
import { HelpScreen } from '../../screens/settings/HelpScreen';
import { ProfileScreen } from '../../screens/settings/ProfileScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { MEMBER_AUDIENCES, SIGNED_IN_AUDIENCES } from '../audiences';
import { defineScreen } from '../defineRoute';

export const settingsRoutes = {
  Profile: defineScreen({
    component: ProfileScreen,
    title: 'Profile',
    path: 'settings/profile',
    audiences: SIGNED_IN_AUDIENCES,
    menuItem: { icon: 'person', order: 10 },
  }),
  Settings: defineScreen({
    component: SettingsScreen,
    title: 'Settings',
    path: 'settings',
    audiences: SIGNED_IN_AUDIENCES,
    menuItem: { icon: 'settings', order: 30 },
  }),
  Help: defineScreen({
    component: HelpScreen,
    title: 'Help',
    path: 'help',
    audiences: SIGNED_IN_AUDIENCES,
    menuItem: { icon: 'help-buoy', order: 40 },
  }),
  ChangePassword: defineScreen({
    component: ChangePasswordScreen,
    title: 'Password',
    path: 'settings/password',
    audiences: SIGNED_IN_AUDIENCES,
  }),
  ExportData: defineScreen({
    component: ExportDataScreen,
    title: 'Export',
    path: 'settings/export',
    audiences: MEMBER_AUDIENCES,
  }),
  DeleteAccount: defineScreen({
    component: DeleteAccountScreen,
    title: 'Delete account',
    path: 'settings/delete-account',
    audiences: SIGNED_IN_AUDIENCES,
  }),
};
