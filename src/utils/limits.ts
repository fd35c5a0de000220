import { zLimits } from '../api/generated/zod.gen';

/** The constants that the API publishes, which are the defaults of its `Limits` schema. */
export const LIMITS = zLimits.parse({});
