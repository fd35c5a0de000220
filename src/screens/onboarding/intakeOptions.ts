import type { ActivityLevel, ExperienceLevel, Goal, Intake, UnitSystem } from '../../api/generated';
import { getOptionLabel, type Choice, type Option } from '../../components';
import type { FieldTexts } from '../../utils/fieldChanges';
import { formatHeight, formatWeight } from '../../utils/units';
import { EXCLUSION_OPTIONS } from '../exclusionOptions';
import { LIFE_STAGE_OPTIONS } from './lifeStageOptions';

export const UNIT_OPTIONS: Option<UnitSystem>[] = [
  { value: 'metric', label: 'kg · cm · ml' },
  { value: 'imperial', label: 'lb · ft · fl oz' },
];

export const GOAL_OPTIONS: Choice<Goal>[] = [
  {
    value: 'lose',
    label: 'Lose weight',
    description: 'Steadily, without going hungry',
    icon: 'trending-down',
  },
  {
    value: 'recomp',
    label: 'Recomposition',
    description: 'More muscle, less fat',
    icon: 'sync',
    iconTone: 'violet',
  },
  {
    value: 'maintain',
    label: 'Maintain',
    description: 'Feel strong where you are',
    icon: 'heart',
    iconTone: 'error',
  },
  {
    value: 'gain',
    label: 'Gain',
    description: 'Build muscle and weight',
    icon: 'barbell',
    iconTone: 'blue',
  },
];

export const ACTIVITY_OPTIONS: Choice<ActivityLevel>[] = [
  {
    value: 1.2,
    label: 'Mostly sitting',
    description: 'A desk day, with little exercise',
    icon: 'cafe',
    iconTone: 'amber',
  },
  { value: 1.375, label: 'Lightly active', description: 'Walks, or 1 to 3 workouts a week', icon: 'walk' },
  {
    value: 1.55,
    label: 'Moderately active',
    description: '3 to 5 workouts a week',
    icon: 'bicycle',
    iconTone: 'blue',
  },
  {
    value: 1.725,
    label: 'Very active',
    description: 'A physical job, or daily training',
    icon: 'flame',
    iconTone: 'error',
  },
];

export const EXPERIENCE_OPTIONS: Choice<ExperienceLevel>[] = [
  {
    value: 'beginner',
    label: 'Beginner',
    description: 'New, or back after a break',
    icon: 'leaf',
  },
  {
    value: 'intermediate',
    label: 'Intermediate',
    description: 'At ease with the basic moves',
    icon: 'barbell',
    iconTone: 'blue',
  },
  {
    value: 'advanced',
    label: 'Advanced',
    description: 'Training regularly for years',
    icon: 'trophy',
    iconTone: 'amber',
  },
];

export function describeIntakeFields(intake: Intake, units: UnitSystem, isWeightHidden = false): FieldTexts {
  return {
    Goal: getOptionLabel(GOAL_OPTIONS, intake.goal),
    Age: String(intake.ageYears),
    Height: formatHeight(intake.heightCm, units),
    'Starting weight': isWeightHidden ? 'Hidden' : formatWeight(intake.startWeightKg, units),
    Activity: getOptionLabel(ACTIVITY_OPTIONS, intake.activityLevel),
    Experience: getOptionLabel(EXPERIENCE_OPTIONS, intake.experienceLevel),
    'Life stage': getOptionLabel(LIFE_STAGE_OPTIONS, intake.lifeStage),
    Injuries: intake.injuries || 'None',
    "Doesn't eat": intake.exclusions.map((tag) => getOptionLabel(EXCLUSION_OPTIONS, tag)).join(', '),
    Dislikes: intake.dislikedIngredients.join(', '),
  };
}
