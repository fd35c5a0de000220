import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { GetSubmissionResponse } from '../../../api/generated';
import { EmptyState, QueryFallback, Screen, SkeletonCards } from '../../../components';
import { useSubmission } from '../../../hooks/media/useSubmissions';
import { useIsNotFound } from '../../../hooks/useIsNotFound';

interface SubmissionLoaderProps {
  submissionId: string;
  children: (data: GetSubmissionResponse, refetch: () => unknown) => ReactNode;
}

/** Renders the screen of a submission, and unmounts it once the submission is deleted or made private. */
export function SubmissionLoader({ submissionId, children }: SubmissionLoaderProps) {
  const navigation = useNavigation();
  const query = useSubmission(submissionId);
  const isNotFound = useIsNotFound(query);
  if (query.data) return children(query.data, query.refetch);
  return (
    <Screen>
      {isNotFound ? (
        <EmptyState
          icon="eye-off"
          tone="muted"
          title="This isn't available any more"
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      ) : (
        <QueryFallback query={query} skeleton={<SkeletonCards heights={[240, 96, 110]} />} />
      )}
    </Screen>
  );
}
