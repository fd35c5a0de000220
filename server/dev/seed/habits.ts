import { randomUUID } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import {
  customHabits,
  habitEntries,
  habitGoals,
  healthConnections,
  reminders,
} from '../../src/db/schema/habits.js';
import { addLocalDays, countDaysBetween, type LocalDate } from '../../src/domain/dates.js';
import type { HabitKey } from '../../src/domain/enums.js';
import { ALL_WEEKDAYS } from '../../src/domain/habits/customHabits.js';
import { getIntake } from '../../src/services/intakeAnswers.js';
import { getMemberToday } from '../../src/services/members.js';
import { drawNumber, listLoggedDates } from './history.js';
import type { DemoSeed } from './index.js';
import { DEMO_HISTORY_DAYS, type DemoMember } from './people.js';

type DemoEntry = [habitKey: HabitKey, value: number, source: 'manual' | 'health' | 'wearable'];

const WEIGHT_CHANGE_KG_PER_DAY = { lose: -0.05, maintain: 0, recomp: -0.01, gain: 0.025 };

const roundToStep = (value: number, step: number) => Number((Math.round(value / step) * step).toFixed(1));

function createPastEntries(member: DemoMember, date: LocalDate, trendWeightKg: number): DemoEntry[] {
  const drawFraction = (key: string) => drawNumber(member.email, date, key);
  const meetsWaterGoal = drawFraction('waterGoal') < member.adherenceRatio;
  const entries: DemoEntry[] = [
    ['water_ml', roundToStep((meetsWaterGoal ? 2000 : 1000) + drawFraction('water') * 700, 250), 'manual'],
    ['steps', Math.round(3500 + member.adherenceRatio * 2500 + drawFraction('steps') * 5500), 'health'],
    ['sleep_min', Math.round(385 + drawFraction('sleep') * 135), 'wearable'],
  ];
  if (drawFraction('hasWeight') < member.adherenceRatio * 0.85) {
    entries.push([
      'weight_kg',
      roundToStep(trendWeightKg + (drawFraction('weight') - 0.5) * 0.8, 0.1),
      'manual',
    ]);
  }
  if (drawFraction('hasMood') < member.adherenceRatio * 0.8)
    entries.push(['mood_1_5', Math.round(2.3 + drawFraction('mood') * 2.7), 'manual']);
  return entries;
}

function createTodayEntries(trendWeightKg: number): DemoEntry[] {
  return [
    ['water_ml', 1250, 'manual'],
    ['steps', 6240, 'health'],
    ['sleep_min', 440, 'wearable'],
    ['weight_kg', roundToStep(trendWeightKg, 0.1), 'manual'],
  ];
}

const DEMO_CUSTOM_HABITS = [
  {
    title: 'Vegetables',
    kind: 'count',
    unit: 'servings',
    isAssigned: true,
    dailyGoal: 5,
    weekdays: ALL_WEEKDAYS,
  },
  {
    title: 'Pelvic floor',
    kind: 'yes_no',
    unit: '',
    isAssigned: false,
    dailyGoal: 1,
    weekdays: [0, 1, 3, 5],
  },
] as const;

async function seedCustomHabits(context: Parameters<DemoSeed>[0], member: DemoMember): Promise<void> {
  const { db, clock } = context;
  const memberId = member.id;
  const now = clock.now();
  const today = getMemberToday(context, member);
  const effectiveFrom = addLocalDays(today, -20);
  for (const [index, { dailyGoal, weekdays: demoWeekdays, ...habit }] of DEMO_CUSTOM_HABITS.entries()) {
    // Habits are listed by `createdAt`.
    const createdAt = addMinutes(new Date(effectiveFrom), index);
    const habitKey = randomUUID();
    const weekdays: number[] = [...demoWeekdays];
    const entries = listLoggedDates(context, member)
      .filter(
        (date) => date >= effectiveFrom && date < today && weekdays.includes(new Date(date).getUTCDay()),
      )
      .map((date) => ({
        date,
        value: Math.round(dailyGoal * (0.4 + drawNumber(member.email, date, habit.title))),
      }))
      .filter(({ value }) => value > 0);
    await db.insert(customHabits).values({ ...habit, id: habitKey, memberId, createdAt });
    await db.insert(habitGoals).values({ memberId, habitKey, dailyGoal, weekdays, effectiveFrom });
    await db
      .insert(habitEntries)
      .values(
        entries.map((entry) => ({ ...entry, memberId, habitKey, source: 'manual' as const, updatedAt: now })),
      );
  }
}

export const seedHabits: DemoSeed = async (context, { members, membersWithHistory }) => {
  const { db } = context;
  const now = context.clock.now();

  for (const member of membersWithHistory) {
    const { startWeightKg, goal } = await getIntake(context, member.id);
    const today = getMemberToday(context, member);
    const rows = listLoggedDates(context, member).flatMap((date) => {
      const elapsedDays = DEMO_HISTORY_DAYS - countDaysBetween(date, today);
      const trendWeightKg =
        startWeightKg + WEIGHT_CHANGE_KG_PER_DAY[goal] * member.adherenceRatio * elapsedDays;
      const entries =
        date === today ? createTodayEntries(trendWeightKg) : createPastEntries(member, date, trendWeightKg);
      const updatedAt = date === today ? now : new Date(`${date}T12:00:00Z`);
      return entries.map(([habitKey, value, source]) => ({
        memberId: member.id,
        date,
        habitKey,
        value,
        source,
        updatedAt,
      }));
    });
    await db.insert(habitEntries).values(rows);
  }

  await seedCustomHabits(context, members.maya);
  await db
    .insert(healthConnections)
    .values({ memberId: members.maya.id, isEnabled: true, lastSyncedAt: now });
  await db.insert(reminders).values([
    { memberId: members.maya.id, habitKey: 'water_ml', time: '15:00', isEnabled: true },
    { memberId: members.maya.id, habitKey: 'mood_1_5', time: '20:30', isEnabled: true },
  ]);
};
