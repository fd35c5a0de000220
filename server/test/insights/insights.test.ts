import { describe, expect, test } from 'vitest';
import { refreshInsightsJob } from '../../src/services/insights/storedReports.js';
import { startTestServer } from '../support/testServer.js';
import { FORMULA_NAME, insertFixture } from './fixture.js';

const { context, signInUser, createStaff } = await startTestServer();
const staff = await insertFixture(context);
const lead = await signInUser(staff.rosa);
const sydneyAdmin = await createStaff('admin', { timezone: 'Australia/Sydney' });
await refreshInsightsJob.run(context);

const { body: insights } = await lead.api.get('/insights').expect(200);
const { body: contentRanking } = await lead.api.get('/insights/content').expect(200);
const { body: sydneyInsights } = await sydneyAdmin.api.get('/insights').expect(200);

const toMicros = (amount: number) => amount * 1_000_000;

async function listNames(query: object) {
  const { body } = await lead.api.get('/insights/members').query(query).expect(200);
  return body.items.map(({ displayName }) => (displayName === FORMULA_NAME ? 'Uma' : displayName)).sort();
}

async function exportLines(path: string, query: object) {
  const { text } = await lead.api
    .get(path)
    .query(query)
    .expect('Content-Type', /text\/csv/);
  return text
    .replace(/^\uFEFF/, '')
    .trimEnd()
    .split('\n');
}

describe('members', () => {
  test('counts real subscriptions by state', () => {
    expect(insights.members).toEqual({
      payingCount: 12, // Ada, Cleo, Eva, Fay, Hana, Ivy, Jo, Kim, Lia, Mia, Tia, Uma
      newCount: 2, // Lia, Mia. Tia returned, and Quin's purchase is a sandbox one.
      trialCount: 2, // Nia, Oda
      notRenewingCount: 2, // Cleo, Oda
      paymentDueCount: 1, // Ivy
    });
  });

  test("starts the month in the caller's time zone", () => {
    expect(sydneyInsights.members.newCount).toBe(3); // Kim, Lia, Mia
  });
});

describe('revenue', () => {
  test('totals each currency separately, with a twelfth of a yearly price', () => {
    expect(insights.revenue.currencies).toMatchObject([
      // Ada 79 + Cleo 50 + Fay 50 + Hana 50 + Lia 39 + Tia 79 + Uma 79
      { currencyCode: 'USD', memberCount: 7, monthlyMicros: toMicros(426) },
      // Eva 60 + Mia 45
      { currencyCode: 'EUR', memberCount: 2, monthlyMicros: toMicros(105) },
      { currencyCode: 'JPY', memberCount: 1, monthlyMicros: toMicros(9000) },
    ]);
  });

  test('measures each earlier month at its end', () => {
    expect(insights.revenue.currencies[0].history.slice(-5, -1)).toEqual([
      { month: '2026-09', memberCount: 0, monthlyMicros: 0 },
      // Ada 79 + Bea 79 + Cleo 50 + Dee 79 + Tia 79
      { month: '2026-10', memberCount: 5, monthlyMicros: toMicros(366) },
      // Ada 79 + Bea 79 + Cleo 50 + Fay 50 + Gia 50 + Hana 79 + Ivy 79 + Uma 79
      { month: '2026-11', memberCount: 8, monthlyMicros: toMicros(545) },
      // Ada 79 + Cleo 50 + Fay 50 + Hana 50 + Ivy 79 + Uma 79
      { month: '2026-12', memberCount: 6, monthlyMicros: toMicros(387) },
    ]);
  });

  test("ends a month in the caller's time zone", () => {
    // 545 without Uma's 79
    expect(sydneyInsights.revenue.currencies[0].history.at(-3).monthlyMicros).toBe(toMicros(466));
  });

  test('reports a period without a price separately', () => {
    expect(insights.revenue.unpricedMonths).toEqual(
      ['2026-11', '2026-12', '2027-01'].map((month) => ({ month, memberCount: 1 })), // Jo
    );
  });
});

describe('retention', () => {
  const summarizeGroups = ({ groups }) =>
    groups.map(({ month, memberCount, points, currentCount }) => [
      month,
      memberCount,
      points.map(({ retainedCount }) => retainedCount),
      currentCount,
    ]);

  test('follows each month of joining through the months that have ended', () => {
    expect(summarizeGroups(insights.retention)).toEqual([
      // Lia, Mia
      ['2027-01', 2, [], 2],
      // Kim
      ['2026-12', 1, [1], 1],
      // Eva, Fay, Gia, Hana, Ivy, Jo, Uma. Gia is refunded in December, and Ivy is unpaid now.
      ['2026-11', 7, [7, 6], 5],
      // Ada, Bea, Cleo, Dee, Tia. Dee and Tia leave in November, Bea in December, and Tia is back now.
      ['2026-10', 5, [5, 3, 2], 3],
    ]);
  });

  test("assigns the month of joining in the caller's time zone", () => {
    expect(summarizeGroups(sydneyInsights.retention)).toEqual([
      ['2027-01', 3, [], 3], // gains Kim
      ['2026-12', 1, [1], 1], // Uma
      ['2026-11', 6, [6, 5], 4],
      ['2026-10', 5, [5, 3, 2], 3],
    ]);
  });

  test('pools only the groups that have reached a month', () => {
    expect(insights.retention.curve).toEqual([
      { retainedCount: 13, memberCount: 13, percent: 100 }, // (5 + 7 + 1) of (5 + 7 + 1)
      { retainedCount: 9, memberCount: 12, percent: 75 }, // (3 + 6) of (5 + 7)
      { retainedCount: 2, memberCount: 5, percent: 40 },
    ]);
  });
});

test('the funnel follows the sign-ups of 90 days, without testers', () => {
  // 21 members without Ada, who signed up 94 days ago, and Quin.
  expect(insights.funnel).toEqual([
    { step: 'signed_up', reachedCount: 19, percent: 100, stoppedCount: 1 }, // Sue
    { step: 'subscribed', reachedCount: 18, percent: 95, stoppedCount: 2 }, // Nia, Pia
    { step: 'intake', reachedCount: 16, percent: 84, stoppedCount: 2 }, // Mia, Oda
    { step: 'seated', reachedCount: 14, percent: 74, stoppedCount: 2 }, // Kim, Lia
    { step: 'first_plan', reachedCount: 12, percent: 63, stoppedCount: 12 },
  ]);
});

describe('replies', () => {
  const findReplies = ({ id }) => insights.replies.find(({ coach }) => coach.id === id);

  test("times each wait from its first message to the coach's reply", () => {
    // Eva 30, Ada 120, Fay 1,440 and Cleo 1,800 minutes; Hana has waited 2 days. Not counted: Ada's wait
    // from 10 December, Eva's message that was marked answered, and Jo's wait of 3 hours.
    expect(findReplies(staff.dana)).toMatchObject({
      questionCount: 5,
      onTimeCount: 3,
      onTimePercent: 60,
      overdueCount: 1,
      medianMinutes: 780, // (120 + 1,440) / 2
    });
  });

  test('gives the covering coach the replies and open questions of an absence', () => {
    // Kim 180 minutes; Uma has waited 2.5 days.
    expect(findReplies(staff.lucia)).toMatchObject({
      questionCount: 2,
      onTimePercent: 50,
      medianMinutes: 180,
    });
    // Ivy 45 minutes, before the absence.
    expect(findReplies(staff.imani)).toMatchObject({
      questionCount: 1,
      onTimePercent: 100,
      medianMinutes: 45,
    });
  });

  test('lists the lowest share first, and no lead who wrote without answering', () => {
    expect(insights.replies.map(({ coach }) => coach.displayName)).toEqual(['Lucía', 'Dana', 'Imani']);
  });
});

describe('content', () => {
  test('ranks by the share of due items that were finished on their day', () => {
    // From 12 December to 10 January. Ada 4 of 4, Bea 1 of 1 before the lapse, Cleo 0 of 1 unpaused, Tia none
    // outside the access gap.
    expect(contentRanking.mostFinished).toMatchObject([
      { title: 'Strength, "día 1"', plannedCount: 6, finishedCount: 5, finishedPercent: 83 },
    ]);
    // Eva 2 of 5. Breathing was planned once, which is too few to rank.
    expect(contentRanking.leastFinished).toMatchObject([
      { title: '+Pilates', plannedCount: 5, finishedCount: 2, finishedPercent: 40 },
    ]);
  });

  test('counts unplanned logs too, once per member and day', () => {
    expect(contentRanking.mostLogged.map(({ logCount }) => logCount)).toEqual([7, 5, 3]);
  });
});

describe('the members behind a figure', () => {
  test.each([
    [{ group: 'paying' }, 'Ada Cleo Eva Fay Hana Ivy Jo Kim Lia Mia Tia Uma'],
    [{ group: 'trial' }, 'Nia Oda'],
    [{ group: 'not_renewing' }, 'Cleo Oda'],
    [{ group: 'payment_due' }, 'Ivy'],
    [{ group: 'joined' }, 'Lia Mia'],
    [{ group: 'joined', month: '2026-10' }, 'Ada Bea Cleo Dee Tia'],
    [{ group: 'revenue', currencyCode: 'EUR' }, 'Eva Mia'],
    [{ group: 'revenue' }, 'Jo'],
    [{ group: 'funnel', step: 'subscribed' }, 'Nia Pia'],
  ])('%j lists %s', async (query, expectedNames) => {
    expect(await listNames(query)).toEqual(expectedNames.split(' '));
  });

  test("late_reply lists a coach's late and overdue questions", async () => {
    expect(await listNames({ group: 'late_reply', coachId: staff.dana.id })).toEqual(['Cleo', 'Hana']);
  });

  test('a cursor continues after the last member of its page', async () => {
    const query = { group: 'joined', month: '2026-10', limit: 3 };
    const { body: firstPage } = await lead.api.get('/insights/members').query(query);

    const { body } = await lead.api
      .get('/insights/members')
      .query({ ...query, cursor: firstPage.nextCursor });

    expect(body).toMatchObject({
      nextCursor: null,
      items: [
        { displayName: 'Dee', coachName: 'Dana', date: '2026-11-15T12:00:00.000Z' },
        { displayName: 'Ada', coachName: 'Dana', date: '2027-02-10T12:00:00.000Z' },
      ],
    });
  });
});

describe('CSV', () => {
  test.each([
    ['members', 'Paying,12'],
    ['revenue', '2027-01,USD,7,426'],
    ['revenue', '2027-01,No price on record,1,'],
    ['retention', '2026-11,7,2,6,86'],
    ['funnel', 'Finished the intake,16,84,2'],
    ['replies', 'Lucía,2,1,50,1,180'],
    ['content', '"Strength, ""día 1""",6,5,83,5'],
    ['content', "'+Pilates,5,2,40,3"],
  ])('the %s report has the line %s', async (report, expectedLine) => {
    expect(await exportLines('/insights/export', { report })).toContain(expectedLine);
  });

  test('a member name that looks like a formula stays text', async () => {
    const lines = await exportLines('/insights/members/export', {
      group: 'late_reply',
      coachId: staff.lucia.id,
    });

    // Midnight UTC on 9 January is 8 January in New York.
    expect(lines).toEqual(['Member,Coach,Latest late question', `"'=SUM(1,2) ""Zoë""",Imani,2027-01-08`]);
  });

  test.each(['/insights/export?report=replies', '/insights/members/export?group=trial'])(
    '%s starts with a byte order mark',
    async (path) => {
      expect((await lead.api.get(path)).text).toMatch(/^\uFEFF/);
    },
  );
});

test.each([
  '/insights',
  '/insights/content',
  '/insights/export?report=revenue',
  '/insights/members?group=paying',
  '/insights/members/export?group=paying',
])('%s refuses a coach', async (path) => {
  const coach = await signInUser(staff.dana);

  await coach.api.get(path).expect(403);
});
