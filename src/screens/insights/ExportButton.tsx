import { Button, ErrorBanner } from '../../components';
import { useShareCsv, type CsvExport } from '../../hooks/insights/useInsights';
import { formatFileSize } from '../../utils/numbers';

export function ExportButton({ csvExport }: { csvExport: CsvExport }) {
  const { mutate, error, isPending, receivedBytes } = useShareCsv();
  return (
    <>
      <ErrorBanner error={error} />
      <Button
        variant="secondary"
        icon="share-outline"
        label={receivedBytes > 0 ? `${formatFileSize(receivedBytes)} downloaded` : 'Export as CSV'}
        isLoading={isPending}
        onPress={() => mutate(csvExport)}
      />
    </>
  );
}
