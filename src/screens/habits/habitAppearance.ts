import type { HabitKey, HabitSource } from '../../api/generated';
import type { IconName } from '../../components';
import type { Tone } from '../../theme';

export const HABIT_APPEARANCE: Record<HabitKey, { icon: IconName; tone: Tone; emptyPrompt: string }> = {
  water_ml: { icon: 'water', tone: 'blue', emptyPrompt: 'Start with a glass' },
  steps: { icon: 'footsteps', tone: 'primary', emptyPrompt: 'No steps yet today' },
  sleep_min: { icon: 'moon', tone: 'violet', emptyPrompt: 'How did you sleep?' },
  weight_kg: { icon: 'scale', tone: 'amber', emptyPrompt: 'No weigh-in today' },
  mood_1_5: { icon: 'happy', tone: 'error', emptyPrompt: 'How do you feel today?' },
};

export const SOURCE_NAMES: Record<HabitSource, string> = {
  manual: 'Manual',
  health: 'Health',
  wearable: 'Watch',
};
