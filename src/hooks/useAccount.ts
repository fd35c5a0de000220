import { useMutation, useQueryClient } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';
import { createContext, use } from 'react';

import type { CurrentUser } from '../api/generated';
import {
  getCurrentUserQueryKey,
  updateCurrentUserMutation,
} from '../api/generated/@tanstack/react-query.gen';
import { useIsOffline } from '../stores/connectivity';
import { useOnForeground } from './useOnForeground';

/** The response of `getCurrentUser`, or null when signed out. */
export const AccountContext = createContext<CurrentUser | null>(null);

/** The signed-in user. For a member, `id` is the `memberId` path parameter. */
export function useAccount(): CurrentUser {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount requires a signed-in account');
  return account;
}

/** True for a member with access and a submitted intake. */
export function isEnrolledMember({ member }: CurrentUser): boolean {
  return (
    member !== null && member.hasIntake && (member.status === 'onboarding' || member.status === 'active')
  );
}

export function useIsEnrolledMember(): boolean {
  return isEnrolledMember(useAccount());
}

/**
 * True when the signed-in member hides body weight; always false for staff. Whatever shows a body weight, its
 * change or its direction must check it, in accessibility labels and charts too.
 */
export function useIsWeightHidden(): boolean {
  return useAccount().member?.isWeightHidden ?? false;
}

export function useIsLeadOrAdmin(): boolean {
  const { role } = useAccount();
  return role === 'lead' || role === 'admin';
}

export function useUpdateAccount() {
  const queryClient = useQueryClient();
  return useMutation({
    ...updateCurrentUserMutation(),
    meta: { skipsInvalidation: true },
    onSuccess: (account) => queryClient.setQueryData(getCurrentUserQueryKey(), account),
  });
}

/** The phone's time zone, if it differs from the account's. */
export function findNewTimezone(account: CurrentUser): string | undefined {
  const timezone = getCalendars()[0].timeZone;
  return timezone && timezone !== account.timezone ? timezone : undefined;
}

/** Keeps the account's time zone equal to the phone's. */
export function useTimezoneSync(): void {
  const account = useAccount();
  const { mutate: updateAccount } = useUpdateAccount();

  useOnForeground(() => {
    const timezone = findNewTimezone(account);
    if (timezone) updateAccount({ body: { timezone } });
  }, !useIsOffline());
}
