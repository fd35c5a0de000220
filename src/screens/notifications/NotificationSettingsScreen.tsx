import { useNavigation } from '@react-navigation/native';

import type { NotificationChannel, NotificationSettings } from '../../api/generated';
import {
  AppText,
  Banner,
  QueryView,
  RowGroup,
  Screen,
  SectionHeader,
  SkeletonCards,
  SwitchRow,
} from '../../components';
import {
  useNotificationSettings,
  useSaveNotificationSetting,
} from '../../hooks/notifications/useNotificationSettings';
import { useAccount } from '../../hooks/useAccount';
import { CATEGORY_APPEARANCE } from './categories';
import { PermissionBanner } from './PermissionBanner';

const CHANNEL_LABELS: Record<NotificationChannel, string> = { phone: 'on your phone', email: 'by email' };

export function NotificationSettingsScreen() {
  const navigation = useNavigation();
  const { email, emailStatus, member } = useAccount();
  const query = useNotificationSettings();

  return (
    <Screen onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<SkeletonCards heights={[420, 320]} />}>
        {(settings) => (
          <>
            <SectionHeader title="On your phone" />
            <PermissionBanner showsRefusal />
            <ChannelSwitches settings={settings} channel="phone" />
            <AppText variant="caption" tone="muted">
              Your phone decides when Sorrel may check for news, so these can arrive late. The bell always has
              everything.
            </AppText>

            <SectionHeader title="By email" />
            {emailStatus !== 'confirmed' && (
              <Banner
                icon="mail"
                message="Emails start once your address is confirmed."
                action={{ label: 'Confirm', onPress: () => navigation.navigate('Email') }}
              />
            )}
            <ChannelSwitches settings={settings} channel="email" />
            <AppText variant="caption" tone="muted">
              {`At most one email a day${member ? ', apart from your subscription' : ''}, and never at night. They go to ${email} and never include what was written.`}
            </AppText>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function ChannelSwitches({
  settings,
  channel,
}: {
  settings: NotificationSettings;
  channel: NotificationChannel;
}) {
  const { member } = useAccount();
  const { mutate: saveSetting } = useSaveNotificationSetting();

  return (
    <RowGroup>
      {settings.categories.map(({ category, channels }) => {
        const setting = channels.find((candidate) => candidate.channel === channel);
        // A newer server can list a category that this release does not know.
        if (!setting || !(category in CATEGORY_APPEARANCE)) return null;
        const { icon, tone, title, staffTitle = title, emailSummary } = CATEGORY_APPEARANCE[category];
        const rowTitle = member ? title : staffTitle;
        return (
          <SwitchRow
            key={category}
            title={rowTitle}
            subtitle={channel === 'email' ? emailSummary : undefined}
            switchLabel={`${rowTitle} ${CHANNEL_LABELS[channel]}`}
            icon={icon}
            iconTone={tone}
            value={setting.isEnabled}
            onChange={(isEnabled) => saveSetting({ category, channel, isEnabled })}
          />
        );
      })}
    </RowGroup>
  );
}
