import { useMutation, type UseMutationOptions } from '@tanstack/react-query';
import { useRef } from 'react';

import { getProblemCode, isOfflineError } from '../../api/apiProblem';
import { getDeviceKey } from '../../api/authSession';
import { changePassword } from '../../api/generated';
import {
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

/** An attempt without a response may have been applied, in which case its `newPassword` is the current one. */
export function useChangePassword() {
  const unconfirmedPassword = useRef<string>(undefined);
  return useMutation({
    async mutationFn({ currentPassword, newPassword }: { currentPassword: string; newPassword: string }) {
      const sendChange = (password: string) =>
        changePassword({ body: { currentPassword: password, newPassword, deviceKey: getDeviceKey() } });
      await sendChange(currentPassword).catch((error: unknown) => {
        if (getProblemCode(error) !== 'invalid_credentials' || !unconfirmedPassword.current) throw error;
        return sendChange(unconfirmedPassword.current);
      });
    },
    onError(error, { newPassword }) {
      if (isOfflineError(error)) unconfirmedPassword.current = newPassword;
    },
  });
}

export function useDeleteAccount() {
  return useMutation({
    ...deleteAccountMutation(),
    meta: { skipsInvalidation: true },
    onSuccess: () => endAuthSession('account_deleted'),
  });
}
