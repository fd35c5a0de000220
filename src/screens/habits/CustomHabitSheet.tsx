import { useState } from 'react';

import type { CustomHabit } from '../../api/generated';
import { Banner, Sheet } from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { HABIT_LIMIT_MESSAGE } from '../../api/problemMessages';
import { LIMITS } from '../../utils/limits';
import { CustomHabitForm } from './CustomHabitForm';
import { HabitSuggestions } from './HabitSuggestions';

interface SheetProps {
  memberId: string;
  isVisible: boolean;
  onClose: () => void;
}

export function EditHabitSheet({ memberId, habit, isVisible, onClose }: SheetProps & { habit: CustomHabit }) {
  const [isDirty, setIsDirty] = useState(false);
  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title="Edit habit"
      subtitle="A new goal or new days apply from today."
      hasUnsavedChanges={isDirty}
    >
      <CustomHabitForm memberId={memberId} habit={habit} onDirtyChange={setIsDirty} onSaved={onClose} />
    </Sheet>
  );
}

interface AddHabitProps {
  memberId: string;
  existingHabits: CustomHabit[];
  onSaved: (habit: CustomHabit) => void;
}

export function AddHabitSheet({ isVisible, onClose, onSaved, ...props }: SheetProps & AddHabitProps) {
  const isOwnHabit = useAccount().id === props.memberId;
  const [isDirty, setIsDirty] = useState(false);

  function finishAdding(habit: CustomHabit) {
    onClose();
    onSaved(habit);
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={isOwnHabit ? 'Add a habit' : 'Assign a habit'}
      subtitle={
        isOwnHabit ? 'It starts today, and your coach can see it.' : 'It starts today, and she is notified.'
      }
      hasUnsavedChanges={isDirty}
    >
      <AddHabitSteps {...props} onSaved={finishAdding} onDirtyChange={setIsDirty} />
    </Sheet>
  );
}

function AddHabitSteps({
  existingHabits,
  onDirtyChange,
  ...props
}: AddHabitProps & { onDirtyChange: (isDirty: boolean) => void }) {
  // Decided on mount, because the save that reaches the limit updates `existingHabits` before the sheet closes.
  const [step, setStep] = useState<'limit' | 'suggestions' | 'form'>(() =>
    existingHabits.filter(({ isStopped }) => !isStopped).length >= LIMITS.MAX_ACTIVE_CUSTOM_HABITS
      ? 'limit'
      : 'suggestions',
  );
  if (step === 'limit') return <Banner icon="list" message={HABIT_LIMIT_MESSAGE} />;
  if (step === 'form') return <CustomHabitForm {...props} habit={undefined} onDirtyChange={onDirtyChange} />;
  return <HabitSuggestions {...props} existingHabits={existingHabits} onWriteOwn={() => setStep('form')} />;
}
