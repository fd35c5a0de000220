import { useNavigation } from '@react-navigation/native';

import { useAccount } from '../../../hooks/useAccount';

/** Opens the member's view of a submission, or the review screen for staff. */
export function useOpenSubmission() {
  const navigation = useNavigation();
  const { role } = useAccount();
  return (submissionId: string) =>
    navigation.navigate(role === 'member' ? 'Submission' : 'Review', { submissionId });
}
