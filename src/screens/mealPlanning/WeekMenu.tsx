import { useState } from 'react';

import type { MealPlanWeek } from '../../api/generated';
import { ActionSheet, IconButton, requestConfirmation, type MenuAction } from '../../components';
import { showErrorToast } from '../../hooks/showErrorToast';
import { useCopyMealPlanDays, useDiscardMealPlanDraft } from '../../hooks/useMealPlanning';
import { addDaysToDate, formatDateRange } from '../../utils/dates';
import { hasDraft } from './PublishButton';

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
  const { from, to, today } = week;
  const path = { memberId };
  const nextFrom = addDaysToDate(from, 7) > today ? addDaysToDate(from, 7) : today;
  const nextRange = formatDateRange(nextFrom, addDaysToDate(nextFrom, 6));

  function copyWeek() {
    copyDays.mutate(
      { path, body: { source: { from, to }, startDates: [nextFrom] } },
      { onSuccess: () => onShowWeek(nextFrom), onError: showErrorToast },
    );
  }

  async function discardWeek() {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this draft?',
      message: 'Her published meals stay as they are.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) discardDraft.mutate({ path, query: { from } }, { onError: showErrorToast });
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
  if (hasDraft(week))
    actions.push({ label: 'Discard draft', icon: 'trash', isDestructive: true, onPress: discardWeek });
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
