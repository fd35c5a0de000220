import { useMutation } from '@tanstack/react-query';

import {
  changePasswordMutation,
  deleteAccountMutation,
  redeemInvitationMutation,
  requestPasswordResetMutation,
  resetPasswordMutation,
  signInMutation,
  signUpMutation,
} from '../api/generated/@tanstack/react-query.gen';
import { endSession, startSession } from './useSession';

export function useSignIn() {
  return useMutation({ ...signInMutation(), onSuccess: startSession });
}

export function useSignUp() {
  return useMutation({ ...signUpMutation(), onSuccess: startSession });
}

export function useRedeemInvitation() {
  return useMutation({ ...redeemInvitationMutation(), onSuccess: startSession });
}

export function useRequestPasswordReset() {
  return useMutation(requestPasswordResetMutation());
}

export function useResetPassword() {
  return useMutation({ ...resetPasswordMutation(), onSuccess: startSession });
}

export function useChangePassword() {
  return useMutation(changePasswordMutation());
}

export function useDeleteAccount() {
  return useMutation({ ...deleteAccountMutation(), onSuccess: endSession });
}
