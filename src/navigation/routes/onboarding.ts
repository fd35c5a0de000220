import { EditIntakeScreen } from '../../screens/onboarding/EditIntakeScreen';
import { IntakeScreen } from '../../screens/onboarding/IntakeScreen';
import { WelcomeSessionScreen } from '../../screens/onboarding/WelcomeSessionScreen';
import { defineScreen } from '../defineRoute';

export const onboardingRoutes = {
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
};
