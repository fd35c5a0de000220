import type { WeeklyPlan, WeeklyPublicationResult } from '../../../api/generated';
import { Banner } from '../../../components';
import { formatCount } from '../../../utils/numbers';

type Outcome = WeeklyPublicationResult['outcome'];

const REFUSALS: { outcome: Outcome; title: string }[] = [
  { outcome: 'changed', title: 'Not published, because something changed:' },
  { outcome: 'unavailable', title: 'Not published, no longer on your roster:' },
  { outcome: 'failed', title: 'Not published, please try again:' },
];

interface PublicationReportProps {
  /** The plans that were submitted. */
  plans: WeeklyPlan[];
  results: WeeklyPublicationResult[];
}

export function PublicationReport({ plans, results }: PublicationReportProps) {
  const listNames = (outcome: Outcome) =>
    plans
      .filter(({ member }) =>
        results.some((result) => result.memberId === member.id && result.outcome === outcome),
      )
      .map(({ member }) => member.displayName);
  const earlierCount = listNames('already_published').length;
  const publishedCount = listNames('published').length + earlierCount;
  const earlierNote = earlierCount > 0 ? `${formatCount(earlierCount, 'was', 'were')} already out. ` : '';

  return (
    <>
      {publishedCount > 0 && (
        <Banner
          tone="primary"
          icon="checkmark-circle"
          title={`${formatCount(publishedCount, 'plan')} published.`}
          message={`${earlierNote}${publishedCount === 1 ? 'She was' : 'Each member was'} notified.`}
        />
      )}
      {REFUSALS.map(({ outcome, title }) => {
        const names = listNames(outcome);
        return names.length > 0 && <Banner key={outcome} title={title} message={`${names.join(', ')}.`} />;
      })}
    </>
  );
}
