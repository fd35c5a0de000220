import { useNavigation } from '@react-navigation/native';

import { Avatar, ListRow, RowGroup, Screen, SectionHeader } from '../../components';
import { requestSignOut } from '../../hooks/accounts/useAuthSession';
import { useAccount, useIsEnrolledMember } from '../../hooks/useAccount';
import { EmailRow } from '../accounts/email/EmailRow';
import { HabitSettingsRows } from '../habits/HabitSettingsRows';
import { HideWeightSetting } from './HideWeightSetting';
import { UnitsSetting } from './UnitsSetting';

export function SettingsScreen() {
  const navigation = useNavigation();
  const { displayName, email, member } = useAccount();
  const isEnrolledMember = useIsEnrolledMember();

  return (
    <Screen>
      <RowGroup>
        <ListRow
          leading={<Avatar name={displayName} />}
          title={displayName}
          subtitle={email}
          subtitleLines={1}
          onPress={() => navigation.navigate('Profile')}
        />
        {isEnrolledMember && (
          <ListRow
            icon="clipboard"
            title="About you"
            subtitle="Goal, activity, injuries and foods"
            onPress={() => navigation.navigate('EditIntake')}
          />
        )}
        {isEnrolledMember && (
          <ListRow
            icon="people"
            iconTone="amber"
            title="How you cook"
            subtitle="People, time and shopping day"
            onPress={() => navigation.navigate('CookingPreferences')}
          />
        )}
        {isEnrolledMember && (
          <ListRow
            icon="barbell"
            title="Training setup"
            subtitle="Equipment, weights and sore areas"
            onPress={() => navigation.navigate('TrainingSetup')}
          />
        )}
      </RowGroup>

      <SectionHeader title="Preferences" />
      <UnitsSetting />
      {member?.hasIntake && <HideWeightSetting />}
      <RowGroup>
        <ListRow
          icon="notifications"
          iconTone="violet"
          title="Notifications"
          subtitle="On your phone and by email"
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      </RowGroup>
      {isEnrolledMember && <HabitSettingsRows />}

      <SectionHeader title="Account" />
      <RowGroup>
        {member && (
          <ListRow icon="card" title="Subscription" onPress={() => navigation.navigate('Subscription')} />
        )}
        <EmailRow />
        <ListRow
          icon="key"
          iconTone="amber"
          title="Change password"
          onPress={() => navigation.navigate('ChangePassword')}
        />
        {member && (
          <ListRow
            icon="download"
            iconTone="blue"
            title="Export my data"
            onPress={() => navigation.navigate('ExportData')}
          />
        )}
        <ListRow
          icon="help-buoy"
          iconTone="violet"
          title="Help and contact"
          onPress={() => navigation.navigate('Help')}
        />
      </RowGroup>
      <RowGroup>
        <ListRow icon="log-out" iconTone="muted" title="Sign out" trailing={null} onPress={requestSignOut} />
        <ListRow
          icon="trash"
          iconTone="error"
          title="Delete account"
          titleTone="error"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
    </Screen>
  );
}
