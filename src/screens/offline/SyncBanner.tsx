import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Banner, Stack } from '../../components';
import { usePendingLogCount, useSetAsideLogCount } from '../../hooks/useLogs';
import { useIsOffline } from '../../stores/connectivity';
import { spacing } from '../../theme';
import { formatCount } from '../../utils/numbers';

/** Reports the offline state with the count of pending logs, or else the logs that are set aside. */
export function SyncBanner() {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const pendingCount = usePendingLogCount();
  const setAsideCount = useSetAsideLogCount();
  if (!isOffline && setAsideCount === 0) return null;

  const action = { label: 'View', onPress: () => navigation.navigate('UnsentLogs') };
  return (
    <Stack style={styles.container}>
      {isOffline ? (
        <Banner
          icon="cloud-offline"
          title="You're offline."
          message={pendingCount > 0 ? `${formatCount(pendingCount, 'log')} will sync later.` : undefined}
          action={pendingCount + setAsideCount > 0 ? action : undefined}
        />
      ) : (
        <Banner
          tone="error"
          title={`${formatCount(setAsideCount, 'log')} couldn't be saved.`}
          action={action}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
});
