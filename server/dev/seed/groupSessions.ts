import { randomUUID } from 'node:crypto';
import { nextWednesday } from 'date-fns/nextWednesday';
import { set } from 'date-fns/set';
import { subWeeks } from 'date-fns/subWeeks';
import { groupSessions } from '../../src/db/schema/groupSessions.js';
import { createSeries } from '../../src/services/groupSessions/series.js';
import { getSampleUrl, insertMedia } from '../factories/media.js';
import type { DemoSeed } from './index.js';

/** Latest first. The latest has no recording yet, so that the lead has one to upload. */
const PAST_TITLES = [
  'Sleep, stress and cravings',
  'Eating out without guilt',
  'Training around your cycle',
  'Protein made simple',
  'When the scale stalls',
];

export const seedGroupSessions: DemoSeed = async (context, { staff: { rosa } }) => {
  const startsAt = set(nextWednesday(context.clock.now()), {
    hours: 19,
    minutes: 0,
    seconds: 0,
    milliseconds: 0,
  });
  const details = {
    hostId: rosa.id,
    durationMin: 60,
    joinUrl: 'https://meet.example.com/group-coaching',
    description:
      'Bring a win and a question. We start with a short topic, then open the floor. Cameras are optional.',
  };
  await createSeries(
    context,
    { ...details, id: randomUUID(), title: 'Group coaching', startsAt },
    rosa.timezone,
  );

  for (const [index, title] of PAST_TITLES.entries()) {
    const recordingId =
      index === 0
        ? null
        : await insertMedia(context, { kind: 'session_recording', source: getSampleUrl('60-seconds.mp4') });
    await context.db
      .insert(groupSessions)
      .values({ ...details, kind: 'weekly', title, recordingId, startsAt: subWeeks(startsAt, index + 1) });
  }
};
