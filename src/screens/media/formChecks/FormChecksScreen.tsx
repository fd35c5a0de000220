import { useNavigation, type StaticScreenProps } from '@react-navigation/native';

import { Button, EmptyState } from '../../../components';
import { useSubmissions } from '../../../hooks/media/useSubmissions';
import { useAccount, useIsEnrolledMember } from '../../../hooks/useAccount';
import { SubmissionList } from '../submissions/SubmissionList';
import { FormCheckRow } from './FormCheckRow';

export function FormChecksScreen({ route }: StaticScreenProps<{ memberId: string } | undefined>) {
  const navigation = useNavigation();
  const account = useAccount();
  const canSend = useIsEnrolledMember();
  const formChecks = useSubmissions(route.params?.memberId ?? account.id, 'form_check');

  return (
    <SubmissionList
      {...formChecks}
      variant="rows"
      renderItem={(submission) => <FormCheckRow submission={submission} />}
      emptyState={
        <EmptyState
          icon="videocam"
          title="No form checks yet"
          message={
            canSend
              ? 'Film a few reps, and your coach will tell you what to keep and what to change.'
              : undefined
          }
        />
      }
      footer={
        canSend && (
          <Button icon="add" label="New form check" onPress={() => navigation.navigate('FormCheck')} />
        )
      }
    />
  );
}
