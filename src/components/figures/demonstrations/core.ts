import type { Demonstration, LimbPair, Pose } from '../types';
import {
  aimLimb,
  ANGLED_CAMERA,
  DUMBBELLS,
  FRONT_CAMERA,
  HANDS_ON_HIPS,
  HANGING_ARMS,
  HIGH_PLANK,
  KNEELING_LEGS,
  leanFrom,
  PLANK_ANKLE,
  PLANK_LEGS,
  plantFoot,
  plantHand,
  QUADRUPED,
  STANDING,
  SUPINE,
  TABLETOP_LEGS,
} from './stances';

function createMarch(arms: LimbPair): Demonstration['poses'] {
  const raisedLeg = aimLimb(82, -4, { foot: 62 });
  return [
    { ...STANDING, arms, legs: [plantFoot(0), raisedLeg] },
    { ...STANDING, arms },
    { ...STANDING, arms, legs: [raisedLeg, plantFoot(0, { z: -14 })] },
  ];
}

const FOREARMS = plantHand(107, { y: 6, z: 16 });
const SIDE_FOREARM = plantHand(42, { y: 6, z: 66, flare: 6 });
const SIDE_PLANK_LEGS = [
  { at: [20, 5, -133], foot: 80 },
  { at: [20, 24, -138], foot: 80 },
] as const;
const FOLDED_SIDE_LEGS = [
  { at: [-58, 6, -112], foot: -20 },
  { at: [-58, 22, -114], foot: -20 },
] as const;
const TOP_HAND_ON_HIP = aimLimb(0, 0, { spread: [38, -28] });
const TOP_ARM_RAISED = aimLimb(0, 0, { spread: [100, 102] });
const BEAR: Pose = { ...QUADRUPED, legs: { at: [-58, 4, 13], foot: 5 } };
const PALLOF_STANCE: Pose = { ...STANDING, hip: [-4, 134, 0], legs: plantFoot(0, { z: 24 }) };

export const CORE: Record<string, Demonstration> = {
  farmerMarch: { poses: createMarch(HANGING_ARMS), props: [DUMBBELLS] },
  standingMarch: { poses: createMarch(HANDS_ON_HIPS) },
  deadBug: {
    poses: [
      { ...SUPINE, arms: aimLimb(180), legs: TABLETOP_LEGS },
      {
        ...SUPINE,
        arms: [aimLimb(180), aimLimb(252)],
        legs: [aimLimb(104, 102, { foot: 130 }), TABLETOP_LEGS],
      },
    ],
    hasMat: true,
  },
  birdDog: {
    poses: [
      QUADRUPED,
      {
        ...QUADRUPED,
        arms: [plantHand(68), aimLimb(98)],
        legs: [aimLimb(-88, -90, { foot: -60 }), KNEELING_LEGS],
      },
    ],
    hasMat: true,
  },
  kneelingPlank: {
    poses: [
      { ...leanFrom([-64, 11], 64, 52), pitch: 88, arms: FOREARMS, legs: aimLimb(-52, -90, { foot: -80 }) },
      { ...leanFrom([-64, 11], 64, 72), arms: FOREARMS, legs: aimLimb(-72, -90, { foot: -80 }) },
    ],
    hasMat: true,
    isHeld: true,
  },
  plank: {
    poses: [
      { hip: [-11, 37, 0], pitch: 77, arms: FOREARMS, legs: PLANK_LEGS },
      { ...leanFrom(PLANK_ANKLE, 129, 82), arms: FOREARMS, legs: PLANK_LEGS },
    ],
    hasMat: true,
    isHeld: true,
  },
  kneelingSidePlank: {
    poses: [
      {
        hip: [0, 28, -2],
        roll: 70,
        bend: -26,
        arms: [SIDE_FOREARM, TOP_HAND_ON_HIP],
        legs: FOLDED_SIDE_LEGS,
      },
      { hip: [0, 43, -4], roll: 69, arms: [SIDE_FOREARM, TOP_ARM_RAISED], legs: FOLDED_SIDE_LEGS },
    ],
    camera: { yaw: 72, elevation: 12 },
    hasMat: true,
    isHeld: true,
  },
  sidePlank: {
    poses: [
      { hip: [0, 28, -2], roll: 70, bend: -26, arms: [SIDE_FOREARM, TOP_HAND_ON_HIP], legs: SIDE_PLANK_LEGS },
      { hip: [0, 50, -5], roll: 75, arms: [SIDE_FOREARM, TOP_ARM_RAISED], legs: SIDE_PLANK_LEGS },
    ],
    camera: FRONT_CAMERA,
    hasMat: true,
    isHeld: true,
  },
  bearHold: { poses: [BEAR, { ...BEAR, hip: [-2, 88, 0], pitch: 86 }], hasMat: true, isHeld: true },
  pallofPress: {
    poses: [
      { ...PALLOF_STANCE, arms: plantHand(26, { y: 182, z: 4, flare: 0.3 }) },
      { ...PALLOF_STANCE, arms: plantHand(80, { y: 186, z: 4, flare: 0.3 }) },
    ],
    props: [
      { kind: 'band', from: [30, 182, -130], to: ['left', 'hand'] },
      { kind: 'post', x: 30, z: -130 },
    ],
    camera: ANGLED_CAMERA,
  },
  mountainClimber: {
    poses: [
      HIGH_PLANK,
      {
        ...HIGH_PLANK,
        hip: [-14, 80, 0],
        pitch: 81,
        legs: [
          { at: [-46, 20, 13], foot: -40 },
          { ...PLANK_LEGS, at: [-130, 4, -13] },
        ],
      },
    ],
    hasMat: true,
    stepHeight: 10,
  },
};
