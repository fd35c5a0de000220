import type { ForumSuspension } from '../../../api/generated';
import { Banner } from '../../../components';
import { formatDateTime } from '../../../utils/dates';

export function SuspensionBanner({ suspension: { endsAt } }: { suspension: ForumSuspension }) {
  return (
    <Banner
      icon="pause-circle"
      title={endsAt ? `Your posting is paused until ${formatDateTime(endsAt)}.` : 'Your posting is paused.'}
      message="You can still read and like posts."
    />
  );
}
