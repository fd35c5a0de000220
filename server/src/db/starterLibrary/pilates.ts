import { createBlock, createSequence, createWorkout } from './builders.js';

export const PILATES = {
  foundations: createWorkout(
    'pilates',
    'Pilates foundations',
    'Your first mat class. Find your breath and your deep core with small, slow movements.',
    [
      createSequence(['catCow', 6], ['gluteBridge', 8]),
      createBlock(2, 20, ['chestLift', 6, 8], ['toeTaps', 6, 8]),
      createBlock(2, 20, ['clamshell', 8, 10]),
      createSequence(['halfRollBack', 6], ['proneRaise', 6], ['childsPose', 45]),
    ],
  ),
  back: createWorkout(
    'pilates',
    'Long and strong back',
    'Undo a day at the desk: lengthen the front of your body and wake up the back of it.',
    [
      createSequence(['catCow', 8], ['spineTwist', 6]),
      createBlock(2, 20, ['birdDog', 6, 8]),
      createBlock(2, 20, ['proneRaise', 8, 10], ['swan', 5, 6]),
      createSequence(['spineStretch', 6], ['mermaid', 4], ['childsPose', 45]),
    ],
  ),
  hips: createWorkout(
    'pilates',
    'Side-lying sculpt',
    'Slow work for the outer hips, for any level. Keep your waist long and your pelvis still.',
    [
      createSequence(['catCow', 6], ['gluteBridge', 10]),
      createBlock(2, 20, ['clamshell', 10, 12]),
      createBlock(2, 20, ['sideLegLift', 8, 12]),
      createBlock(2, 20, ['sideKick', 6, 8]),
      createSequence(['mermaid', 4], ['hipFlexorStretch', 30]),
    ],
  ),
  flow: createWorkout(
    'pilates',
    'Mat flow',
    'Meet the classical exercises once the foundations feel easy. Rest your head whenever your neck asks.',
    [
      createSequence(['catCow', 6], ['gluteBridge', 8]),
      createBlock(2, 20, ['hundred', 30, 50]),
      createSequence(['rollUp', 5], ['legCircles', 6]),
      createBlock(2, 20, ['singleLegStretch', 6, 8]),
      createSequence(['spineStretch', 5], ['swan', 6], ['sideKick', 8]),
      createBlock(2, 20, ['kneelingSidePlank', 20, 30]),
      createSequence(['mermaid', 4], ['childsPose', 45]),
    ],
  ),
  classical: createWorkout(
    'pilates',
    'Classical challenge',
    'The full hundred, the abdominal series and the teaser, for those at home on the mat.',
    [
      createSequence(['catCow', 6], ['hundred', 60], ['rollUp', 6], ['legCircles', 8]),
      createBlock(2, 30, ['singleLegStretch', 8, 10], ['doubleLegStretch', 6, 10], ['scissors', 6, 8]),
      createSequence(['spineStretch', 5], ['swan', 6], ['spineTwist', 6], ['sideKick', 10]),
      createBlock(3, 30, ['teaser', 3, 5]),
      createBlock(2, 30, ['swimming', 30, 45], ['sidePlank', 20, 40]),
      createSequence(['mermaid', 4], ['childsPose', 45]),
    ],
  ),
  ring: createWorkout(
    'pilates',
    'Ring and mat',
    'Light resistance for inner thighs, chest and core. Press slowly and release even more slowly.',
    [
      createSequence(['catCow', 6]),
      createBlock(3, 20, ['ringBridge', 10, 12], ['ringSqueeze', 10, 12]),
      createBlock(2, 20, ['halfRollBack', 6, 8], ['sideLegLift', 8, 10]),
      createSequence(['spineTwist', 6], ['childsPose', 45]),
    ],
  ),
  stretch: createWorkout(
    'pilates',
    'Stretch and unwind',
    'Easy mobility for rest days and evenings. Nothing here should feel like effort.',
    [
      createSequence(['catCow', 8], ['hipFlexorStretch', 40], ['spineStretch', 5], ['spineTwist', 6]),
      createBlock(2, 10, ['mermaid', 3]),
      createSequence(['childsPose', 60]),
    ],
  ),
};
