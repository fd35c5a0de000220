import { useMutation, type UseMutationOptions } from '@tanstack/react-query';

import { getDeviceKey } from '../../api/authSession';
import {
  changePasswordMutation,
  deleteAccountMutation,
  redeemInvitationMutation,
  requestPasswordResetMutation,
  resetPasswordMutation,
  signInMutation,
  signUpMutation,
} from '../../api/generated/@tanstack/react-query.gen';
import { endAuthSession, startAuthSession } from './useAuthSession';

/** Adds `deviceKey` to the body, by which the server recognizes this phone at a later sign-in or reset. */
function addDeviceKey<Data, Failure, Variables extends { body: { deviceKey?: string } }>({
  mutationFn,
}: UseMutationOptions<Data, Failure, Variables>): UseMutationOptions<Data, Failure, Variables> {
  return {
    mutationFn:
      mutationFn &&
      ((variables, context) =>
        mutationFn({ ...variables, body: { ...variables.body, deviceKey: getDeviceKey() } }, context)),
  };
}

export function useSignIn() {
  return useMutation({ ...addDeviceKey(signInMutation()), onSuccess: startAuthSession });
}

export function useSignUp() {
  return useMutation({ ...addDeviceKey(signUpMutation()), onSuccess: startAuthSession });
}

export function useRedeemInvitation() {
  return useMutation({ ...addDeviceKey(redeemInvitationMutation()), onSuccess: startAuthSession });
}

export function useRequestPasswordReset() {
  return useMutation(requestPasswordResetMutation());
}

export function useResetPassword() {
  return useMutation({ ...addDeviceKey(resetPasswordMutation()), onSuccess: startAuthSession });
}

export function useChangePassword() {
  return useMutation(addDeviceKey(changePasswordMutation()));
}

export function useDeleteAccount() {
  return useMutation({
    ...deleteAccountMutation(),
    meta: { skipsInvalidation: true },
    onSuccess: () => endAuthSession('account_deleted'),
  });
}
