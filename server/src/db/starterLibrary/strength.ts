import { createBlock, createSequence, createWorkout } from './builders.js';

const LOWER_WARM_UP = createSequence(['standingMarch', 60], ['hipHinge', 10], ['bodyweightSquat', 8]);
const UPPER_WARM_UP = createSequence(['standingMarch', 45], ['catCow', 6], ['wallAngel', 8]);
const FULL_WARM_UP = createSequence(['standingMarch', 60], ['hipHinge', 8], ['wallAngel', 8]);
const BASICS_WARM_UP = createSequence(['standingMarch', 60], ['catCow', 6]);

export const STRENGTH = {
  dumbbellLegs: createWorkout(
    'strength',
    'Dumbbell legs',
    'Squat, hinge and lunge. Choose weights that leave two good reps in reserve.',
    [
      LOWER_WARM_UP,
      createBlock(3, 90, ['gobletSquat', 8, 12]),
      createBlock(3, 90, ['romanianDeadlift', 8, 12]),
      createBlock(2, 60, ['reverseLunge', 8, 10], ['weightedBridge', 10, 15]),
      createBlock(2, 45, ['weightedCalfRaise', 12, 15], ['deadBug', 6, 8]),
    ],
  ),
  dumbbellUpper: createWorkout(
    'strength',
    'Push and pull',
    'Presses paired with rows, for a strong back, chest and shoulders. Stop two reps short of your limit.',
    [
      UPPER_WARM_UP,
      createBlock(3, 75, ['floorPress', 8, 12], ['bentOverRow', 8, 12]),
      createBlock(3, 75, ['shoulderPress', 8, 12], ['reverseFly', 10, 15]),
      createBlock(2, 45, ['hammerCurl', 10, 15], ['tricepsExtension', 10, 15]),
    ],
  ),
  dumbbellFull: createWorkout(
    'strength',
    'Head to toe',
    'Every big movement in one session, in pairs that let one half of you rest while the other works.',
    [
      FULL_WARM_UP,
      createBlock(3, 75, ['sumoSquat', 10, 12], ['bentOverRow', 8, 12]),
      createBlock(3, 75, ['romanianDeadlift', 8, 12], ['floorPress', 8, 12]),
      createBlock(2, 45, ['farmerMarch', 30, 45], ['kneelingSidePlank', 20, 30]),
    ],
  ),
  basicsA: createWorkout(
    'strength',
    'Bodyweight basics A',
    'New to strength? Start here. Learn to squat, push and brace, and finish feeling that you could do more.',
    [
      BASICS_WARM_UP,
      createBlock(2, 60, ['bodyweightSquat', 8, 12], ['wallPushUp', 8, 12]),
      createBlock(2, 60, ['gluteBridge', 10, 15], ['proneRaise', 8, 10]),
      createBlock(2, 45, ['deadBug', 5, 8]),
    ],
  ),
  basicsB: createWorkout(
    'strength',
    'Bodyweight basics B',
    'Your first split squats and planks. Keep a hand on the wall for balance, and go only as low as feels good.',
    [
      BASICS_WARM_UP,
      createBlock(2, 60, ['splitSquat', 5, 8], ['wallAngel', 8, 10]),
      createBlock(2, 60, ['hipHinge', 10, 15], ['kneelingPlank', 15, 30]),
      createBlock(2, 45, ['birdDog', 5, 8], ['calfRaise', 10, 15]),
    ],
  ),
  kettlebell: createWorkout(
    'strength',
    'One kettlebell',
    'For lifters with a solid hinge. Deadlifts set the pattern, then short, crisp sets of swings raise your heart rate.',
    [
      LOWER_WARM_UP,
      createBlock(3, 75, ['sumoDeadlift', 8, 12]),
      createBlock(4, 60, ['kettlebellSwing', 10, 15]),
      createBlock(3, 60, ['kneelingPushUp', 6, 12], ['bodyweightReverseLunge', 8, 10]),
    ],
  ),
  band: createWorkout(
    'strength',
    'Band and go',
    'A full session from one band, for any level. Shorten the band when the top of a range feels easy.',
    [
      FULL_WARM_UP,
      createBlock(3, 45, ['bandDeadlift', 12, 15], ['seatedBandRow', 12, 15]),
      createBlock(2, 45, ['bandWalk', 10, 12], ['bandPulldown', 10, 15]),
      createBlock(2, 45, ['pallofPress', 8, 10], ['kneelingPushUp', 6, 10]),
    ],
  ),
  glutes: createWorkout(
    'strength',
    'Glutes on the mat',
    'Floor work for any level, with no squats or lunges. Pause for a beat at the top of each rep.',
    [
      createSequence(['catCow', 6]),
      createBlock(3, 30, ['gluteBridge', 12, 15]),
      createBlock(2, 30, ['donkeyKick', 10, 12], ['fireHydrant', 10, 12]),
    ],
  ),
  builderA: createWorkout(
    'strength',
    'Bodyweight builder A',
    'The step after the basics: three rounds, push-ups from the floor and bridges on one leg.',
    [
      FULL_WARM_UP,
      createBlock(3, 60, ['bodyweightSquat', 12, 20], ['kneelingPushUp', 6, 12]),
      createBlock(3, 60, ['singleLegBridge', 6, 10], ['proneRaise', 10, 12]),
      createBlock(2, 45, ['deadBug', 8, 10], ['wallSit', 30, 45]),
    ],
  ),
  builderB: createWorkout(
    'strength',
    'Bodyweight builder B',
    'Lunges in two directions and full planks, once the basics feel steady.',
    [
      FULL_WARM_UP,
      createBlock(3, 60, ['bodyweightReverseLunge', 8, 12], ['plank', 20, 40]),
      createBlock(3, 60, ['lateralLunge', 6, 10], ['swimming', 20, 30]),
      createBlock(2, 45, ['birdDog', 8, 10], ['kneelingSidePlank', 20, 30]),
    ],
  ),
  heavyLegs: createWorkout(
    'strength',
    'Stronger legs',
    'Heavier weights, fewer reps and longer rests, for lifters with a month or more behind them.',
    [
      LOWER_WARM_UP,
      createBlock(4, 120, ['frontSquat', 6, 10]),
      createBlock(4, 120, ['romanianDeadlift', 6, 10]),
      createBlock(3, 75, ['bulgarianSplitSquat', 8, 10]),
      createBlock(2, 60, ['hipThrust', 10, 15], ['sidePlank', 20, 40]),
    ],
  ),
  heavyUpper: createWorkout(
    'strength',
    'Stronger upper body',
    'Four heavy rounds of presses and rows, then shoulders and arms. Keep one or two reps in reserve.',
    [
      UPPER_WARM_UP,
      createBlock(4, 90, ['benchPress', 6, 10], ['oneArmRow', 6, 10]),
      createBlock(3, 75, ['seatedShoulderPress', 6, 10], ['pullover', 10, 12]),
      createBlock(3, 45, ['lateralRaise', 12, 15], ['hammerCurl', 10, 15]),
    ],
  ),
  heavyFull: createWorkout(
    'strength',
    'Stronger all over',
    'Single-leg work, push-ups and carries for experienced lifters. Take the full rest between rounds.',
    [
      FULL_WARM_UP,
      createBlock(3, 90, ['squatToPress', 8, 10]),
      createBlock(3, 75, ['singleLegDeadlift', 8, 10], ['pushUp', 5, 12]),
      createBlock(3, 75, ['stepUp', 8, 10], ['bentOverRow', 8, 12]),
      createBlock(2, 45, ['farmerMarch', 40, 60], ['plank', 30, 60]),
    ],
  ),
  core: createWorkout(
    'strength',
    'Quick core',
    'Brace, breathe and resist the wobble. Good by itself or after a walk.',
    [
      createSequence(['catCow', 6]),
      createBlock(2, 30, ['deadBug', 6, 8], ['kneelingPlank', 20, 40]),
      createBlock(2, 30, ['kneelingSidePlank', 20, 30], ['bearHold', 15, 25]),
    ],
  ),
  pullUp: createWorkout(
    'strength',
    'Toward your first pull-up',
    'Practice with a band, then build the muscles that get you over the bar. Less help is progress.',
    [
      UPPER_WARM_UP,
      createBlock(4, 120, ['assistedPullUp', 3, 6]),
      createBlock(3, 60, ['seatedBandRow', 10, 15], ['deadBug', 6, 8]),
      createBlock(2, 45, ['bandCurl', 12, 15], ['bandPullApart', 12, 15]),
    ],
  ),
  gentle: createWorkout(
    'strength',
    'Gentle strength',
    'Low impact, with nothing done lying on your back or front. Use light weights and keep a pace at which you can talk.',
    [
      FULL_WARM_UP,
      createBlock(2, 75, ['boxSquat', 8, 12], ['inclinePushUp', 6, 10]),
      createBlock(2, 75, ['oneArmRow', 10, 12], ['standingKickback', 10, 12]),
      createBlock(2, 60, ['farmerMarch', 30, 40], ['birdDog', 5, 8]),
    ],
  ),
};
