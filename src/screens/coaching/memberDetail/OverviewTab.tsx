import type { MemberOverview } from '../../../api/generated';
import { Banner, Row, Screen, SectionHeader, StatTile } from '../../../components';
import { HiddenWeightNotice } from '../../messages/HiddenWeightNotice';
import { ResultLinks } from '../../training/progress/ResultLinks';
import { ResultsCard } from '../../training/progress/ResultsCard';
import { WeightTrendCard } from '../../training/progress/WeightTrendCard';
import { RecentCheckInsCard } from '../checkIns/RecentCheckInsCard';
import { formatAdherence, getAdherenceTone } from '../roster/needLabels';
import { IntakeCard } from './IntakeCard';
import { MembershipLink } from './MembershipLink';
import type { MemberTab } from './memberTabs';
import { NeedsCard } from './NeedsCard';
import { describeStart } from './PlanConfirmation';
import { StaffNotesCard } from './StaffNotesCard';

const LAPSE_TITLES = {
  paused: 'She has paused her subscription.',
  on_hold: 'Her subscription is on hold after a failed payment.',
  ended: 'Her subscription has ended.',
};

interface OverviewTabProps {
  member: MemberOverview;
  onSelectTab: (tab: MemberTab) => void;
  onRefresh: () => unknown;
}

export function OverviewTab({ member, onSelectTab, onRefresh }: OverviewTabProps) {
  const { id: memberId, adherence, adherencePercent } = member;
  const needsCoach = member.coach === null && member.intake !== null && member.status !== 'lapsed';
  const membershipLink = <MembershipLink memberId={memberId} needsCoach={needsCoach} />;
  return (
    <Screen onRefresh={onRefresh}>
      {member.status === 'lapsed' && (
        <Banner title={LAPSE_TITLES[member.suspension ?? 'ended']} message="She can only read her history." />
      )}
      {member.status === 'onboarding' && member.intake && (
        <Banner tone="blue" icon="calendar" message={describeStart(member)} />
      )}
      {member.isWeightHidden && <HiddenWeightNotice />}
      {needsCoach && membershipLink}
      <NeedsCard member={member} onSelectTab={onSelectTab} />
      {member.status === 'active' && (
        <>
          <SectionHeader title="Last 7 days" />
          <Row align="stretch">
            <StatTile
              value={formatAdherence(adherencePercent)}
              label="adherence"
              tone={getAdherenceTone(adherencePercent)}
            />
            <StatTile
              value={
                adherence.dueItemCount > 0
                  ? `${adherence.completedItemCount} of ${adherence.dueItemCount}`
                  : '—'
              }
              label="sessions done"
            />
            <StatTile
              value={`${adherence.waterGoalDayCount} of ${adherence.dueDayCount}`}
              label="water days"
            />
          </Row>
        </>
      )}
      {member.activatedAt && (
        <>
          <ResultsCard memberId={memberId} />
          <WeightTrendCard memberId={memberId} />
          <ResultLinks memberId={memberId} />
        </>
      )}
      {member.activatedAt && <RecentCheckInsCard memberId={memberId} />}
      <StaffNotesCard memberId={memberId} />
      <IntakeCard member={member} />
      {!needsCoach && membershipLink}
    </Screen>
  );
}
