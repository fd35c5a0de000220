import { useState } from 'react';

import type { MemberCatalog } from '../../../api/generated';
import { Sheet } from '../../../components';
import { findCatalogExercise } from '../../../utils/memberExercises';
import { describeConflicts } from '../shared/exerciseLabels';
import { ExercisePicker } from '../shared/ExercisePicker';
import { AdjustmentForm } from './AdjustmentForm';

/** A null `exerciseId` starts with the picker. */
export type AdjustmentSelection = { exerciseId: string | null } | null;

interface AdjustmentSheetProps {
  memberId: string;
  catalog: MemberCatalog;
  /** Null hides the sheet. */
  selection: AdjustmentSelection;
  onSelect: (selection: AdjustmentSelection) => void;
}

export function AdjustmentSheet({ memberId, catalog, selection, onSelect }: AdjustmentSheetProps) {
  const [isDirty, setIsDirty] = useState(false);
  const exercise = findCatalogExercise(catalog, selection?.exerciseId ?? null);
  const closeSheet = () => onSelect(null);
  return (
    <Sheet
      isVisible={selection !== null}
      onClose={closeSheet}
      title={exercise?.name ?? 'Adjust an exercise'}
      subtitle="Applies in every workout that has it"
      hasUnsavedChanges={exercise !== undefined && isDirty}
    >
      {exercise ? (
        <AdjustmentForm
          key={exercise.id}
          memberId={memberId}
          catalog={catalog}
          exercise={exercise}
          onDirtyChange={setIsDirty}
          onSaved={closeSheet}
        />
      ) : (
        <ExercisePicker
          exercises={[...catalog.exercises].sort(
            (first, second) => Number(second.isScheduled) - Number(first.isScheduled),
          )}
          describeWarning={({ conflicts }) => describeConflicts(conflicts)}
          onSelect={({ id }) => onSelect({ exerciseId: id })}
        />
      )}
    </Sheet>
  );
}
