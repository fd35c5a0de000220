import { useQueryClient } from '@tanstack/react-query';

import { invalidateOperations } from '../../../api/queryKeys';
import { AppText, Screen } from '../../../components';
import { FormChecksCard } from '../formChecks/FormChecksCard';
import { PhotosCard } from './PhotosCard';

/** The photos and form checks that a member has shared with staff. */
export function MemberMediaTab({ memberId, firstName }: { memberId: string; firstName: string }) {
  const queryClient = useQueryClient();
  return (
    <Screen onRefresh={() => invalidateOperations(queryClient, ['listSubmissions'])}>
      <PhotosCard memberId={memberId} />
      <FormChecksCard memberId={memberId} />
      <AppText variant="caption" tone="muted" align="center">
        {`You see only what ${firstName} chooses to share.`}
      </AppText>
    </Screen>
  );
}
