import { BREATHWORK } from './breathwork.js';
import { deriveStarterId, type StarterItem } from './builders.js';
import { PILATES } from './pilates.js';
import { STRENGTH } from './strength.js';

/** Seven days. An empty day is a rest day. */
type Week = StarterItem[][];
type Phase = [weekCount: number, week: Week];

function createProgram(title: string, description: string, successorTitle: string, phases: Phase[]) {
  const weeks = phases.flatMap(([weekCount, week]) => Array<Week>(weekCount).fill(week));
  const days = weeks.flat().map((items) => items.map(({ id }) => id));
  return {
    id: deriveStarterId(title),
    title,
    description,
    successorId: deriveStarterId(successorTitle),
    days,
  };
}

const {
  basicsA,
  basicsB,
  builderA,
  builderB,
  dumbbellLegs,
  dumbbellUpper,
  dumbbellFull,
  heavyLegs,
  heavyUpper,
  heavyFull,
} = STRENGTH;
const { foundations, back, hips, flow, classical, stretch } = PILATES;
const { box, even, windDown, longExhale } = BREATHWORK;

export const STARTER_PROGRAMS = [
  createProgram(
    'Start strong',
    'For beginners with only a mat. Two strength days become three in week 3, and the exercises get harder in week 5.',
    'Dumbbell strength',
    [
      [2, [[basicsA], [longExhale], [foundations], [], [basicsB], [even], []]],
      [2, [[basicsA], [longExhale], [basicsB], [], [basicsA], [foundations], []]],
      [2, [[builderA], [longExhale], [builderB], [], [builderA], [back], []]],
    ],
  ),
  createProgram(
    'Dumbbell strength',
    'Three lifting days a week. Three weeks of 8–12 reps, a lighter week, then four heavier weeks that also need a bench.',
    'Dumbbell strength',
    [
      [3, [[dumbbellLegs], [box], [dumbbellUpper], [], [dumbbellFull], [stretch], []]],
      [1, [[dumbbellFull], [box], [back], [], [foundations], [stretch], []]],
      [4, [[heavyLegs], [box], [heavyUpper], [], [heavyFull], [back, windDown], []]],
    ],
  ),
  createProgram(
    'Pilates, step by step',
    'From a first mat class to the teaser. The classical exercises arrive in week 3, and the full sequence in week 6.',
    'Start strong',
    [
      [2, [[foundations], [even], [back], [], [foundations], [windDown], []]],
      [3, [[flow], [even], [hips], [], [flow], [stretch], []]],
      [3, [[classical], [back], [flow], [], [classical], [hips, windDown], []]],
    ],
  ),
];
