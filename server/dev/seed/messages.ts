import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { randomUUID } from 'node:crypto';
import { subMinutes } from 'date-fns/subMinutes';
import type { TransactionContext } from '../../src/context.js';
import { addLocalDays, toLocalDate } from '../../src/domain/dates.js';
import type { Member, User } from '../../src/services/members.js';
import { recordRead } from '../../src/services/messages/receipts.js';
import { saveSavedReply } from '../../src/services/messages/savedReplies.js';
import { postPlanUpdate, storeMessage } from '../../src/services/messages/sending.js';
import { seedGroupSessions } from './groupSessions.js';
import { createPastContext } from './history.js';
import type { DemoSeed } from './index.js';
import type { DemoPeople } from './people.js';

/** `plan` posts a meal plan update from the coach. */
type DemoMessage = [ageMinutes: number, author: 'member' | 'coach' | 'lead' | 'plan', body?: string];

interface DemoThread {
  messages: DemoMessage[];
  /** Whether the last sender's trailing messages are unread. */
  isUnread?: boolean;
}

const DEMO_THREADS: Partial<Record<keyof DemoPeople['members'], DemoThread>> = {
  maya: {
    isUnread: true,
    messages: [
      [
        41 * minutesInDay,
        'coach',
        'Welcome to Sorrel, Maya! Your first week is ready. Ask me anything, any time.',
      ],
      [41 * minutesInDay - 30, 'member', "Thank you! A bit nervous, but I'm in."],
      [20 * minutesInDay, 'member', 'My knee grumbled on the lunges today. Should I skip them?'],
      [
        20 * minutesInDay - 50,
        'coach',
        'Swap them for glute bridges this week, and stop anything that feels sharp.',
      ],
      [8 * minutesInDay, 'lead', "Rosa here. Five weeks without missing a workout! I'm so proud of you."],
      [8 * minutesInDay - 20, 'member', 'That made my day, thank you'],
      [190, 'coach', 'Morning! Your trend is right on pace, so we keep the same macros this week.'],
      [189, 'plan'],
      [95, 'member', 'Thank you! Eating out on Friday, any tips?'],
      [40, 'coach', 'Protein first, and enjoy it.'],
    ],
  },
  priya: {
    isUnread: true,
    messages: [
      [6 * minutesInDay, 'coach', 'How did the lentil bowls go down?'],
      [6 * minutesInDay - 90, 'member', 'Loved them. Even my kids ate them.'],
      [6 * minutesInDay - 120, 'coach', "That's the best review. They stay in the plan."],
      [19 * minutesInHour + 3, 'member', "I'm struggling to reach my protein without meat."],
      [19 * minutesInHour, 'member', 'Is a shake every day okay?'],
    ],
  },
  jade: {
    isUnread: true,
    messages: [
      [5 * minutesInDay, 'member', 'Work is wild this week, I might go quiet.'],
      [5 * minutesInDay - 45, 'coach', 'Thanks for telling me. Water and one walk a day is plenty.'],
      [minutesInDay + 2 * minutesInHour, 'coach', 'Thinking of you. Want a lighter week?'],
    ],
  },
  ana: {
    messages: [
      [2 * minutesInDay, 'member', 'New deadlift record this morning!'],
      [2 * minutesInDay - 25, 'coach', "Yes, Ana! Let's add 2.5 kg next week."],
    ],
  },
  sana: {
    messages: [
      [3 * minutesInHour, 'member', "I'm travelling next week with only a hotel gym. Can we adapt?"],
    ],
  },
  nora: {
    messages: [
      [minutesInDay, 'member', 'Hi Dana! Should I bring anything to the welcome session?'],
      [minutesInDay - 35, 'coach', 'Just your questions. See you there!'],
    ],
  },
  alexandria: {
    isUnread: true,
    messages: [
      [
        7 * minutesInHour,
        'member',
        "I've been sleeping badly and I'm hungry every evening. Could that be connected?",
      ],
    ],
  },
  lena: {
    messages: [
      [9 * minutesInDay, 'member', "I'm taking a break for a while. Thank you for everything."],
      [9 * minutesInDay - minutesInHour, 'coach', "You did so well, Lena. I'll be here when you're ready."],
    ],
  },
};

const SAVED_REPLIES = [
  {
    title: 'Eating out',
    body: "Enjoy it, {name}! Pick your protein first, add something green, and don't skip meals to save up for it.",
  },
  {
    title: 'Great week',
    body: "What a week, {name}. You showed up again and again, and it's starting to show.",
  },
  {
    title: 'More protein',
    body: 'Good question, {name}. A shake a day is fine. Greek yogurt, tofu and lentils are easy wins too.',
  },
  {
    title: 'Quiet lately',
    body: "Hi {name}, just checking in. How's your week? One small thing today is plenty.",
  },
];

async function seedThread(
  context: TransactionContext,
  member: Member,
  staff: Record<'coach' | 'lead', User>,
  thread: DemoThread,
) {
  const now = context.clock.now();
  const rewindClock = (ageMinutes: number) => createPastContext(context, subMinutes(now, ageMinutes));
  for (const [index, [ageMinutes, author, body = '']] of thread.messages.entries()) {
    if (author === 'plan') {
      const from = toLocalDate(now, member.timezone);
      const planUpdate = { kind: 'meal_plan', from, to: addLocalDays(from, 6) } as const;
      await postPlanUpdate(rewindClock(ageMinutes), staff.coach.id, member.id, planUpdate);
      continue;
    }
    const sender = author === 'member' ? member : staff[author];
    const { message } = await storeMessage(rewindClock(ageMinutes), sender, member, {
      id: randomUUID(),
      memberId: member.id,
      body,
    });
    const isInLastRun = thread.messages.slice(index).every(([, laterAuthor]) => laterAuthor === author);
    if (thread.isUnread && isInLastRun) continue;
    await recordRead(rewindClock(ageMinutes - 15), member, {
      isReadByMember: author !== 'member',
      lastSentAt: message.sentAt,
    });
  }
}

export const seedMessages: DemoSeed = async (context, people) => {
  const { rosa, dana, imani } = people.staff;
  for (const [key, thread] of Object.entries(DEMO_THREADS)) {
    const member = people.members[key as keyof DemoPeople['members']];
    await seedThread(
      context,
      member,
      { coach: member.coachId === dana.id ? dana : imani, lead: rosa },
      thread,
    );
  }
  for (const reply of SAVED_REPLIES) await saveSavedReply(context, dana.id, randomUUID(), reply);
  await seedGroupSessions(context, people);
};
