import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { MealPlanDay, MealPlanWeek } from '../../../api/generated';
import {
  AppText,
  Banner,
  Button,
  Card,
  CardFallback,
  CardHeader,
  Chip,
  ErrorBanner,
  ListRow,
  requestConfirmation,
  RowGroup,
  WeekPager,
} from '../../../components';
import { useGenerateMealPlan, useMealPlanWeek } from '../../../hooks/nutrition/useMealPlanning';
import { addDaysToDate, formatLongDate } from '../../../utils/dates';
import { formatCount } from '../../../utils/numbers';
import { DayPicture } from './DayPicture';
import { describeMisses, formatDayTotals, getDayStatus } from './dayStatus';
import { useDraftVersion } from './draftChanges';
import { ExtendPlanButton } from './ExtendPlanButton';
import { PlanBanners } from './PlanBanners';
import { hasDraft, PublishButton } from './PublishButton';
import { WeekEffort } from './WeekEffort';
import { WeekMenu } from './WeekMenu';

const COLLAPSED_DAY_COUNT = 3;

interface MealPlanCardProps {
  memberId: string;
  firstName: string;
  /** `secondary` while the screen's footer holds its one gradient button. */
  actionVariant?: 'primary' | 'secondary';
}

/** The coach's view of one week of a member's meals: draft, review, edit and publish. */
export function MealPlanCard({
  memberId,
  firstName,
  actionVariant,
  initialFrom,
}: MealPlanCardProps & { initialFrom?: string }) {
  const navigation = useNavigation();
  const [from, setFrom] = useState(initialFrom);
  const query = useMealPlanWeek(memberId, from);
  const week = query.data;
  const shownFrom = from ?? week?.from;

  function openDay(date: string) {
    const isInWeek = week && date >= week.from && date <= week.to;
    navigation.navigate('MealPlanDay', { memberId, firstName, from: isInWeek ? week.from : date, date });
  }

  return (
    <Card>
      <CardHeader
        title="Meal plan"
        trailing={week && <WeekMenu memberId={memberId} week={week} onShowWeek={setFrom} />}
      />
      {shownFrom && (
        <WeekPager from={shownFrom} onShift={(dayCount) => setFrom(addDaysToDate(shownFrom, dayCount))} />
      )}
      {week ? (
        <>
          <PlanBanners firstName={firstName} week={week} onShowWeek={setFrom} onOpenDay={openDay} />
          <WeekOverview
            key={week.from}
            memberId={memberId}
            firstName={firstName}
            actionVariant={actionVariant}
            week={week}
            onShowWeek={setFrom}
            onOpenDay={openDay}
          />
        </>
      ) : (
        <CardFallback query={query} skeletonHeight={180} />
      )}
    </Card>
  );
}

interface WeekOverviewProps extends MealPlanCardProps {
  week: MealPlanWeek;
  onShowWeek: (from: string) => void;
  onOpenDay: (date: string) => void;
}

function WeekOverview({
  memberId,
  firstName,
  actionVariant,
  week,
  onShowWeek,
  onOpenDay,
}: WeekOverviewProps) {
  const generate = useGenerateMealPlan();
  const { captureVersion, listChanges, isAppliedWithoutResponse } = useDraftVersion(week.draft);
  const draftError = isAppliedWithoutResponse(generate.error) ? null : generate.error;
  const [isExpanded, setIsExpanded] = useState(false);
  const isEditable = week.from >= week.today;
  const isEmpty = !hasDraft(week) && week.days.every(({ meals }) => meals.length === 0);
  const missedDayCount = week.days.filter(({ misses }) => misses.length > 0).length;

  async function draftWeek() {
    const isConfirmed =
      !hasDraft(week) ||
      (await requestConfirmation({
        title: 'Replace this draft?',
        message: 'Your unpublished changes to these days will be replaced.',
        confirmLabel: 'Draft again',
      }));
    if (isConfirmed)
      generate.mutate({ path: { memberId }, body: { from: week.from, version: captureVersion() } });
  }

  if (isEmpty && !isEditable)
    return (
      <AppText tone="muted" align="center">
        No meals were planned for these days.
      </AppText>
    );
  if (isEmpty && week.days.some(({ target }) => !target)) {
    return (
      <AppText tone="muted" align="center">
        Save her daily targets first. Her meals are drafted to fit them.
      </AppText>
    );
  }
  if (isEmpty) {
    return (
      <>
        <AppText
          tone="muted"
          align="center"
        >{`No meals yet. Draft a week to ${firstName}'s targets and exclusions, then adjust it before she sees it.`}</AppText>
        <ErrorBanner error={draftError} changes={listChanges(draftError)} />
        <Button
          label="Draft 7 days"
          icon="sparkles"
          variant={actionVariant}
          isLoading={generate.isPending}
          onPress={draftWeek}
        />
        <Button label="Choose meals yourself" variant="text" onPress={() => onOpenDay(week.from)} />
      </>
    );
  }

  return (
    <>
      {isEditable && missedDayCount > 0 && (
        <Banner
          message={`${formatCount(missedDayCount, 'day misses', 'days miss')} her targets. Open a day to adjust it.`}
        />
      )}
      <WeekEffort week={week} />
      <RowGroup variant="plain">
        {week.days.slice(0, isExpanded ? undefined : COLLAPSED_DAY_COUNT).map((day) => (
          <DayRow key={day.date} day={day} today={week.today} onPress={() => onOpenDay(day.date)} />
        ))}
        {!isExpanded && <Button label="Show all 7 days" variant="text" onPress={() => setIsExpanded(true)} />}
      </RowGroup>
      <ErrorBanner error={draftError} changes={listChanges(draftError)} />
      {week.draft && (
        <PublishButton
          memberId={memberId}
          firstName={firstName}
          week={week}
          draft={week.draft}
          variant={actionVariant}
        />
      )}
      <ExtendPlanButton memberId={memberId} week={week} variant={actionVariant} onShowWeek={onShowWeek} />
      {isEditable && (
        <Button
          label="Draft again"
          icon="sparkles"
          variant="secondary"
          size="small"
          isLoading={generate.isPending}
          onPress={draftWeek}
        />
      )}
    </>
  );
}

function DayRow({ day, today, onPress }: { day: MealPlanDay; today: string; onPress: () => void }) {
  const status = getDayStatus(day, today);
  const title = day.meals.length > 0 ? formatDayTotals(day) : 'No meals';
  const subtitle =
    day.misses.length > 0
      ? describeMisses(day.misses)
      : day.meals.length > 0
        ? formatCount(day.meals.length, 'meal')
        : undefined;
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      accessibilityLabel={[formatLongDate(day.date), title, subtitle, status?.label]
        .filter(Boolean)
        .join(', ')}
      leading={<DayPicture day={day} />}
      trailing={status ? <Chip {...status} /> : undefined}
      onPress={onPress}
    />
  );
}
