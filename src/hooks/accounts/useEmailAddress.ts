import { useMutation, useQueryClient } from '@tanstack/react-query';

import {
  confirmEmailMutation,
  getCurrentUserQueryKey,
  requestConfirmationCodeMutation,
} from '../../api/generated/@tanstack/react-query.gen';

export function useRequestConfirmationCode() {
  const queryClient = useQueryClient();
  return useMutation({
    ...requestConfirmationCodeMutation(),
    meta: { skipsInvalidation: true },
    onSuccess: (account) => queryClient.setQueryData(getCurrentUserQueryKey(), account),
  });
}

/** The updated account can unmount the caller, after which the callbacks of `mutate` do not run; `onConfirmed` does. */
export function useConfirmEmail(onConfirmed: () => void) {
  const queryClient = useQueryClient();
  return useMutation({
    ...confirmEmailMutation(),
    meta: { skipsInvalidation: true },
    onSuccess(account) {
      queryClient.setQueryData(getCurrentUserQueryKey(), account);
      onConfirmed();
    },
  });
}
