import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Banner, Touchable } from '../../../components';
import { usePendingLogCount, useDeadLetteredLogCount } from '../../../hooks/useLogs';
import { useIsOffline } from '../../../stores/connectivity';
import { spacing } from '../../../theme';
import { formatCount } from '../../../utils/numbers';

/** Reports the offline state with the count of pending logs, or else the dead-lettered logs. */
export function SyncBanner() {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const pendingCount = usePendingLogCount();
  const deadLetteredCount = useDeadLetteredLogCount();
  if (!isOffline && deadLetteredCount === 0) return null;

  const hasUnsentLogs = pendingCount + deadLetteredCount > 0;
  const banner = isOffline ? (
    <Banner
      icon="cloud-offline"
      title="You're offline."
      message={pendingCount > 0 ? `${formatCount(pendingCount, 'log')} will sync later.` : undefined}
    />
  ) : (
    <Banner
      tone="error"
      title={`${formatCount(deadLetteredCount, 'log')} didn't save.`}
      message="Tap to review."
    />
  );

  return hasUnsentLogs ? (
    <Touchable
      accessibilityHint="Opens your unsent logs"
      onPress={() => navigation.navigate('UnsentLogs')}
      style={styles.container}
    >
      {banner}
    </Touchable>
  ) : (
    <View style={styles.container}>{banner}</View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
});
