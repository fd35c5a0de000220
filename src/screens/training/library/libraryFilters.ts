import type { Equipment } from '../../../api/generated';
import type { ContentQuery } from '../../../hooks/training/useContentItems';
import { CATEGORY_OPTIONS, CONTENT_CATEGORIES, type ContentCategory } from '../shared/contentLabels';

export const DURATION_FILTERS = {
  short: { label: 'Up to 15 min', query: { maxDurationMin: 15 } },
  medium: { label: '16–30 min', query: { minDurationMin: 16, maxDurationMin: 30 } },
  long: { label: 'Over 30 min', query: { minDurationMin: 31 } },
} as const;

export const CATEGORY_FILTER_OPTIONS = [
  { value: null, label: 'All' },
  ...CATEGORY_OPTIONS.map((option) => ({ ...option, icon: CONTENT_CATEGORIES[option.value].icon })),
];

export interface LibraryFilters {
  search: string;
  category: ContentCategory | null;
  duration: keyof typeof DURATION_FILTERS | null;
  /** An item matches when it uses any of these. Empty means no filter. */
  equipment: (Equipment | 'none')[];
}

export const NO_FILTERS: LibraryFilters = { search: '', category: null, duration: null, equipment: [] };

export function toContentQuery({ search, category, duration, equipment }: LibraryFilters): ContentQuery {
  const { type, workoutStyle } = category ? CONTENT_CATEGORIES[category] : {};
  return {
    search: search.trim() || undefined,
    type,
    workoutStyle: workoutStyle ?? undefined,
    availableEquipment: equipment.join(',') || undefined,
    ...(duration && DURATION_FILTERS[duration].query),
  };
}

export function hasAnyFilter(filters: LibraryFilters): boolean {
  return Object.values(toContentQuery(filters)).some((value) => value !== undefined);
}
