import type { ContentItem, Equipment, Exercise } from '../../../api/generated';
import type { IconName } from '../../../components';
import type { Tone } from '../../../theme';
import { formatDuration } from '../../../utils/units';

/** The displayed categories. A workout's category is its `workoutStyle`. */
export const CONTENT_CATEGORIES = {
  strength: {
    label: 'Strength',
    icon: 'barbell',
    tone: 'primary',
    type: 'workout',
    workoutStyle: 'strength',
  },
  pilates: { label: 'Pilates', icon: 'body', tone: 'primary', type: 'workout', workoutStyle: 'pilates' },
  breathwork: { label: 'Breathwork', icon: 'leaf', tone: 'violet', type: 'breathwork', workoutStyle: null },
  meditation: { label: 'Meditation', icon: 'moon', tone: 'violet', type: 'meditation', workoutStyle: null },
} as const satisfies Record<string, { label: string; icon: IconName; tone: Tone } & CategoryFields>;

export type ContentCategory = keyof typeof CONTENT_CATEGORIES;
type CategoryFields = Pick<ContentItem, 'type' | 'workoutStyle'>;

export const EQUIPMENT_LABELS: Record<Equipment, string> = {
  mat: 'Mat',
  dumbbells: 'Dumbbells',
  kettlebell: 'Kettlebell',
  resistance_band: 'Band',
  bench: 'Bench',
  pilates_ring: 'Pilates ring',
  pull_up_bar: 'Pull-up bar',
};

export function getContentCategory({ type, workoutStyle }: CategoryFields): ContentCategory {
  return type === 'workout' ? (workoutStyle ?? 'strength') : type;
}

/** The label, icon and tone of `item`. */
export function getContentAppearance(item: CategoryFields) {
  return CONTENT_CATEGORIES[getContentCategory(item)];
}

/** `Breathwork · 5 min`. */
export function describeContent(item: CategoryFields & Pick<ContentItem, 'durationMin'>): string {
  return `${getContentAppearance(item).label} · ${formatDuration(item.durationMin)}`;
}

export const CATEGORY_OPTIONS = Object.entries(CONTENT_CATEGORIES).map(([value, { label }]) => ({
  value: value as ContentCategory,
  label,
}));

export const EQUIPMENT_OPTIONS = Object.entries(EQUIPMENT_LABELS).map(([value, label]) => ({
  value: value as Equipment,
  label,
}));

export function describeEquipment(equipment: Equipment[]): string {
  return equipment.map((key) => EQUIPMENT_LABELS[key]).join(', ') || 'No equipment';
}

/** `3 × 8–12`, `2 × 30 s` or `3 × 10 each side`. */
export function describePrescription({ sets, reps, maxReps, measure, isPerSide }: Exercise): string {
  const amount = maxReps ? `${reps}–${maxReps}` : reps;
  return `${sets} × ${amount}${measure === 'seconds' ? ' s' : ''}${isPerSide ? ' each side' : ''}`;
}
