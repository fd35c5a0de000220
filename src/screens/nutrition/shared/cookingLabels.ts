import type { CookingPreferences, RecipeRating } from '../../../api/generated';
import type { IconName } from '../../../components';
import type { Tone } from '../../../theme';

/** Indexed by `shoppingWeekday`. */
export const WEEKDAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

export const RATING_STYLES: Record<RecipeRating, { label: string; icon: IconName; tone: Tone }> = {
  love: { label: 'Love it', icon: 'heart', tone: 'primary' },
  not_again: { label: 'Not again', icon: 'thumbs-down', tone: 'amber' },
};

/** `Dinner for 4 · 30 min on weeknights · shops on Saturday · simple weeks`. */
export function describeCookingPreferences(preferences: CookingPreferences): string {
  const { householdSize, weeknightMinutes, shoppingWeekday, variety } = preferences;
  return [
    `Dinner for ${householdSize}`,
    `${weeknightMinutes} min on weeknights`,
    shoppingWeekday !== null && `shops on ${WEEKDAY_NAMES[shoppingWeekday]}`,
    `${variety} weeks`,
  ]
    .filter(Boolean)
    .join(' · ');
}
