import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useAccount, useUpdateAccount } from '../../../hooks/useAccount';
import { useIsOffline } from '../../../stores/connectivity';

/** Opens Email once for an account whose `isEmailPromptDue` is set. The server records it, for every device. */
export function useEmailPrompt(): void {
  const navigation = useNavigation();
  const { isEmailPromptDue } = useAccount();
  const { mutate: updateAccount } = useUpdateAccount();
  const isOffline = useIsOffline();
  const hasPrompted = useRef(false);

  useEffect(() => {
    if (!isEmailPromptDue || isOffline || hasPrompted.current) return;
    hasPrompted.current = true;
    updateAccount({ body: { isEmailPromptDue: false } }, { onSuccess: () => navigation.navigate('Email') });
  }, [isEmailPromptDue, isOffline, navigation, updateAccount]);
}
