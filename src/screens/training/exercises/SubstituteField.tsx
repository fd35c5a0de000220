import { useState } from 'react';

import type { MemberCatalog, PersonalizedExercise } from '../../../api/generated';
import { Button, ChoiceCard, Stack } from '../../../components';
import { findCatalogExercise } from '../../../utils/memberExercises';
import { describeCatalogExercise, describeConflicts } from '../shared/exerciseLabels';
import { ExercisePicker } from '../shared/ExercisePicker';
import { ExerciseThumbnail } from '../shared/ExerciseThumbnail';

const SUGGESTION_COUNT = 3;

interface SubstituteFieldProps {
  catalog: MemberCatalog;
  exercise: PersonalizedExercise;
  /** The id of the exercise that the member will do, which can be `exercise` itself. */
  value: string;
  onChange: (exerciseId: string) => void;
}

export function SubstituteField({ catalog, exercise, value, onChange }: SubstituteFieldProps) {
  const [isSearching, setIsSearching] = useState(false);
  const choiceIds = new Set([exercise.id, ...exercise.alternativeIds.slice(0, SUGGESTION_COUNT), value]);
  const choices = [...choiceIds].flatMap((id) => findCatalogExercise(catalog, id) ?? []);

  function pickSubstitute({ id }: PersonalizedExercise) {
    setIsSearching(false);
    onChange(id);
  }

  if (isSearching) {
    return (
      <>
        <Button
          label="Back to the suggestions"
          icon="chevron-back"
          variant="text"
          onPress={() => setIsSearching(false)}
        />
        <ExercisePicker
          exercises={catalog.exercises.filter(({ performed }) => performed.reason !== 'coach')}
          describeWarning={({ conflicts }) => describeConflicts(conflicts)}
          onSelect={pickSubstitute}
        />
      </>
    );
  }
  return (
    <Stack role="radiogroup" aria-label="What she does" gap="sm">
      {choices.map((choice) => (
        <ChoiceCard
          key={choice.id}
          title={choice.id === exercise.id ? 'Keep it' : choice.name}
          description={describeConflicts(choice.conflicts) || describeCatalogExercise(choice)}
          trailing={<ExerciseThumbnail demonstration={choice.demonstration} />}
          isSelected={choice.id === value}
          onPress={() => onChange(choice.id)}
        />
      ))}
      <Button
        label="Choose another exercise"
        icon="search"
        variant="text"
        onPress={() => setIsSearching(true)}
      />
    </Stack>
  );
}
