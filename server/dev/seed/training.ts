import { randomUUID } from 'node:crypto';
import { TZDate } from '@date-fns/tz';
import { min } from 'date-fns/min';
import { subHours } from 'date-fns/subHours';
import { daysInWeek } from 'date-fns/constants';
import { getBuiltInExercise } from '../../src/db/exerciseData.js';
import {
  programDayItems,
  programDays,
  programTemplateItems,
  programTemplates,
  workoutLogs,
} from '../../src/db/schema/training.js';
import { addLocalDays, countDaysBetween, listDates, type LocalDate } from '../../src/domain/dates.js';
import { type LoggedExercise } from '../../src/domain/training/training.js';
import { getMemberToday } from '../../src/services/members.js';
import { getSampleUrl, insertMedia } from '../factories/media.js';
import { insertContentItem } from '../factories/training.js';
import type { DevContext } from '../fakeAdapters.js';
import { drawNumber, listLoggedDates } from './history.js';
import type { DemoSeed } from './index.js';
import { DEMO_HISTORY_DAYS, type DemoMember } from './people.js';
import { type DemoExercise, LIBRARY, type LibraryKey, TEMPLATES } from './training/library.js';
import { seedMemberExercises } from './training/memberExercises.js';

type ContentIds = Record<LibraryKey, string>;

const PLANNED_DAYS_AHEAD = 13;
/** At or above this value, a member has no missed workout in the last `STREAK_DAY_COUNT` days. */
const STREAK_ADHERENCE_RATIO = 0.9;
const STREAK_DAY_COUNT = 16;
/** Program days that are paused for every demo member. */
const PAUSED_DAY_INDEXES = [22, 23];

async function seedLibrary(context: DevContext): Promise<ContentIds> {
  const contentIds: Record<string, string> = {};
  for (const [index, [key, item]] of Object.entries(LIBRARY).entries()) {
    const { id } = await insertContentItem(context, {
      ...item,
      videoId: await insertMedia(context, {
        kind: 'content_video',
        source: getSampleUrl(`library/${key}.mp4`),
      }),
      exercises: item.exercises.map(({ key: _key, startLoadKg: _startLoadKg, ...exercise }) => exercise),
      createdAt: subHours(context.clock.now(), index + 1),
    });
    contentIds[key] = id;
  }
  return contentIds as ContentIds;
}

function listDayItems(week: LibraryKey[][], dayIndex: number): LibraryKey[] {
  return week[dayIndex % daysInWeek] ?? [];
}

async function seedTemplates({ db, clock }: DevContext, contentIds: ContentIds): Promise<void> {
  for (const [index, { week, ...template }] of Object.values(TEMPLATES).entries()) {
    const templateId = randomUUID();
    await db
      .insert(programTemplates)
      .values({ ...template, id: templateId, createdAt: subHours(clock.now(), index + 1) });
    const dayIndexes = [...Array(template.weekCount * daysInWeek).keys()];
    await db.insert(programTemplateItems).values(
      dayIndexes.flatMap((dayIndex) =>
        listDayItems(week, dayIndex).map((key, position) => ({
          templateId,
          dayIndex,
          position,
          contentId: contentIds[key],
        })),
      ),
    );
  }
}

/** The load increases every second week. */
function createLoggedExercise(exercise: DemoExercise, dayIndex: number): LoggedExercise {
  const { id: exerciseId, name, measure, loadType } = getBuiltInExercise(exercise.key);
  const stepCount = Math.floor((dayIndex + (name.length % 2) * daysInWeek) / (2 * daysInWeek));
  const loadStepKg = exercise.startLoadKg >= 10 ? 2 : 1;
  const loggedSet = exercise.isWeighted
    ? { loadKg: exercise.startLoadKg + stepCount * loadStepKg, reps: exercise.reps + 2 }
    : { loadKg: null, reps: exercise.reps };
  const sets = Array.from({ length: exercise.sets }, (_, index) =>
    exercise.isWeighted && index === exercise.sets - 1
      ? { ...loggedSet, reps: loggedSet.reps - 2 }
      : loggedSet,
  );
  return { exerciseId, name, measure, loadType, sets };
}

function getMorningTime(context: DevContext, member: DemoMember, date: LocalDate, position: number): Date {
  const day = new Date(date);
  const morning = new TZDate(
    day.getUTCFullYear(),
    day.getUTCMonth(),
    day.getUTCDate(),
    7,
    20 + position * 15,
    member.timezone,
  );
  return new Date(min([morning, context.clock.now()]));
}

async function seedProgram(context: DevContext, member: DemoMember, contentIds: ContentIds): Promise<void> {
  const { db } = context;
  const memberId = member.id;
  const today = getMemberToday(context, member);
  const from = addLocalDays(today, -DEMO_HISTORY_DAYS);
  const { week, title, weekCount } =
    member.adherenceRatio > 0.7 ? TEMPLATES.strongAndSteady : TEMPLATES.foundations;
  const days = listDates({ from, to: addLocalDays(today, PLANNED_DAYS_AHEAD) }).map((date) => {
    const dayIndex = countDaysBetween(from, date);
    return { date, dayIndex, isPaused: PAUSED_DAY_INDEXES.includes(dayIndex) };
  });
  const items = days.flatMap((day) =>
    listDayItems(week, day.dayIndex).map((key, position) => ({
      ...day,
      key,
      position,
      contentId: contentIds[key],
    })),
  );
  await db.insert(programDays).values(
    days.map(({ date, dayIndex, isPaused }) => ({
      memberId,
      date,
      programWeek: { title, weekCount, weekNumber: (Math.floor(dayIndex / daysInWeek) % weekCount) + 1 },
      isPaused,
      pauseReason: isPaused ? ('away' as const) : null,
    })),
  );
  await db
    .insert(programDayItems)
    .values(items.map(({ date, contentId, position }) => ({ memberId, date, contentId, position })));

  const loggedDates = listLoggedDates(context, member);
  const streakStartDate = addLocalDays(today, -STREAK_DAY_COUNT);
  const completedItems = items.filter(({ date, key, isPaused }) => {
    if (isPaused || !loggedDates.includes(date)) return false;
    // Today's workout has no log.
    if (date === today) return LIBRARY[key].type !== 'workout';
    if (
      member.adherenceRatio >= STREAK_ADHERENCE_RATIO &&
      LIBRARY[key].type === 'workout' &&
      date >= streakStartDate
    )
      return true;
    return drawNumber(member.email, 'training', countDaysBetween(from, date), key) < member.adherenceRatio;
  });
  await db.insert(workoutLogs).values(
    completedItems.map(({ date, dayIndex, key, contentId, position }) => {
      const { type, durationMin, exercises } = LIBRARY[key];
      const variation = drawNumber(member.email, 'effort', dayIndex);
      const completedAt = getMorningTime(context, member, date, position);
      return {
        id: randomUUID(),
        memberId,
        date,
        contentId,
        completedAt,
        updatedAt: completedAt,
        rpe: type === 'workout' ? 5 + Math.floor(variation * 4) : null,
        durationSeconds: Math.round(durationMin * 60 * (1 + variation / 10)),
        exercises: exercises.map((exercise) => createLoggedExercise(exercise, dayIndex)),
        isDeleted: false,
      };
    }),
  );
}

export const seedTraining: DemoSeed = async (context, { membersWithHistory }) => {
  const contentIds = await seedLibrary(context);
  await seedTemplates(context, contentIds);
  for (const member of membersWithHistory) await seedProgram(context, member, contentIds);
  await seedMemberExercises(context, membersWithHistory);
};
