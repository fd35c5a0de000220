import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Calls `refetch` each time the user returns to the screen, for other users' changes that raise no event. */
export function useRefetchOnFocus(refetch: (options: { cancelRefetch: boolean }) => unknown): void {
  const navigation = useNavigation();
  useEffect(
    () => navigation.addListener('focus', () => refetch({ cancelRefetch: false })),
    [navigation, refetch],
  );
}
