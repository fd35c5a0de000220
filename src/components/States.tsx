import { StyleSheet } from 'react-native';

import { fonts, spacing, type Tone } from '../theme';
import type { FieldChange } from '../utils/fieldChanges';
import { AppText } from './AppText';
import { Banner } from './Banner';
import { Button } from './Button';
import type { Action } from './Card';
import { useDesignSystem } from './DesignSystemContext';
import { EditConflictBanner } from './EditConflictBanner';
import { IconDisc, type IconName } from './Icon';
import { Stack } from './Stack';
import { useErrorMessage, useOfflineMessage } from './useErrorMessage';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: Action;
}

/** Centers itself in the free space of a screen. Wrap it in a `Card` when it is one section among others. */
export function EmptyState({ icon, tone = 'primary', title, message, action }: EmptyStateProps) {
  return (
    <Stack align="center" justify="center" gap="lg" style={styles.container}>
      <IconDisc name={icon} tone={tone} size={72} />
      <Stack gap="xs">
        <AppText variant="heading" align="center" role="heading" style={styles.title}>
          {title}
        </AppText>
        {message ? (
          <AppText tone="muted" align="center" style={styles.message}>
            {message}
          </AppText>
        ) : null}
      </Stack>
      {action && (
        <Button variant={tone === 'primary' ? 'primary' : 'secondary'} style={styles.action} {...action} />
      )}
    </Stack>
  );
}

export function OfflineState({ onRetry }: { onRetry?: () => void }) {
  const title = useOfflineMessage();
  return (
    <EmptyState
      icon="cloud-offline"
      tone="amber"
      title={title}
      message="It will load once you're back online."
      action={onRetry && { label: 'Retry', onPress: onRetry }}
    />
  );
}

/** Explains a failed request, as `OfflineState` when the server was unreachable. */
export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { getErrorMessage, isOfflineError } = useDesignSystem();
  if (isOfflineError(error)) return <OfflineState onRetry={onRetry} />;
  return (
    <EmptyState
      icon="alert-circle"
      tone="error"
      title="We couldn't load this"
      message={getErrorMessage(error)}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}

interface ErrorBannerProps {
  error: unknown;
  /** From `useEditConflict`. When there are any, they explain `error`. */
  changes?: FieldChange[];
}

/** Explains a failed save inside a form. Renders nothing without an `error`. */
export function ErrorBanner({ error, changes }: ErrorBannerProps) {
  const message = useErrorMessage(error);
  if (!error) return null;
  if (changes?.length) return <EditConflictBanner changes={changes} />;
  return <Banner tone="error" message={message} />;
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: spacing.md },
  title: { fontFamily: fonts.bold },
  message: { maxWidth: 310, fontSize: 15 },
  action: { minWidth: 200 },
});
