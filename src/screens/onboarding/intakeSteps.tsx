import type { ComponentType } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Card, FormChipsField, FormChoiceField, FormNumberField, FormTextField, Row } from '../../components';
import { useIsWeightHidden } from '../../hooks/useAccount';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { getUnitLabel } from '../../utils/units';
import { CookingPreferencesFields } from '../nutrition/cooking/CookingPreferencesFields';
import { EXCLUSION_OPTIONS } from '../exclusionOptions';
import { EMPTY_TRAINING_SETUP, TrainingSetupFields } from '../training/exercises/TrainingSetupFields';
import { DislikeMatches } from './DislikeMatches';
import {
  dislikedIngredientsSchema,
  MAX_INJURIES_LENGTH,
  type IntakeForm,
  type IntakeValues,
} from './intakeForm';
import { ACTIVITY_OPTIONS, EXPERIENCE_OPTIONS, GOAL_OPTIONS } from './intakeOptions';
import { LifeStageField } from './LifeStageField';

const TYPING_PAUSE_MS = 500;

interface StepFieldsProps {
  control: IntakeForm['control'];
}

interface IntakeStep {
  /** The section title when all steps share one screen. */
  name: string;
  question: string;
  explanation: string;
  /** Empty for a step whose answers another operation saves, and that has a screen of its own in Settings. */
  fieldNames: (keyof IntakeValues)[];
  Fields: ComponentType<StepFieldsProps>;
}

function BodyFields({ control }: StepFieldsProps) {
  const units = useWatch({ control, name: 'units' });
  const isWeightHidden = useIsWeightHidden();
  return (
    <>
      <FormNumberField control={control} name="ageYears" label="Age" suffix="years" isInteger />
      {units === 'metric' ? (
        <FormNumberField control={control} name="height.centimeters" label="Height" suffix="cm" />
      ) : (
        <Row align="flex-start">
          <FormNumberField
            control={control}
            name="height.feet"
            label="Height"
            aria-label="Height, feet"
            suffix="ft"
            isInteger
            style={styles.column}
          />
          <FormNumberField
            control={control}
            name="height.inches"
            label="Inches"
            aria-label="Height, inches"
            suffix="in"
            style={styles.column}
          />
        </Row>
      )}
      {!isWeightHidden && (
        <FormNumberField
          control={control}
          name="weight"
          label="Starting weight"
          suffix={getUnitLabel('weight', units)}
        />
      )}
    </>
  );
}

function HealthFields({ control }: StepFieldsProps) {
  return (
    <>
      <FormTextField
        control={control}
        name="injuries"
        label="Injuries or pain (optional)"
        placeholder="For example, a sore left knee in lunges"
        multiline
        maxLength={MAX_INJURIES_LENGTH}
      />
      <LifeStageField control={control} />
    </>
  );
}

function TrainingFields({ control }: StepFieldsProps) {
  const units = useWatch({ control, name: 'units' });
  const { field } = useController({ control, name: 'trainingSetup' });
  return (
    <TrainingSetupFields
      units={units}
      value={field.value ?? EMPTY_TRAINING_SETUP}
      onChange={field.onChange}
    />
  );
}

function FoodFields({ control }: StepFieldsProps) {
  const dislikesText = useDebouncedValue(useWatch({ control, name: 'dislikedIngredients' }), TYPING_PAUSE_MS);
  const dislikes = dislikedIngredientsSchema.safeParse(dislikesText).data ?? [];
  return (
    <>
      <FormChipsField
        control={control}
        name="exclusions"
        label="I don't eat"
        options={EXCLUSION_OPTIONS}
        isMultiple
      />
      <FormTextField
        control={control}
        name="dislikedIngredients"
        label="Ingredients I dislike (optional)"
        placeholder="Mushrooms, seafood, spicy food"
        hint="Single foods or whole groups, with commas between."
      />
      {dislikes.length > 0 && (
        <Card>
          <DislikeMatches entries={dislikes} />
        </Card>
      )}
    </>
  );
}

export const INTAKE_STEPS: [IntakeStep, ...IntakeStep[]] = [
  {
    name: 'Goal',
    question: "What's your goal?",
    explanation: 'You can change it whenever you like.',
    fieldNames: ['goal'],
    Fields: ({ control }) => (
      <FormChoiceField control={control} name="goal" label="Goal" options={GOAL_OPTIONS} />
    ),
  },
  {
    name: 'Starting point',
    question: 'Your starting point',
    explanation: 'Your macros start from these.',
    fieldNames: ['ageYears', 'height', 'weight'],
    Fields: BodyFields,
  },
  {
    name: 'Activity',
    question: 'How active are you?',
    explanation: 'Think of a usual week, not your best one.',
    fieldNames: ['activityLevel'],
    Fields: ({ control }) => (
      <FormChoiceField
        control={control}
        name="activityLevel"
        label="Activity level"
        options={ACTIVITY_OPTIONS}
      />
    ),
  },
  {
    name: 'Experience',
    question: 'How much have you trained?',
    explanation: 'Your workouts will start where you are.',
    fieldNames: ['experienceLevel'],
    Fields: ({ control }) => (
      <FormChoiceField
        control={control}
        name="experienceLevel"
        label="Experience"
        options={EXPERIENCE_OPTIONS}
      />
    ),
  },
  {
    name: 'Training setup',
    question: 'What do you train with?',
    explanation: 'Having nothing is fine. Your coach will work with what you have.',
    fieldNames: [],
    Fields: TrainingFields,
  },
  {
    name: 'Health',
    question: 'Anything to work around?',
    explanation: 'It helps your coach keep your plan safe.',
    fieldNames: ['injuries', 'lifeStage'],
    Fields: HealthFields,
  },
  {
    name: 'Food',
    question: 'What stays off your plate?',
    explanation: 'Your meal plan will leave these out.',
    fieldNames: ['exclusions', 'dislikedIngredients'],
    Fields: FoodFields,
  },
  {
    name: 'Cooking',
    question: 'How do you cook?',
    explanation: 'Optional, and easy to change later.',
    fieldNames: [],
    Fields: CookingPreferencesFields,
  },
];

const styles = StyleSheet.create({ column: { flex: 1 } });
