import type { Exercise } from '../../../src/domain/training/training.js';

/** `startLoadKg` is the load of the first workout session; 0 means bodyweight. */
export type DemoExercise = Exercise & { startLoadKg: number };

function createLift(name: string, reps: number, startLoadKg: number, cue: string): DemoExercise {
  return { name, sets: 3, reps, measure: 'reps', isWeighted: true, restSeconds: 75, cue, startLoadKg };
}

function createMove(name: string, reps: number, cue: string): DemoExercise {
  return { name, sets: 2, reps, measure: 'reps', isWeighted: false, restSeconds: 30, cue, startLoadKg: 0 };
}

function createHold(name: string, seconds: number, cue: string): DemoExercise {
  return { ...createMove(name, seconds, cue), measure: 'seconds' };
}

export const EXERCISES = {
  gobletSquat: createLift('Goblet squat', 10, 10, 'Chest tall, knees tracking over your toes.'),
  romanianDeadlift: createLift('Romanian deadlift', 12, 16, 'Push your hips back and keep a long spine.'),
  reverseLunge: createLift('Reverse lunge', 10, 6, 'Each side. Drive through your front heel.'),
  hipThrust: createLift('Hip thrust', 12, 18, 'Ribs down. Pause for a second at the top.'),
  stepUp: createLift('Step-up', 10, 6, 'Each side. Lower slowly, without dropping.'),
  floorPress: createLift('Floor press', 10, 8, 'Elbows at 45 degrees, wrists stacked.'),
  oneArmRow: createLift('One-arm row', 10, 10, 'Each side. Pull your elbow toward your hip.'),
  shoulderPress: createLift('Shoulder press', 10, 5, 'Squeeze your glutes so that your back stays quiet.'),
  hammerCurl: createLift('Hammer curl', 12, 4, 'Keep your elbows by your sides.'),
  lateralRaise: createLift('Lateral raise', 12, 2, 'Lead with your elbows and stop at shoulder height.'),
  kettlebellSwing: createLift('Kettlebell swing', 15, 10, 'Snap your hips and let your arms follow.'),
  sumoDeadlift: createLift('Sumo deadlift', 10, 16, 'Push the floor away and stand tall.'),
  bodyweightSquat: createMove('Bodyweight squat', 15, 'Sit down between your heels.'),
  inclinePushUp: createMove('Incline push-up', 10, 'One straight line from head to heels.'),
  gluteBridge: createMove('Glute bridge', 15, 'Press through your heels and breathe out as you lift.'),
  bandWalk: createMove('Lateral band walk', 12, 'Each way. Stay low and keep the band taut.'),
  bandPullApart: createMove('Band pull-apart', 15, 'Shoulders down, away from your ears.'),
  clamshell: createMove('Clamshell', 15, 'Each side. Keep your hips stacked.'),
  deadBug: createMove('Dead bug', 10, 'Keep your lower back heavy on the mat.'),
  birdDog: createMove('Bird dog', 8, 'Each side. Reach long, not high.'),
  rollUp: createMove('Roll-up', 6, 'Peel off the mat one vertebra at a time.'),
  singleLegStretch: createMove('Single-leg stretch', 12, 'Keep your pelvis still as your legs switch.'),
  legCircles: createMove('Leg circles', 8, 'Each side. Small and controlled.'),
  sideKick: createMove('Side kick', 12, 'Each side. Lift your waist off the mat.'),
  swan: createMove('Swan', 8, 'Lengthen forward before you lift.'),
  spineTwist: createMove('Spine twist', 8, 'Grow taller as you turn.'),
  catCow: createMove('Cat and cow', 10, 'Move at the pace of your breath.'),
  ringSqueeze: createMove('Ring squeeze', 15, 'Press in as you breathe out.'),
  hundred: createHold('The hundred', 60, 'Five beats in, five beats out.'),
  plank: createHold('Forearm plank', 30, 'Push the floor away and keep breathing.'),
  sidePlank: createHold('Side plank', 20, 'Each side. Drop a knee if you need to.'),
  wallSit: createHold('Wall sit', 40, 'Go only as low as your knees like.'),
};
