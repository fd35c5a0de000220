import type { CustomHabitInput, HabitSource } from '../../api/generated';
import type { IconName } from '../../components';
import type { Tone } from '../../theme';
import { ALL_WEEKDAYS, type HabitIdentity } from '../../utils/habitDefinitions';
import type { HabitKind } from '../../utils/habits';

export const HABIT_APPEARANCE: Record<HabitKind, { icon: IconName; tone: Tone; emptyPrompt: string }> = {
  water_ml: { icon: 'water', tone: 'blue', emptyPrompt: 'Start with a glass' },
  steps: { icon: 'footsteps', tone: 'primary', emptyPrompt: 'No steps yet today' },
  sleep_min: { icon: 'moon', tone: 'violet', emptyPrompt: 'How did you sleep?' },
  weight_kg: { icon: 'scale', tone: 'amber', emptyPrompt: 'No weigh-in today' },
  mood_1_5: { icon: 'happy', tone: 'error', emptyPrompt: 'How do you feel today?' },
  yes_no: { icon: 'sparkles', tone: 'violet', emptyPrompt: 'To do today' },
  count: { icon: 'repeat', tone: 'amber', emptyPrompt: 'None yet today' },
};

const DAILY_YES_NO = {
  kind: 'yes_no',
  unit: '',
  dailyGoal: 1,
  weekdays: ALL_WEEKDAYS,
  isStopped: false,
} as const;

export const SUGGESTED_HABITS: { input: CustomHabitInput; icon: IconName; tone: Tone }[] = [
  {
    input: { ...DAILY_YES_NO, title: 'Vegetables', kind: 'count', unit: 'servings', dailyGoal: 5 },
    icon: 'leaf',
    tone: 'primary',
  },
  { input: { ...DAILY_YES_NO, title: 'Pelvic floor' }, icon: 'fitness', tone: 'violet' },
  { input: { ...DAILY_YES_NO, title: 'Supplement' }, icon: 'medical', tone: 'amber' },
  { input: { ...DAILY_YES_NO, title: 'Stretching', weekdays: [1, 3, 5] }, icon: 'body', tone: 'blue' },
];

/** A habit with the name of a suggestion has that suggestion's icon and tone. */
export function getHabitAppearance({ kind, name }: Pick<HabitIdentity, 'kind' | 'name'>) {
  const suggestion = SUGGESTED_HABITS.find(({ input }) => input.title.toLowerCase() === name.toLowerCase());
  const { icon, tone } = suggestion ?? HABIT_APPEARANCE[kind];
  return { ...HABIT_APPEARANCE[kind], icon, tone };
}

export const SOURCE_NAMES: Record<HabitSource, string> = {
  manual: 'Manual',
  health: 'Health',
  wearable: 'Watch',
};
