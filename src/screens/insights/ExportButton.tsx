import { Button, ErrorBanner } from '../../components';
import { useShareCsv, type CsvExport } from '../../hooks/insights/useInsights';

export function ExportButton({ csvExport }: { csvExport: CsvExport }) {
  const { mutate, error, isPending } = useShareCsv();
  return (
    <>
      <ErrorBanner error={error} />
      <Button
        variant="secondary"
        icon="share-outline"
        label="Export as CSV"
        isLoading={isPending}
        onPress={() => mutate(csvExport)}
      />
    </>
  );
}
