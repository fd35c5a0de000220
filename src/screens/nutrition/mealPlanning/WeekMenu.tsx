import { useState } from 'react';

import type { MealPlanDraft, MealPlanWeek } from '../../../api/generated';
import { ActionSheet, IconButton, requestConfirmation, type MenuAction } from '../../../components';
import { useCopyMealPlanDays, useDiscardMealPlanDraft } from '../../../hooks/nutrition/useMealPlanning';
import { showErrorToast } from '../../../hooks/showErrorToast';
import { addDaysToDate, formatDateRange } from '../../../utils/dates';
import { showCopyToast } from './CopyDaySheet';
import { formatDraftRange } from './draftChanges';

interface WeekMenuProps {
  memberId: string;
  week: MealPlanWeek;
  onShowWeek: (from: string) => void;
}

/** Renders nothing when no action applies to `week`. */
export function WeekMenu({ memberId, week, onShowWeek }: WeekMenuProps) {
  const [isOpen, setIsOpen] = useState(false);
  const copyDays = useCopyMealPlanDays();
  const discardDraft = useDiscardMealPlanDraft();
  const { from, to, today, draft } = week;
  const path = { memberId };
  const nextFrom = addDaysToDate(from, 7) > today ? addDaysToDate(from, 7) : today;
  const nextRange = formatDateRange(nextFrom, addDaysToDate(nextFrom, 6));

  function copyWeek() {
    copyDays.mutate(
      { path, body: { source: { from, to }, startDates: [nextFrom], version: draft?.version } },
      {
        onSuccess({ omittedTitles }) {
          onShowWeek(nextFrom);
          showCopyToast(nextRange, omittedTitles);
        },
        onError: showErrorToast,
      },
    );
  }

  async function confirmDiscard(shownDraft: MealPlanDraft) {
    const isConfirmed = await requestConfirmation({
      title: `Discard the draft for ${formatDraftRange(shownDraft)}?`,
      message: 'Her published meals stay as they are.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed)
      discardDraft.mutate({ path, query: { version: shownDraft.version } }, { onError: showErrorToast });
  }

  const actions: MenuAction[] = [];
  if (week.days.some(({ meals }) => meals.length > 0)) {
    actions.push({
      label: `Copy to ${nextRange}`,
      description: 'Becomes the draft of those days',
      icon: 'copy',
      onPress: copyWeek,
    });
  }
  if (draft)
    actions.push({
      label: 'Discard draft',
      icon: 'trash',
      isDestructive: true,
      onPress: () => confirmDiscard(draft),
    });
  if (actions.length === 0) return null;

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="Meal plan options"
        variant="plain"
        size={24}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        title="Meal plan"
        subtitle={formatDateRange(from, to)}
        actions={actions}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
