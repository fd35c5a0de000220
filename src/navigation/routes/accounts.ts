import { EmailScreen } from '../../screens/accounts/email/EmailScreen';
import { PasswordResetScreen } from '../../screens/accounts/welcome/PasswordResetScreen';
import { WelcomeScreen } from '../../screens/accounts/welcome/WelcomeScreen';
import { SIGNED_IN_AUDIENCES } from '../audiences';
import { defineScreen } from '../defineRoute';

export const accountsRoutes = {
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
  Email: defineScreen({
    component: EmailScreen,
    title: 'Email',
    path: 'settings/email',
    audiences: SIGNED_IN_AUDIENCES,
  }),
};
