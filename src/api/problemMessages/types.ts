import type { ProblemCode } from '../generated';

/** The text that the user reads for each problem `code` of one area. */
export type ProblemMessages = Partial<Record<ProblemCode, string>>;
