import type { contentItems } from '../../../src/db/schema/training.js';
import { BREATHWORK } from '../../../src/db/starterLibrary/breathwork.js';
import type { Equipment, ExercisePrescription } from '../../../src/domain/training/training.js';
import { createPrescription } from '../../factories/training.js';
import { EXERCISES } from './exercises.js';

export type DemoExercise = ExercisePrescription & { key: string; startLoadKg: number };

type DemoItem = Omit<typeof contentItems.$inferInsert, 'exercises'> & { exercises: DemoExercise[] };

function createWorkout(
  workoutStyle: 'strength' | 'pilates',
  title: string,
  durationMin: number,
  equipment: Equipment[],
  exerciseKeys: (keyof typeof EXERCISES)[],
  description: string,
): DemoItem {
  const exercises = exerciseKeys.map((key) => ({ ...createPrescription(key), ...EXERCISES[key], key }));
  return { type: 'workout', workoutStyle, title, durationMin, equipment, exercises, description };
}

function createMeditation(title: string, durationMin: number, description: string): DemoItem {
  return { type: 'meditation', title, durationMin, equipment: [], exercises: [], description };
}

/** In Library order. */
export const LIBRARY = {
  lowerBody: createWorkout(
    'strength',
    'Lower body strength',
    35,
    ['dumbbells', 'mat'],
    ['gobletSquat', 'romanianDeadlift', 'reverseLunge', 'gluteBridge'],
    'Squat, hinge and lunge. Choose a weight that leaves two good reps in reserve.',
  ),
  pilatesCore: createWorkout(
    'pilates',
    'Pilates core',
    25,
    ['mat'],
    ['hundred', 'rollUp', 'singleLegStretch', 'sidePlank'],
    'Slow, precise mat work for your deep core.',
  ),
  boxBreathing: BREATHWORK.box,
  upperBody: createWorkout(
    'strength',
    'Upper body strength',
    30,
    ['dumbbells', 'mat'],
    ['floorPress', 'oneArmRow', 'shoulderPress', 'hammerCurl'],
    'Push and pull for strong shoulders, arms and back.',
  ),
  bodyScan: createMeditation('Body scan', 12, 'Travel from head to toe and let each part soften.'),
  fullBody: createWorkout(
    'strength',
    'Full body strength',
    45,
    ['dumbbells', 'mat'],
    ['gobletSquat', 'floorPress', 'romanianDeadlift', 'oneArmRow', 'plank'],
    'The big movements in one session.',
  ),
  pilatesFlow: createWorkout(
    'pilates',
    'Full body pilates',
    40,
    ['mat'],
    ['hundred', 'legCircles', 'sideKick', 'swan', 'spineTwist'],
    'A classical mat sequence from start to finish.',
  ),
  windDown: BREATHWORK.windDown,
  glutes: createWorkout(
    'strength',
    'Glutes and hamstrings',
    35,
    ['dumbbells', 'bench', 'resistance_band'],
    ['hipThrust', 'romanianDeadlift', 'stepUp', 'bandWalk'],
    'Heavy hips first, then a band finisher.',
  ),
  morningIntention: createMeditation(
    'Morning intention',
    5,
    'Five quiet minutes to choose how you meet the day.',
  ),
  morningPilates: createWorkout(
    'pilates',
    'Morning mobility',
    12,
    ['mat'],
    ['catCow', 'birdDog', 'spineTwist'],
    'Wake up your spine and hips.',
  ),
  kettlebell: createWorkout(
    'strength',
    'Kettlebell power',
    25,
    ['kettlebell'],
    ['kettlebellSwing', 'sumoDeadlift', 'gobletSquat'],
    'One bell, three moves and a raised heart rate.',
  ),
  noEquipment: createWorkout(
    'strength',
    'Strength anywhere',
    15,
    [],
    ['bodyweightSquat', 'inclinePushUp', 'wallSit', 'plank'],
    'For hotel rooms and crowded days.',
  ),
  evenBreath: BREATHWORK.even,
  ringPilates: createWorkout(
    'pilates',
    'Pilates with a ring',
    30,
    ['mat', 'pilates_ring'],
    ['ringSqueeze', 'gluteBridge', 'rollUp', 'sideKick'],
    'Light resistance for inner thighs, arms and core.',
  ),
  posture: createWorkout(
    'strength',
    'Back and posture',
    20,
    ['dumbbells', 'resistance_band'],
    ['bandPullApart', 'oneArmRow', 'lateralRaise', 'birdDog'],
    'Undo a day at the desk.',
  ),
  gentlePilates: createWorkout(
    'pilates',
    'Gentle pilates',
    20,
    ['mat'],
    ['deadBug', 'clamshell', 'gluteBridge', 'catCow'],
    'Easy on the knees, for low-energy days.',
  ),
  selfKindness: createMeditation(
    'Self-kindness',
    10,
    'Practice speaking to yourself as you would to a friend.',
  ),
  sleep: createMeditation('Drift off to sleep', 18, 'Lie down, dim the screen and let the day go.'),
};

export type LibraryKey = keyof typeof LIBRARY;

/** Each template repeats its week. */
export const TEMPLATES = {
  strongAndSteady: {
    title: 'Strong and steady',
    description: 'Three strength days and two of pilates, for members with some experience.',
    weekCount: 8,
    week: [
      ['lowerBody', 'boxBreathing'],
      ['pilatesCore', 'morningIntention'],
      ['upperBody', 'evenBreath'],
      [],
      ['fullBody', 'boxBreathing'],
      ['pilatesFlow'],
      ['bodyScan'],
    ],
  },
  foundations: {
    title: 'Foundations',
    description: 'Three short workouts a week, for members who are new to training.',
    weekCount: 4,
    week: [
      ['noEquipment', 'boxBreathing'],
      ['morningIntention'],
      ['gentlePilates'],
      [],
      ['lowerBody', 'windDown'],
      ['selfKindness'],
      [],
    ],
  },
  travel: {
    title: 'Travel week',
    description: 'Nothing to pack.',
    weekCount: 1,
    week: [['noEquipment'], ['evenBreath'], ['morningPilates'], [], ['noEquipment'], ['sleep'], []],
  },
} satisfies Record<string, { title: string; description: string; weekCount: number; week: LibraryKey[][] }>;
