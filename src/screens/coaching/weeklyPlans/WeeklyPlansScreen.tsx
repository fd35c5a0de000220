import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WeeklyPlan, WeeklyPlanList } from '../../../api/generated';
import {
  AppText,
  Banner,
  Button,
  ChipGroup,
  EmptyState,
  ListScreen,
  ProgressBar,
  Row,
  RowGroupItem,
  SectionHeader,
  SkeletonCards,
  SkeletonRows,
  Stack,
  StatTile,
} from '../../../components';
import { usePublishWeeklyPlans, useWeeklyPlans } from '../../../hooks/coaching/useWeeklyPlans';
import { useRefetchOnFocus } from '../../../hooks/useRefetchOnFocus';
import { spacing } from '../../../theme';
import { LIMITS } from '../../../utils/limits';
import { formatCount } from '../../../utils/numbers';
import { DraftPlansButton } from './DraftPlansButton';
import { describeDraftedDates } from './planLabels';
import { PublicationReport } from './PublicationReport';
import { WeeklyPlanRow } from './WeeklyPlanRow';

function groupPlans(plans: WeeklyPlan[]) {
  return {
    blocked: plans.filter(({ status }) => status === 'blocked'),
    ready: plans.filter(({ status }) => status === 'ready'),
    away: plans.filter(({ status }) => status === 'paused' || status === 'lapsed'),
  };
}

function createSectionItems(sectionTitle: string, plans: WeeklyPlan[]) {
  return plans.map((plan, index) => ({
    plan,
    sectionTitle,
    isFirst: index === 0,
    isLast: index === plans.length - 1,
  }));
}

function PlanSummary({ list: { plans, plannedAheadCount } }: { list: WeeklyPlanList }) {
  const { blocked, ready, away } = groupPlans(plans);
  const aheadNote =
    plannedAheadCount > 0 && `${formatCount(plannedAheadCount, 'member is', 'members are')} planned ahead.`;
  const introduction = [describeDraftedDates(plans), aheadNote].filter(Boolean).join(' ');
  return (
    <>
      {introduction ? <AppText tone="muted">{introduction}</AppText> : null}
      <Row align="stretch">
        <StatTile value={ready.length} label="ready" tone={ready.length > 0 ? 'primary' : 'muted'} />
        <StatTile
          value={blocked.length}
          label={blocked.length === 1 ? 'needs you' : 'need you'}
          tone={blocked.length > 0 ? 'amber' : 'muted'}
        />
        <StatTile value={away.length} label="away" tone={away.length > 0 ? 'default' : 'muted'} />
      </Row>
    </>
  );
}

interface PublishFooterProps {
  plans: WeeklyPlan[];
  publication: ReturnType<typeof usePublishWeeklyPlans>;
}

function PublishFooter({ plans, publication }: PublishFooterProps) {
  const { variables: submittedPlans = [], results, isPending, isError, mutate } = publication;
  if (isError) {
    const unconfirmedCount = submittedPlans.length - results.length;
    return (
      <>
        <Banner
          tone="error"
          message={`We couldn't confirm ${formatCount(unconfirmedCount, 'plan')}. Check your connection and try again. Nobody is notified twice.`}
          action={{ label: 'Close', onPress: publication.reset }}
        />
        <Button label="Try again" onPress={() => mutate(submittedPlans)} />
      </>
    );
  }
  return (
    <>
      {isPending && <ProgressBar label="Publishing" progress={results.length / submittedPlans.length} />}
      <Button
        label={`Publish ${formatCount(plans.length, 'plan')}`}
        isLoading={isPending}
        disabled={plans.length === 0}
        onPress={() => mutate(plans)}
      />
    </>
  );
}

export function WeeklyPlansScreen({ route }: StaticScreenProps<{ coachId?: string } | undefined>) {
  const navigation = useNavigation();
  const [coachId, setCoachId] = useState(route.params?.coachId);
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  const query = useWeeklyPlans(coachId);
  // The default list supplies `coaches`, so that the chips stay while another coach's list loads.
  const defaultList = useWeeklyPlans().data;
  const publication = usePublishWeeklyPlans();
  useRefetchOnFocus(query.refetch);

  const list = query.data;
  const coaches = defaultList?.coaches ?? [];
  const { blocked, ready, away } = groupPlans(list?.plans ?? []);
  const selectedPlans = ready.filter(({ member }) => !excludedIds.includes(member.id));
  const items = [
    ...createSectionItems('Need you', blocked),
    ...createSectionItems('Ready', ready),
    ...createSectionItems('Away', away),
  ];

  function selectCoach(nextCoachId: string) {
    if (publication.isPending) return;
    publication.reset();
    setCoachId(nextCoachId);
  }

  function renderItem({ plan, sectionTitle, isFirst, isLast }: (typeof items)[number], index: number) {
    const { id: memberId, displayName } = plan.member;
    const openPlan = () =>
      plan.status === 'lapsed'
        ? navigation.navigate('MemberDetail', { memberId })
        : navigation.navigate('WeeklyPlan', { memberId, displayName, coachId, from: plan.meals?.from });
    return (
      <>
        {isFirst && (
          <View style={[styles.sectionHeader, index === 0 && styles.firstSectionHeader]}>
            <SectionHeader title={sectionTitle} />
          </View>
        )}
        <RowGroupItem isFirst={isFirst} isLast={isLast}>
          <WeeklyPlanRow
            key={memberId}
            plan={plan}
            isSelected={!excludedIds.includes(memberId)}
            isSelectionLocked={publication.isPending || publication.isError}
            onSelect={(isSelected) =>
              setExcludedIds((ids) => (isSelected ? ids.filter((id) => id !== memberId) : [...ids, memberId]))
            }
            onPress={openPlan}
          />
        </RowGroupItem>
      </>
    );
  }

  const hasFooter = ready.length > 0 || publication.isPending || publication.isError;
  return (
    <ListScreen
      query={query}
      items={list && items}
      variant="plain"
      keyExtractor={({ plan }) => plan.member.id}
      getItemType={({ plan }) => plan.status}
      renderItem={renderItem}
      scrollKey={`${coachId}:${publication.submittedAt}`}
      listHeader={
        <>
          {coaches.length > 0 && (
            <ChipGroup
              label="Coach"
              options={coaches.map(({ id, displayName }) => ({ value: id, label: displayName }))}
              value={coachId ?? defaultList?.coachId}
              onChange={selectCoach}
              isScrollable
            />
          )}
          {list && list.plans.length > 0 && <PlanSummary list={list} />}
          {publication.variables && !publication.isPending && (
            <PublicationReport plans={publication.variables} results={publication.results} />
          )}
          <DraftPlansButton plans={blocked} />
        </>
      }
      footer={hasFooter && <PublishFooter plans={selectedPlans} publication={publication} />}
      skeleton={
        <Stack>
          <SkeletonCards heights={[68]} />
          <SkeletonRows rowCount={6} />
        </Stack>
      }
      emptyState={
        <EmptyState
          icon={list?.plannedAheadCount ? 'checkmark-done' : 'calendar'}
          title={list?.plannedAheadCount ? 'Everyone is planned' : 'No plans are due'}
          message={`Each active member's next week is drafted ${LIMITS.DRAFT_LEAD_DAYS} days before she shops, and waits here for you to publish.`}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  sectionHeader: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  firstSectionHeader: { paddingTop: 0, marginTop: -spacing.xs },
});
