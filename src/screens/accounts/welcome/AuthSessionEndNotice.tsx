import type { ComponentProps } from 'react';

import { Banner } from '../../../components';
import { useAuthSessionStore, type AuthSessionEndReason } from '../../../stores/authSession';

const NOTICES: Record<AuthSessionEndReason, ComponentProps<typeof Banner>> = {
  password_changed: {
    icon: 'key',
    title: 'Your password was changed,',
    message: "so you were signed out here. If that wasn't you, reset it below.",
  },
  account_deleted: {
    icon: 'checkmark-circle',
    tone: 'primary',
    title: 'Your account has been deleted.',
    message: 'Thank you for your time with Sorrel.',
  },
  expired: {
    icon: 'time',
    tone: 'blue',
    title: 'Your sign-in has expired.',
    message: 'Sign in to carry on.',
  },
};

/** Shows why the auth session ended. Renders nothing after a sign-out. */
export function AuthSessionEndNotice() {
  const endReason = useAuthSessionStore((state) => state.endReason);
  return endReason && <Banner {...NOTICES[endReason]} />;
}
