import { type NavigationProp, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useLayoutEffect } from 'react';

import { getProblemCode } from '../../../api/apiProblem';
import type { MemberOverview } from '../../../api/generated';
import {
  EmptyState,
  IconButton,
  QueryFallback,
  Screen,
  ScreenFrame,
  SegmentedControl,
  SkeletonCards,
  useDiscardGuard,
} from '../../../components';
import { useMemberOverview } from '../../../hooks/coaching/useRoster';
import { useRefetchOnFocus } from '../../../hooks/useRefetchOnFocus';
import { getFirstName } from '../../../utils/names';
import { formatCount } from '../../../utils/numbers';
import { MemberMediaTab } from '../../media/photos/MemberMediaTab';
import { useTargetEditor } from '../../nutrition/targets/useTargetEditor';
import { LogsTab } from './LogsTab';
import { MEMBER_TABS, type MemberTab } from './memberTabs';
import { OverviewTab } from './OverviewTab';
import { PlanTab } from './PlanTab';

function useMemberHeader(member: MemberOverview | undefined): void {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    if (!member) return;
    const { id: memberId, displayName, unreadMessageCount } = member;
    const unreadLabel =
      unreadMessageCount > 0 ? `, ${formatCount(unreadMessageCount, 'unread message')}` : '';
    navigation.setOptions({
      title: displayName,
      headerRight: () => (
        <IconButton
          icon="chatbubble-outline"
          label={`Message ${getFirstName(displayName)}${unreadLabel}`}
          badgeCount={unreadMessageCount}
          onPress={() => navigation.navigate('Thread', { memberId })}
        />
      ),
    });
  }, [navigation, member]);
}

type MemberDetailParams = { memberId: string; tab?: MemberTab };

/** Keyed by member, since a link can replace `memberId` while the screen holds unsaved targets. */
export function MemberDetailScreen({ route: { params } }: StaticScreenProps<MemberDetailParams>) {
  return <MemberDetail key={params.memberId} {...params} />;
}

function MemberDetail({ memberId, tab: requestedTab }: MemberDetailParams) {
  const navigation = useNavigation<NavigationProp<{ MemberDetail: MemberDetailParams }, 'MemberDetail'>>();
  const queryClient = useQueryClient();
  const query = useMemberOverview(memberId);
  const isNotFound = getProblemCode(query.error) === 'not_found';
  const member = isNotFound ? undefined : query.data;
  // Owned here so that unsaved targets survive a change of tab.
  const targetEditor = useTargetEditor(memberId, member?.target ?? null);
  useDiscardGuard(targetEditor.isDirty);
  useMemberHeader(member);
  useRefetchOnFocus(query.refetch);

  const tab = MEMBER_TABS.find(({ value }) => value === requestedTab)?.value ?? 'overview';
  const selectTab = (nextTab: MemberTab) => navigation.setParams({ tab: nextTab });
  const refreshCards = () => queryClient.refetchQueries({ type: 'active' });

  if (!member) {
    return (
      <Screen>
        {isNotFound ? (
          <EmptyState
            icon="person-remove"
            tone="muted"
            title="She isn't on your roster"
            message="She has a new coach, or has deleted her account."
          />
        ) : (
          <QueryFallback query={query} skeleton={<SkeletonCards heights={[44, 72, 150, 240]} />} />
        )}
      </Screen>
    );
  }

  const tabOptions = MEMBER_TABS.map((option) =>
    option.value === 'photos' ? { ...option, badgeCount: member.pendingReviewCount } : option,
  );
  return (
    <ScreenFrame header={<SegmentedControl options={tabOptions} value={tab} onChange={selectTab} />}>
      {tab === 'overview' && <OverviewTab member={member} onSelectTab={selectTab} onRefresh={refreshCards} />}
      {tab === 'plan' && <PlanTab member={member} targetEditor={targetEditor} onRefresh={refreshCards} />}
      {tab === 'logs' && <LogsTab member={member} onRefresh={refreshCards} />}
      {tab === 'photos' && (
        <MemberMediaTab memberId={member.id} firstName={getFirstName(member.displayName)} />
      )}
    </ScreenFrame>
  );
}
