import { EmptyState } from '../../../components';

export function PlanPendingState({ message }: { message: string }) {
  return <EmptyState icon="sparkles" title="Your coach is building your plan." message={message} />;
}
