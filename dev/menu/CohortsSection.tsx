import { useAuthSessionStore } from '../../src/stores/authSession';
import { controlApi } from '../controlApi';
import { DevSection } from './DevSection';

export function CohortsSection() {
  const accountId = useAuthSessionStore((state) => state.accountId);
  if (!accountId) return null;
  return (
    <DevSection
      title="Onboarding"
      actions={[
        { label: 'Create a cohort', run: () => controlApi.post('/cohorts', {}) },
        {
          label: 'Move my welcome session into the past',
          run: () => controlApi.post(`/members/${accountId}/finish-welcome-session`),
        },
      ]}
    />
  );
}
