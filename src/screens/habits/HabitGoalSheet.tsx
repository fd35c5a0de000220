import { useState } from 'react';

import { ErrorBanner, Sheet, showToast } from '../../components';
import { useUpdateHabitSettings } from '../../hooks/habits/useHabits';
import { reportError } from '../../services/errorReporting';
import { HABIT_NAMES, type GoalHabitKey } from '../../utils/habits';
import { getGoalRange } from './habitRanges';
import { HabitValueForm } from './HabitValueForm';

interface HabitGoalSheetProps {
  habitKey: GoalHabitKey;
  goal: number;
  isVisible: boolean;
  onClose: () => void;
}

export function HabitGoalSheet({ habitKey, goal, isVisible, onClose }: HabitGoalSheetProps) {
  const [isDirty, setIsDirty] = useState(false);
  const { mutateAsync: updateSettings, error, reset } = useUpdateHabitSettings();

  function closeSheet() {
    reset();
    onClose();
  }

  function saveGoal(value: number) {
    const onSuccess = () => {
      closeSheet();
      showToast('Goal saved');
    };
    // ErrorBanner shows the rejection.
    return updateSettings({ goals: { [habitKey]: value } }, { onSuccess }).catch((error) =>
      reportError('saveHabitGoal', error),
    );
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={closeSheet}
      title={`${HABIT_NAMES[habitKey]} goal`}
      subtitle="Pick one that you can reach on most days."
      hasUnsavedChanges={isDirty}
    >
      <ErrorBanner error={error} />
      <HabitValueForm
        kind={habitKey}
        label="Daily goal"
        initialValue={goal}
        range={getGoalRange(habitKey)}
        onSubmit={saveGoal}
        onDirtyChange={setIsDirty}
      />
    </Sheet>
  );
}
