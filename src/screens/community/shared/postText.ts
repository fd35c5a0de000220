import type { ForumPost, ReportInput } from '../../../api/generated';
import { zForumPostInput } from '../../../api/generated/zod.gen';
import { formatCount } from '../../../utils/numbers';

const MAX_BODY_LENGTH = zForumPostInput.shape.body.maxLength ?? Infinity;

export const HELD_MESSAGE = 'Thanks. It will appear once the program lead has had a look.';

export const REPORT_REASON_LABELS: Record<ReportInput['reason'], string> = {
  unkind: 'Unkind or bullying',
  harmful_advice: 'Harmful advice',
  spam: 'Spam or selling',
  private_information: 'Private information',
  other: 'Something else',
};

export function getAuthorName({ author }: ForumPost): string {
  return author?.displayName ?? 'Deleted member';
}

/** The message for a `body` that is too long. The field accepts it, so that pasted text is not cut off. */
export function findLengthError(body: string): string | undefined {
  const excessLength = body.trim().length - MAX_BODY_LENGTH;
  return excessLength > 0 ? `That's ${formatCount(excessLength, 'character')} too long.` : undefined;
}
