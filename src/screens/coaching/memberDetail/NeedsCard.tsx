import { useNavigation } from '@react-navigation/native';

import type { MemberNeed, MemberOverview } from '../../../api/generated';
import { ListRow, RowGroup } from '../../../components';
import { describeNeed, NEED_STYLES } from '../roster/needLabels';
import type { MemberTab } from './memberTabs';

interface NeedsCardProps {
  member: MemberOverview;
  onSelectTab: (tab: MemberTab) => void;
}

/** The member's needs, each linked to the screen that resolves it. */
export function NeedsCard({ member: { id: memberId, needs }, onSelectTab }: NeedsCardProps) {
  const navigation = useNavigation();
  if (needs.length === 0) return null;

  const openThread = () => navigation.navigate('Thread', { memberId });

  function getAction(need: MemberNeed): { subtitle: string; onPress: () => void } {
    switch (need.reason) {
      case 'pregnancy_review':
        return { subtitle: 'Review her plan', onPress: () => onSelectTab('plan') };
      case 'pain_report':
        return {
          subtitle: 'Swap it or talk it through',
          onPress: () => navigation.navigate('MemberExercises', { memberId }),
        };
      case 'unanswered_message':
        return { subtitle: 'Open your chat', onPress: openThread };
      case 'check_in_waiting':
        return {
          subtitle: 'See her week, adjust and reply',
          onPress: () => navigation.navigate('CheckInReview', { memberId, checkInId: need.checkInId }),
        };
      case 'review_waiting':
        return { subtitle: 'Give her feedback', onPress: () => onSelectTab('photos') };
      case 'plan_to_confirm':
      case 'plan_ending':
        return { subtitle: 'Open her plan', onPress: () => onSelectTab('plan') };
      case 'fast_weight_loss':
      case 'adherence_drop':
        return { subtitle: 'Look at her logs', onPress: () => onSelectTab('logs') };
      case 'low_adherence':
        return { subtitle: 'Ask what would make her plan easier', onPress: openThread };
      case 'no_logs':
        return { subtitle: 'Ask how she is doing', onPress: openThread };
      case 'payment_grace':
        return { subtitle: 'She keeps access for a few more days', onPress: openThread };
    }
  }

  return (
    <RowGroup>
      {needs.map((need) => (
        <ListRow
          key={need.reason}
          title={describeNeed(need)}
          icon={NEED_STYLES[need.reason].icon}
          iconTone={NEED_STYLES[need.reason].tone}
          {...getAction(need)}
        />
      ))}
    </RowGroup>
  );
}
