import { randomUUID } from 'node:crypto';
import { subHours } from 'date-fns/subHours';
import type { ReportReason } from '../../src/domain/community/community.js';
import { addHeldTerm } from '../../src/services/community/heldTerms.js';
import { setPostPin } from '../../src/services/community/pins.js';
import { savePost } from '../../src/services/community/posts.js';
import { reportPost, setPostLike } from '../../src/services/community/reactions.js';
import { insertAnnouncement, insertTopic } from '../factories/community.js';
import { createPastContext, drawNumber } from './history.js';
import type { DemoSeed } from './index.js';
import type { DemoPeople } from './people.js';

type PersonKey = keyof DemoPeople['members'] | keyof DemoPeople['staff'];

const TOPICS = {
  news: { name: 'News', description: 'Updates from Rosa and the coaches.', isStaffOnly: true },
  wins: { name: 'Wins', description: 'Big, small, and nothing to do with the scale.' },
  training: { name: 'Training', description: 'Workouts, soreness, swaps and home set-ups.' },
  food: { name: 'Food', description: 'Recipes, meal prep and eating out.' },
  hello: { name: 'Say hello', description: "New here? Tell us who you are and what you're working toward." },
};

const HELD_TERMS = ['detox tea', 'diet pills', 'discount code', 'laxatives'];

interface DemoPost {
  topic: keyof typeof TOPICS;
  author: PersonKey;
  hoursAgo: number;
  body: string;
  isPinned?: boolean;
  isAnnouncement?: boolean;
  replies?: [author: PersonKey, body: string][];
  reports?: [reporter: PersonKey, reason: ReportReason, details?: string][];
}

const POSTS: DemoPost[] = [
  {
    topic: 'news',
    author: 'rosa',
    hoursAgo: 50,
    isAnnouncement: true,
    body: 'New in the Library: short Pilates sessions for the days when ten minutes is all you have. Tell us what you think!',
  },
  {
    topic: 'news',
    author: 'rosa',
    hoursAgo: 120,
    isPinned: true,
    body: "This month's theme is strength you can feel. Bring one everyday thing that got easier to Wednesday's call.",
    replies: [['bea', 'Stairs. All four flights!']],
  },
  {
    topic: 'food',
    author: 'priya',
    hoursAgo: 98,
    body: 'Vegetarians: what gets you to your protein on busy days? I always land about 25 g short.',
    replies: [
      ['chloe', 'Edamame in the freezer and silken tofu in smoothies. You cannot taste it, I promise.'],
      [
        'dana',
        "Put 30 g in breakfast and the rest of the day gets much easier. I'll add two ideas to next week's plan.",
      ],
    ],
  },
  {
    topic: 'training',
    author: 'sana',
    hoursAgo: 75,
    body: 'Is it normal to be this sore two days after lower body day?',
    replies: [
      [
        'imani',
        'Very normal, and day two is usually the peak. A walk helps. Anything sharp, message your coach.',
      ],
    ],
  },
  {
    topic: 'food',
    author: 'jade',
    hoursAgo: 110,
    body: 'Honestly, just skip dinner all week. I did it before my holiday and it beats any meal plan.',
    reports: [
      ['priya', 'harmful_advice', 'Some of us have a history with this.'],
      ['sana', 'harmful_advice'],
      ['chloe', 'other'],
    ],
  },
  {
    topic: 'hello',
    author: 'nora',
    hoursAgo: 27,
    body: "Hi all! Nora here, nurse and mum of two. My welcome session is this week and I've never lifted anything heavier than a toddler.",
    replies: [
      ['ana', 'Toddlers count. Welcome!'],
      ['maya', 'I was you six weeks ago. The first workout is the hardest one.'],
    ],
  },
  {
    topic: 'food',
    author: 'alexandria',
    hoursAgo: 14,
    body: 'My sister keeps recommending a detox tea. Is there anything to it?',
  },
  {
    topic: 'wins',
    author: 'maya',
    hoursAgo: 9,
    body: 'Carried all the groceries up in one trip today. Six weeks ago that was three trips and a sit-down.',
    replies: [
      ['dana', "That's every one of those goblet squats paying off."],
      ['priya', 'One-trip club!'],
    ],
  },
  {
    topic: 'wins',
    author: 'ana',
    hoursAgo: 4,
    body: 'First full push-up from my toes. Just one, but I made my whole family come and watch.',
    replies: [['sana', 'The first one is the hardest. So happy for you.']],
  },
];

export const seedCommunity: DemoSeed = async (context, { members, staff, membersWithHistory }) => {
  const people = { ...members, ...staff };
  const topicIds = new Map<string, string>();
  for (const [key, topic] of Object.entries(TOPICS)) topicIds.set(key, await insertTopic(context, topic));
  for (const term of HELD_TERMS) await addHeldTerm(context, term);

  for (const {
    topic,
    author,
    hoursAgo,
    body,
    isPinned,
    isAnnouncement,
    replies = [],
    reports = [],
  } of POSTS) {
    const createContext = (hoursLater: number) =>
      createPastContext(context, subHours(context.clock.now(), hoursAgo - hoursLater));
    const topicId = topicIds.get(topic) ?? '';
    const post = await savePost(createContext(0), people[author], randomUUID(), {
      topicId,
      parentId: null,
      body,
    });
    if (isAnnouncement) await insertAnnouncement(context, post.id, membersWithHistory);
    if (isPinned) await setPostPin(context, staff.rosa, post.id, true);
    for (const [index, [replyAuthor, replyBody]] of replies.entries()) {
      await savePost(createContext(index + 1), people[replyAuthor], randomUUID(), {
        topicId,
        parentId: post.id,
        body: replyBody,
      });
    }
    for (const [reporter, reason, details = ''] of reports) {
      await reportPost(createContext(2), people[reporter], post.id, { reason, details });
    }
    if (replies.length === 0) continue;
    for (const member of membersWithHistory) {
      if (member.id !== people[author].id && drawNumber(body, member.email) < 0.6)
        await setPostLike(context, member, post.id, true);
    }
  }
};
