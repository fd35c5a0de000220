import { Button, Card, CardHeader, ErrorBanner, showToast } from '../../../components';
import { useLoadStarterLibrary, useMissingStarterItemCount } from '../../../hooks/training/useContentItems';

/** Renders nothing once the starter library is loaded. */
export function StarterLibraryCard() {
  const { data: missingCount } = useMissingStarterItemCount();
  const loadLibrary = useLoadStarterLibrary();
  if (!missingCount) return null;

  return (
    <Card>
      <CardHeader
        title="Starter library"
        subtitle={`${missingCount} guided sessions, with programs. No video needed, and yours to edit.`}
      />
      <ErrorBanner error={loadLibrary.error} />
      <Button
        label="Load the starter library"
        variant="secondary"
        size="small"
        isLoading={loadLibrary.isPending}
        onPress={() => loadLibrary.mutate({}, { onSuccess: () => showToast('Added to the Library') })}
      />
    </Card>
  );
}
