import { isOfflineError } from '../../../api/apiProblem';
import { AppText, Banner, EmptyState, ErrorBanner, Button, SkeletonRows, Stack } from '../../../components';
import type { PickerFilter } from './pickerSections';

const EMPTY_STATES = {
  all: {
    icon: 'search',
    title: 'What did you eat?',
    message: 'Try "latte", "2 eggs" or "150g chicken". Foods you log will wait here.',
  },
  food: {
    icon: 'pricetag',
    title: 'No foods of your own yet',
    message: 'Save a label once, or star any food.',
  },
  meal: {
    icon: 'bookmark',
    title: 'No saved meals yet',
    message: 'Save foods you eat together, and log them with one tap.',
  },
  recipe: {
    icon: 'restaurant',
    title: 'No recipes of your own yet',
    message: 'Build one once, then log it by serving or weight.',
  },
} as const;

interface PickerStatusProps {
  filter: PickerFilter;
  isSearching: boolean;
  isLoading: boolean;
  isEmpty: boolean;
  error: unknown;
  onRetry: () => void;
}

/** The loading, offline, error or empty state below the picker's sections. */
export function PickerStatus({ filter, isSearching, isLoading, isEmpty, error, onRetry }: PickerStatusProps) {
  if (isOfflineError(error)) {
    if (!isSearching && !isEmpty) return null;
    return (
      <Banner icon="cloud-offline" tone="muted" message="Only your own foods show until you're connected." />
    );
  }
  if (error) {
    return (
      <Stack gap={0}>
        <ErrorBanner error={error} />
        <Button label="Retry" variant="text" onPress={onRetry} />
      </Stack>
    );
  }
  if (isLoading) return <SkeletonRows rowCount={3} />;
  if (!isEmpty) return null;
  if (!isSearching) return <EmptyState {...EMPTY_STATES[filter]} />;
  return (
    <AppText tone="muted" align="center">
      {filter === 'all'
        ? 'We found no food by that name. Try fewer words, or enter it yourself.'
        : 'Nothing here by that name. Try All.'}
    </AppText>
  );
}
