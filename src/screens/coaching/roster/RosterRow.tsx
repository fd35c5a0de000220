import { StyleSheet, View } from 'react-native';

import type { RosterMember } from '../../../api/generated';
import { AppText, Avatar, CountBadge, ProgressRing, Stack, Touchable } from '../../../components';
import { useAccount } from '../../../hooks/useAccount';
import { spacing } from '../../../theme';
import { getFirstName } from '../../../utils/names';
import { formatCount } from '../../../utils/numbers';
import {
  describeLatestLog,
  describeNeed,
  formatAdherence,
  getAdherenceTone,
  NEED_STYLES,
} from './needLabels';

function describeOnboarding({ hasIntake, coach, needs }: RosterMember): string {
  if (!hasIntake) return 'Filling in her intake';
  if (!coach) return 'On the waitlist';
  return needs.some(({ reason }) => reason === 'plan_to_confirm')
    ? 'New member'
    : 'Starts after her welcome session';
}

export function RosterRow({ member, onPress }: { member: RosterMember; onPress: () => void }) {
  const account = useAccount();
  const { displayName, coach, needs, latestLog, adherencePercent, unreadMessageCount } = member;
  const fallback = member.status === 'onboarding' ? describeOnboarding(member) : null;
  const activity = latestLog ? describeLatestLog(latestLog, account.units) : fallback;
  const coachLabel = coach && coach.id !== account.id ? `with ${getFirstName(coach.displayName)}` : null;
  const [topNeed, ...otherNeeds] = needs;
  const accessibilityLabel = [
    displayName,
    ...needs.map(describeNeed),
    unreadMessageCount > 0 && formatCount(unreadMessageCount, 'unread message'),
    coachLabel,
    activity,
    adherencePercent !== null && `${adherencePercent}% adherence`,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.row}>
      <View>
        <Avatar name={displayName} size={42} />
        <CountBadge count={unreadMessageCount} style={styles.badge} />
      </View>
      <Stack flex gap={1}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {displayName}
          {coachLabel && <AppText variant="small" tone="muted">{`  ${coachLabel}`}</AppText>}
        </AppText>
        {topNeed && (
          <AppText variant="caption" tone={NEED_STYLES[topNeed.reason].tone}>
            {describeNeed(topNeed)}
            {otherNeeds.length > 0 && (
              <AppText variant="caption" tone="muted">{`\u00a0+${otherNeeds.length}`}</AppText>
            )}
          </AppText>
        )}
        {activity && (
          <AppText variant="small" tone="muted" numberOfLines={1}>
            {activity}
          </AppText>
        )}
      </Stack>
      <ProgressRing
        key={member.id}
        label="Adherence"
        progress={(adherencePercent ?? 0) / 100}
        tone={getAdherenceTone(adherencePercent)}
        size={46}
        strokeWidth={4}
      >
        <AppText
          variant="smallStrong"
          tone={adherencePercent === null ? 'muted' : 'default'}
          allowFontScaling={false}
        >
          {formatAdherence(adherencePercent)}
        </AppText>
      </ProgressRing>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  badge: { position: 'absolute', top: -4, right: -6 },
});
