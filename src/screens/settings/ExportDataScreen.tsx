import {
  AppText,
  Banner,
  Button,
  ErrorBanner,
  ListRow,
  RowGroup,
  Screen,
  ScreenIntro,
} from '../../components';
import { useExportAccountData } from '../../hooks/settings/useAccountExport';
import { formatCount, formatFileSize } from '../../utils/numbers';

export function ExportDataScreen() {
  const { mutate: exportData, data: availability, isPending, receivedBytes, error } = useExportAccountData();
  const pendingLabel =
    receivedBytes > 0 ? `${formatFileSize(receivedBytes)} downloaded` : 'Preparing your file';
  return (
    <Screen
      footer={
        <>
          <ErrorBanner error={error} />
          {availability && availability.waitSeconds > 0 && (
            <Banner
              icon="time"
              message={`You can export ${availability.maxExportsPerHour} times an hour. Try again in ${formatCount(Math.ceil(availability.waitSeconds / 60), 'minute')}.`}
            />
          )}
          {isPending && (
            <AppText variant="caption" tone="muted" align="center">
              Keep the app open until your file is ready.
            </AppText>
          )}
          <Button
            label={isPending ? pendingLabel : 'Export my data'}
            icon="download"
            onPress={exportData}
            isLoading={isPending}
          />
        </>
      }
    >
      <ScreenIntro
        title="Your data is yours"
        message="You'll get one ZIP file to save or share. It holds health details, so keep it somewhere private."
      />
      <RowGroup>
        <ListRow
          icon="person"
          title="Profile and plan"
          subtitle="Your answers, targets, meals and subscription"
        />
        <ListRow
          icon="stats-chart"
          iconTone="blue"
          title="Every log"
          subtitle="Food, habits, workouts and check-ins, as spreadsheets in metric units"
        />
        <ListRow
          icon="chatbubbles"
          iconTone="violet"
          title="Conversations"
          subtitle="Messages, coach feedback and your posts"
        />
        <ListRow
          icon="images"
          iconTone="amber"
          title="Photos and videos"
          subtitle="These can be large, so Wi-Fi is best"
        />
      </RowGroup>
    </Screen>
  );
}
