import type { FormField, HtmlDocument } from '../../domain/notifications/html.js';
import type { ProblemCode } from '../../problems/index.js';
import { newPasswordSchema } from '../../schemas/accounts/accounts.js';

const STAFF_HANDOVER_MESSAGE = 'You still coach members or host sessions. Hand them over in the app first.';

const PROBLEM_MESSAGES: Partial<Record<ProblemCode, string>> = {
  coach_has_members: STAFF_HANDOVER_MESSAGE,
  code_expired: 'That code has expired. Ask for a new one.',
  code_used: 'That code has already been used. Ask for a new one.',
  email_unconfirmed:
    "This address was never confirmed, so a code can't open its account. Please write to our support.",
  invalid_credentials: "That email or password isn't right.",
  invalid_request: 'Check what you entered, and try again.',
  invalid_reset_code: "That code isn't right. Check your latest email.",
  last_admin: "You're the only admin. Make someone else an admin first.",
  long_code_required: 'Too many wrong codes were tried. Enter the long code from the same email instead.',
  rate_limited: 'Too many tries. Please wait a while, then try again.',
  staff_hosts_sessions: STAFF_HANDOVER_MESSAGE,
};

export const getProblemMessage = (code: ProblemCode) =>
  PROBLEM_MESSAGES[code] ?? 'Something went wrong on our side. Please try again.';

export interface FormState {
  email?: string;
  shouldErasePosts?: boolean;
  error?: string;
}

const createEmailField = (value?: string): FormField => ({
  type: 'email',
  name: 'email',
  label: 'Email',
  autocomplete: 'username',
  value,
});

const BILLING_NOTE =
  "This doesn't cancel a subscription. The App Store or Google Play keeps billing you until you cancel there.";

// Form actions and links are relative, so that the pages also work behind a proxy with a path prefix.

export const createDeletionPage = ({ email, shouldErasePosts, error }: FormState): HtmlDocument => ({
  heading: 'Delete your Sorrel account',
  paragraphs: [
    "Your profile, logs, health data, messages, photos and videos will be deleted for good. This can't be undone.",
    BILLING_NOTE,
  ],
  form: {
    action: 'account-deletion',
    error,
    fields: [
      createEmailField(email),
      { type: 'password', name: 'password', label: 'Password', autocomplete: 'current-password' },
      {
        type: 'checkbox',
        name: 'shouldErasePosts',
        label: 'Erase my community posts too. Otherwise they stay, shown as “Deleted member”.',
        isChecked: shouldErasePosts,
      },
    ],
    submitLabel: 'Delete for good',
    isDestructive: true,
  },
  footer: { text: 'Forgot your password?', link: { label: 'Reset it', url: 'reset-code' } },
});

export const DELETED_PAGE: HtmlDocument = {
  heading: 'Your account is deleted',
  paragraphs: ['Thank you for the time you spent with us.', BILLING_NOTE],
};

export const createCodeRequestPage = ({ email, error }: FormState): HtmlDocument => ({
  heading: 'Reset your password',
  paragraphs: ["We'll email you a code. With a new password, you can then delete your account."],
  form: { action: 'reset-code', error, fields: [createEmailField(email)], submitLabel: 'Email me a code' },
  footer: { text: 'Remember it?', link: { label: 'Go back', url: 'account-deletion' } },
});

export const createNewPasswordPage = ({ email, error }: FormState): HtmlDocument => ({
  heading: 'Check your email',
  paragraphs: ['If that address has an account, a code is on its way.'],
  form: {
    action: 'new-password',
    error,
    fields: [
      createEmailField(email),
      { type: 'text', name: 'code', label: 'Code', autocomplete: 'one-time-code' },
      {
        type: 'password',
        name: 'password',
        label: `New password, at least ${newPasswordSchema.minLength} characters`,
        autocomplete: 'new-password',
      },
    ],
    submitLabel: 'Continue',
  },
  footer: { text: 'No email?', link: { label: 'Ask for a new code', url: 'reset-code' } },
});
