import { EmailScreen } from '../../screens/accounts/email/EmailScreen';
import { EditIntakeScreen } from '../../screens/onboarding/EditIntakeScreen';
import { IntakeScreen } from '../../screens/onboarding/IntakeScreen';
import { WelcomeSessionScreen } from '../../screens/onboarding/WelcomeSessionScreen';
import { NotificationsScreen } from '../../screens/notifications/NotificationsScreen';
import { ChangePasswordScreen } from '../../screens/settings/ChangePasswordScreen';
import { DeleteAccountScreen } from '../../screens/settings/DeleteAccountScreen';
import { ExportDataScreen } from '../../screens/settings/ExportDataScreen';
import { HelpScreen } from '../../screens/settings/HelpScreen';
import { ProfileScreen } from '../../screens/settings/ProfileScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { PasswordResetScreen } from '../../screens/accounts/welcome/PasswordResetScreen';
import { WelcomeScreen } from '../../screens/accounts/welcome/WelcomeScreen';
import { MEMBER_AUDIENCES, SIGNED_IN_AUDIENCES } from '../audiences';
import { defineScreen } from '../defineRoute';

export const accountRoutes = {
  Welcome: defineScreen({
    component: WelcomeScreen,
    title: 'Welcome',
    path: 'welcome',
    audiences: ['signedOut'],
    initialFor: ['signedOut'],
    options: { headerShown: false },
  }),
  PasswordReset: defineScreen({
    component: PasswordResetScreen,
    title: 'Reset password',
    path: 'password-reset',
    audiences: ['signedOut'],
  }),
  Intake: defineScreen({
    component: IntakeScreen,
    title: 'About you',
    path: 'intake',
    audiences: ['intake'],
    initialFor: ['intake'],
  }),
  WelcomeSession: defineScreen({
    component: WelcomeSessionScreen,
    title: 'Welcome session',
    path: 'welcome-session',
    audiences: ['member'],
  }),
  EditIntake: defineScreen({
    component: EditIntakeScreen,
    title: 'About you',
    path: 'settings/intake',
    audiences: ['member'],
  }),
  Notifications: defineScreen({
    component: NotificationsScreen,
    title: 'Notifications',
    path: 'notifications',
    audiences: SIGNED_IN_AUDIENCES,
  }),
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
  Email: defineScreen({
    component: EmailScreen,
    title: 'Email',
    path: 'settings/email',
    audiences: SIGNED_IN_AUDIENCES,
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
