import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { create } from 'zustand';

import { useAccount, useIsEnrolledMember } from '../../hooks/useAccount';

/** Submitting the intake replaces the navigator, so the request to show its result is kept outside it. */
const useIntakeResultStore = create<{ memberId: string | null }>(() => ({ memberId: null }));

export function scheduleIntakeResult(memberId: string): void {
  useIntakeResultStore.setState({ memberId });
}

/** Opens `WelcomeSessionScreen` once, after `scheduleIntakeResult` and as soon as the member is enrolled. */
export function useIntakeResult(): void {
  const navigation = useNavigation();
  const { id } = useAccount();
  const isEnrolledMember = useIsEnrolledMember();
  const isScheduled = useIntakeResultStore((state) => state.memberId === id);

  useEffect(() => {
    if (!isScheduled || !isEnrolledMember) return;
    useIntakeResultStore.setState({ memberId: null });
    navigation.navigate('WelcomeSession');
  }, [isScheduled, isEnrolledMember, navigation]);
}
