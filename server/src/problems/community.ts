export const COMMUNITY_PROBLEMS = {
  posting_suspended: 403,
  topic_closed: 409,
  topic_name_taken: 409,
  own_post: 409,
  pin_limit_reached: 409,
} as const;
