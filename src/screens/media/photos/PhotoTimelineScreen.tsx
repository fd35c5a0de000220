import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

import { Button, Card, CardHeader, EmptyState, IconButton, SkeletonCards } from '../../../components';
import { useSubmissions } from '../../../hooks/media/useSubmissions';
import { useAccount, useIsEnrolledMember } from '../../../hooks/useAccount';
import { formatDateWithYear } from '../../../utils/dates';
import { StatusChip } from '../submissions/StatusChip';
import { SubmissionList } from '../submissions/SubmissionList';
import { useOpenSubmission } from '../submissions/useOpenSubmission';
import { PhotoSetPreview } from './PhotoSetPreview';

export function PhotoTimelineScreen({ route }: StaticScreenProps<{ memberId: string } | undefined>) {
  const navigation = useNavigation();
  const openSubmission = useOpenSubmission();
  const account = useAccount();
  const canAdd = useIsEnrolledMember();
  const memberId = route.params?.memberId ?? account.id;
  const photoSets = useSubmissions(memberId, 'progress_photo');
  const canCompare = (photoSets.submissions?.length ?? 0) > 1;

  useLayoutEffect(() => {
    const openComparison = () => navigation.navigate('ComparePhotos', { memberId });
    navigation.setOptions({
      headerRight: () =>
        canCompare && <IconButton icon="swap-horizontal" label="Compare photos" onPress={openComparison} />,
    });
  }, [canCompare, memberId, navigation]);

  return (
    <SubmissionList
      {...photoSets}
      variant="cards"
      renderItem={(photoSet) => (
        <Card onPress={() => openSubmission(photoSet.id)}>
          <CardHeader
            title={formatDateWithYear(photoSet.date)}
            trailing={<StatusChip submission={photoSet} />}
          />
          <PhotoSetPreview photoSet={photoSet} />
        </Card>
      )}
      skeleton={<SkeletonCards heights={[240, 240]} />}
      emptyState={
        <EmptyState
          icon="images"
          title="No photos yet"
          message={canAdd ? "A set every few weeks shows what the scale can't." : undefined}
        />
      }
      footer={
        canAdd && <Button icon="add" label="Add photos" onPress={() => navigation.navigate('AddPhotos')} />
      }
    />
  );
}
