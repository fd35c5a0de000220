import { LIMITS } from '../../utils/limits';
import type { ProblemMessages } from './types';

export const communityMessages: ProblemMessages = {
  posting_suspended: 'Your posting is paused for now.',
  topic_closed: "That topic isn't open for new posts.",
  topic_name_taken: 'Another topic already has that name.',
  own_post: "That's your own post.",
  pin_limit_reached: `A topic can have ${LIMITS.MAX_PINNED_POSTS_PER_TOPIC} pinned posts. Unpin one first.`,
};
