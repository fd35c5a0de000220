import { randomUUID } from 'node:crypto';
import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';
import { and, eq, lt } from 'drizzle-orm';
import { notifications } from '../../src/db/schema/notifications.js';
import { toLocalDate } from '../../src/domain/dates.js';
import { POSES } from '../../src/domain/media/media.js';
import { getCurrentUser } from '../../src/services/accounts/users.js';
import { reviewSubmission } from '../../src/services/media/reviews.js';
import { uploadMedia } from '../../src/services/media/uploads.js';
import { getSampleUrl, openSource } from '../factories/media.js';
import type { DevContext } from '../fakeAdapters.js';
import { drawPhoto, type Figure } from './drawPhoto.js';
import { createPastContext } from './history.js';
import type { DemoSeed } from './index.js';
import type { DemoPeople } from './people.js';

type DemoSubmission = {
  member: keyof DemoPeople['members'];
  hoursAgo: number;
  note?: string;
  /** Coach comments, each with an optional position in the video. */
  comments?: [text: string, atSeconds?: number][];
} & ({ exerciseName: string; video: string } | { figure: Figure; isPrivate?: boolean });

const MAYA = { skinColor: '#C99677', topColor: '#2FB58A' };
const SANA = { skinColor: '#B07C58', topColor: '#9B87E6' };
const SQUAT = { exerciseName: 'Goblet squat', video: 'squat.mp4' };
const DEADLIFT = { exerciseName: 'Romanian deadlift', video: 'hinge.mp4' };

/** Oldest first. */
const SUBMISSIONS: DemoSubmission[] = [
  {
    member: 'maya',
    hoursAgo: 41 * 24,
    figure: { ...MAYA, widthScale: 1.16 },
    note: 'Day one. A bit nervous about these!',
    comments: [["Thank you for trusting me with these. You'll be so glad you took them."]],
  },
  {
    member: 'sana',
    hoursAgo: 30 * 24,
    figure: { ...SANA, widthScale: 1.1 },
    comments: [['A great starting point. Same spot and light next time.']],
  },
  { member: 'maya', hoursAgo: 22 * 24, figure: { ...MAYA, widthScale: 1.08 }, isPrivate: true },
  {
    member: 'maya',
    hoursAgo: 9 * 24,
    ...DEADLIFT,
    note: 'I feel this more in my back than my hamstrings.',
    comments: [
      ['Lovely flat back here. Send your hips further behind you and the hamstrings will take over.', 1.5],
      ['Keep the weights brushing your legs on the way down.', 7],
    ],
  },
  {
    member: 'maya',
    hoursAgo: 7 * 24,
    figure: { ...MAYA, widthScale: 1 },
    comments: [['Your posture has changed so much.']],
  },
  { member: 'priya', hoursAgo: 29, ...DEADLIFT, note: 'Went up to 20 kg. Does my back still look okay?' },
  { member: 'alexandria', hoursAgo: 20, ...SQUAT, note: 'My heels want to lift.' },
  {
    member: 'sana',
    hoursAgo: 8,
    figure: { ...SANA, widthScale: 1.02 },
    note: 'Four weeks in. My jeans fit differently!',
  },
  {
    member: 'maya',
    hoursAgo: 3,
    ...SQUAT,
    note: 'My left knee feels off at the bottom. Am I going too deep?',
  },
];

async function seedSubmission(
  context: DevContext,
  { members, staff }: DemoPeople,
  submission: DemoSubmission,
) {
  const member = members[submission.member];
  const account = await getCurrentUser(context, member.id);
  const sentAt = subHours(context.clock.now(), submission.hoursAgo);
  const pastContext = createPastContext(context, sentAt);
  const fields = {
    submissionId: randomUUID(),
    date: toLocalDate(sentAt, member.timezone),
    note: submission.note ?? '',
  };

  if ('video' in submission) {
    const { exerciseName, video } = submission;
    await uploadMedia(
      pastContext,
      account,
      { ...fields, id: randomUUID(), kind: 'form_check', exerciseName },
      openSource(getSampleUrl(video)),
    );
  } else {
    const setFields = {
      ...fields,
      kind: 'progress_photo',
      photoCount: POSES.length,
      isPrivate: submission.isPrivate ?? false,
    } as const;
    for (const pose of POSES) {
      const photo = openSource(await drawPhoto(pose, submission.figure));
      await uploadMedia(pastContext, account, { ...setFields, id: randomUUID(), pose }, photo);
    }
  }

  if (!submission.comments) return;
  const comments = submission.comments.map(([text, atSeconds = null]) => ({
    id: randomUUID(),
    text,
    atSeconds,
  }));
  const reviewContext = createPastContext(context, subHours(context.clock.now(), submission.hoursAgo - 18));
  const coach = await getCurrentUser(context, staff.dana.id);
  await reviewSubmission(reviewContext, coach, fields.submissionId, { comments });
}

export const seedMedia: DemoSeed = async (context, people) => {
  for (const submission of SUBMISSIONS) await seedSubmission(context, people, submission);
  const now = context.clock.now();
  await context.db
    .update(notifications)
    .set({ readAt: now })
    .where(and(eq(notifications.category, 'review'), lt(notifications.createdAt, subDays(now, 1))));
};
