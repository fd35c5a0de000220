import { StyleSheet } from 'react-native';

import type { RosterMember } from '../../../api/generated';
import {
  AppText,
  Avatar,
  Icon,
  type IconName,
  ProgressRing,
  Row,
  Stack,
  Touchable,
} from '../../../components';
import { useAccount } from '../../../hooks/useAccount';
import { spacing, type Tone } from '../../../theme';
import { getFirstName } from '../../../utils/names';
import { formatCount } from '../../../utils/numbers';
import { SUSPENSION_LABELS } from '../../../utils/suspensions';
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

function Flag({ icon, tone, count }: { icon: IconName; tone: Tone; count: number }) {
  if (count === 0) return null;
  return (
    <Row gap={2}>
      <Icon name={icon} tone={tone} size={14} />
      <AppText variant="smallStrong" tone={tone}>
        {count}
      </AppText>
    </Row>
  );
}

interface RosterRowProps {
  member: RosterMember;
  /** The row names the member's coach unless it is this one. Defaults to the signed-in user. */
  coachId?: string;
  onPress: () => void;
}

export function RosterRow({ member, coachId, onPress }: RosterRowProps) {
  const account = useAccount();
  const { displayName, coach, needs, latestLog, adherencePercent, unreadMessageCount, pendingReviewCount } =
    member;
  const [topNeed, ...otherNeeds] = needs;
  const food =
    member.status === 'active'
      ? `Food ${member.foodDayCount}/7 days · Protein ${member.proteinDayCount}/7`
      : null;
  const fallback = member.status === 'onboarding' ? describeOnboarding(member) : null;
  const isLatestLogShown = latestLog && topNeed?.reason !== 'no_logs';
  const latestActivity = isLatestLogShown ? describeLatestLog(latestLog, account.units) : fallback;
  const activity = member.suspension ? SUSPENSION_LABELS[member.suspension] : latestActivity;
  const coachLabel =
    coach && coach.id !== (coachId ?? account.id) ? `with ${getFirstName(coach.displayName)}` : null;
  const accessibilityLabel = [
    displayName,
    ...needs.map(describeNeed),
    unreadMessageCount > 0 && formatCount(unreadMessageCount, 'unread message'),
    coachLabel,
    activity,
    food &&
      `food logged on ${formatCount(member.foodDayCount, 'day')} of 7, protein met on ${member.proteinDayCount}`,
    adherencePercent !== null && `${adherencePercent}% adherence`,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.row}>
      <Avatar name={displayName} size={42} />
      <Stack flex gap={1}>
        <Row gap="xs">
          <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
            {displayName}
            {coachLabel && <AppText variant="small" tone="muted">{`  ${coachLabel}`}</AppText>}
          </AppText>
          <Flag icon="chatbubble" tone="error" count={unreadMessageCount} />
          <Flag icon="videocam" tone="amber" count={pendingReviewCount} />
        </Row>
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
        {food && (
          <AppText variant="small" tone="muted" numberOfLines={1}>
            {food}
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
  name: { flexShrink: 1 },
});
