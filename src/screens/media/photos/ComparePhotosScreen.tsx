import type { StaticScreenProps } from '@react-navigation/native';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useState } from 'react';

import type { MediaSubmission } from '../../../api/generated';
import {
  AppText,
  ChipGroup,
  EmptyState,
  LabeledField,
  QueryView,
  Screen,
  SkeletonCards,
} from '../../../components';
import { useSubmissions } from '../../../hooks/media/useSubmissions';
import { useAccount } from '../../../hooks/useAccount';
import { formatDateWithYear } from '../../../utils/dates';
import { formatCount } from '../../../utils/numbers';
import { PoseComparison } from './PoseComparison';

export function ComparePhotosScreen({ route }: StaticScreenProps<{ memberId: string } | undefined>) {
  const account = useAccount();
  const { query } = useSubmissions(route.params?.memberId ?? account.id, 'progress_photo');
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;

  // The default comparison starts from the oldest set, which is on the last page.
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);

  return (
    <Screen onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<SkeletonCards heights={[44, 230, 64, 64]} />}>
        {(photoSets) => <Comparison photoSets={photoSets.filter(({ files }) => files.length > 0)} />}
      </QueryView>
    </Screen>
  );
}

function describeInterval(firstDate: string, secondDate: string): string {
  const dayCount = Math.abs(differenceInCalendarDays(parseISO(secondDate), parseISO(firstDate)));
  if (dayCount === 0) return 'Same day';
  return `${dayCount < 14 ? formatCount(dayCount, 'day') : formatCount(Math.round(dayCount / 7), 'week')} apart`;
}

/** `photoSets` is ordered newest first. */
function Comparison({ photoSets }: { photoSets: MediaSubmission[] }) {
  const [beforeId, setBeforeId] = useState<string>();
  const [afterId, setAfterId] = useState<string>();
  const before = photoSets.find(({ id }) => id === beforeId) ?? photoSets.at(-1);
  const after = photoSets.find(({ id }) => id === afterId) ?? photoSets[0];
  if (!before || !after || photoSets.length < 2) {
    return (
      <EmptyState
        icon="swap-horizontal"
        title="Nothing to compare yet"
        message="It takes two sets of photos."
      />
    );
  }
  // Each list starts with its default set, so that the selected chip is in view.
  const afterOptions = photoSets.map(({ id, date }) => ({ value: id, label: formatDateWithYear(date) }));
  const beforeOptions = [...afterOptions].reverse();

  return (
    <>
      <PoseComparison before={before} after={after} />
      <AppText variant="heading" align="center">
        {describeInterval(before.date, after.date)}
      </AppText>
      <LabeledField label="Before">
        <ChipGroup
          isScrollable
          label="Before"
          options={beforeOptions}
          value={before.id}
          onChange={setBeforeId}
        />
      </LabeledField>
      <LabeledField label="After">
        <ChipGroup isScrollable label="After" options={afterOptions} value={after.id} onChange={setAfterId} />
      </LabeledField>
    </>
  );
}
