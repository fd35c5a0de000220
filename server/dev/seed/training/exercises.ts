import type { ExercisePrescription } from '../../../src/domain/training/training.js';

/** `startLoadKg` is the load of the first workout session; 0 means bodyweight. */
type DemoDose = Partial<ExercisePrescription> & { startLoadKg: number };

function createLift(maxReps: number, startLoadKg: number): DemoDose {
  return { sets: 3, reps: maxReps - 4, maxReps, isWeighted: true, restSeconds: 75, startLoadKg };
}

/** `reps` is in seconds for a hold. */
function createMove(reps: number): DemoDose {
  return { sets: 2, reps, isWeighted: false, restSeconds: 30, startLoadKg: 0 };
}

/** By key of data/exercises.json. */
export const EXERCISES = {
  gobletSquat: createLift(12, 10),
  romanianDeadlift: createLift(12, 16),
  reverseLunge: createLift(12, 6),
  hipThrust: createLift(12, 18),
  stepUp: createLift(12, 6),
  floorPress: createLift(12, 8),
  oneArmRow: createLift(12, 10),
  shoulderPress: createLift(12, 5),
  hammerCurl: createLift(12, 4),
  lateralRaise: createLift(12, 2),
  kettlebellSwing: createLift(15, 10),
  sumoDeadlift: createLift(12, 16),
  bodyweightSquat: createMove(15),
  inclinePushUp: createMove(10),
  gluteBridge: createMove(15),
  bandWalk: createMove(12),
  bandPullApart: createMove(15),
  clamshell: createMove(15),
  deadBug: createMove(10),
  birdDog: createMove(8),
  rollUp: createMove(6),
  singleLegStretch: createMove(12),
  legCircles: createMove(8),
  sideKick: createMove(12),
  swan: createMove(8),
  spineTwist: createMove(8),
  catCow: createMove(10),
  ringSqueeze: createMove(15),
  hundred: createMove(60),
  plank: createMove(30),
  sidePlank: createMove(20),
  wallSit: createMove(40),
};
