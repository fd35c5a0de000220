import type { Demonstration, Pose } from '../types';
import {
  aimLimb,
  BAND_UNDER_FEET,
  BRIDGE,
  createBench,
  DUMBBELLS,
  FRONT_CAMERA,
  HANDS_AT_CHEST,
  HANDS_ON_HIPS,
  hangFromShoulders,
  HANGING_ARMS,
  HINGED,
  KETTLEBELL,
  KNEELING_LEGS,
  plantFoot,
  plantHand,
  QUADRUPED,
  SHARED_DUMBBELL,
  STANDING,
  SUPINE,
} from './stances';

const SQUAT: Pose = { ...STANDING, hip: [-40, 72, 0], pitch: 36, nod: -20 };
const RACKED_ARMS = aimLimb(55, 195);
const JOINED_ARMS = aimLimb(2, 2, { spread: [-8, -10] });
const WIDE_STANCE: Pose = {
  hip: [2, 133, 0],
  arms: aimLimb(10, 12, { spread: [-8, -10] }),
  legs: plantFoot(0, { z: 52, flare: 0.8 }),
};
const LUNGE_LEGS = [plantFoot(50), plantFoot(-85, { z: -14, heel: 62 })] as const;
const LUNGE: Pose = { hip: [-10, 79, 0], pitch: 6, arms: HANDS_ON_HIPS, legs: LUNGE_LEGS };
const LUNGE_START: Pose = { ...STANDING, hip: [52, 138, 0], legs: plantFoot(50) };
const STEP_FOOT = plantFoot(48, { y: 44 });
const BULGARIAN_LEGS = [plantFoot(45), { at: [-112, 55, -12], foot: -80 }] as const;
const SIDE_LUNGE_LEGS = plantFoot(0, { z: 72, flare: 0.2 });
const LEFT_FOOT = plantFoot(0, { z: -12 });
const TIPTOE: Pose = { ...STANDING, hip: [12, 150, 0], legs: plantFoot(0, { heel: 42 }) };
const WALL_SIT: Pose = { hip: [-64, 76, 0], arms: aimLimb(14, 55), legs: plantFoot(0) };
const HALF_SQUAT: Pose = {
  hip: [-24, 114, 0],
  pitch: 26,
  nod: -15,
  arms: HANDS_AT_CHEST,
  legs: plantFoot(0, { z: 26, flare: 0.35 }),
};
const LEFT_BRIDGE_FOOT = plantFoot(62, { z: -12 });

export const LOWER_BODY: Record<string, Demonstration> = {
  boxSquat: {
    poses: [STANDING, { ...SQUAT, hip: [-56, 75, 0], pitch: 42, arms: aimLimb(84) }],
    props: [createBench(-112, -44)],
  },
  bodyweightSquat: { poses: [STANDING, { ...SQUAT, arms: aimLimb(86) }] },
  gobletSquat: {
    poses: [
      { ...STANDING, arms: aimLimb(8, 132, { spread: [4, -24] }) },
      { ...SQUAT, pitch: 30, arms: aimLimb(16, 136, { spread: [4, -24] }) },
    ],
    props: [{ kind: 'uprightDumbbell' }],
  },
  sumoSquat: {
    poses: [WIDE_STANCE, { ...WIDE_STANCE, hip: [-22, 80, 0], pitch: 22, nod: -15, arms: JOINED_ARMS }],
    props: [SHARED_DUMBBELL],
    camera: FRONT_CAMERA,
  },
  frontSquat: {
    poses: [
      { ...STANDING, arms: RACKED_ARMS },
      { ...SQUAT, hip: [-34, 70, 0], pitch: 27, arms: RACKED_ARMS },
    ],
    props: [DUMBBELLS],
  },
  squatToPress: {
    poses: [
      { ...SQUAT, pitch: 30, arms: RACKED_ARMS },
      { ...STANDING, arms: RACKED_ARMS },
      { ...STANDING, arms: aimLimb(178, 182) },
    ],
    props: [DUMBBELLS],
  },
  wallSit: {
    poses: [{ ...WALL_SIT, hip: [-64, 116, 0], arms: HANGING_ARMS }, WALL_SIT],
    props: [{ kind: 'wall', x: -84 }],
    isHeld: true,
  },
  splitSquat: { poses: [{ ...LUNGE, hip: [-4, 124, 0], pitch: 2 }, LUNGE] },
  bodyweightReverseLunge: { poses: [{ ...LUNGE_START, arms: HANDS_ON_HIPS }, LUNGE], stepHeight: 12 },
  reverseLunge: {
    poses: [LUNGE_START, { ...LUNGE, arms: HANGING_ARMS }],
    props: [DUMBBELLS],
    stepHeight: 12,
  },
  lateralLunge: {
    poses: [
      { hip: [0, 123, 0], arms: HANDS_AT_CHEST, legs: SIDE_LUNGE_LEGS },
      { hip: [-30, 86, 42], pitch: 34, nod: -20, arms: HANDS_AT_CHEST, legs: SIDE_LUNGE_LEGS },
    ],
    camera: FRONT_CAMERA,
  },
  stepUp: {
    poses: [
      { hip: [50, 182, 0], arms: HANGING_ARMS, legs: [STEP_FOOT, aimLimb(-8, -32)] },
      { hip: [4, 136, 0], pitch: 14, arms: HANGING_ARMS, legs: [STEP_FOOT, plantFoot(-14, { z: -14 })] },
    ],
    props: [DUMBBELLS, createBench(32, 100, 44)],
  },
  bulgarianSplitSquat: {
    poses: [
      { hip: [4, 128, 0], pitch: 10, arms: HANGING_ARMS, legs: BULGARIAN_LEGS },
      { hip: [-12, 80, 0], pitch: 20, nod: -10, arms: HANGING_ARMS, legs: BULGARIAN_LEGS },
    ],
    props: [DUMBBELLS, createBench(-150, -88, 50)],
  },
  hipHinge: {
    poses: [
      { ...STANDING, arms: HANDS_ON_HIPS },
      { ...HINGED, arms: aimLimb(-96, -24, { spread: [32, -30] }) },
    ],
  },
  romanianDeadlift: {
    poses: [
      { ...STANDING, arms: aimLimb(10) },
      { ...HINGED, hip: [-42, 126, 0], pitch: 74, arms: aimLimb(-5) },
    ],
    props: [DUMBBELLS],
  },
  singleLegDeadlift: {
    poses: [
      { ...STANDING, legs: [aimLimb(-8, -24, { foot: 45 }), LEFT_FOOT] },
      {
        hip: [-20, 133, 0],
        pitch: 78,
        arms: aimLimb(-4),
        legs: [aimLimb(-79, -80, { foot: -5 }), LEFT_FOOT],
      },
    ],
    props: [DUMBBELLS],
  },
  bandDeadlift: {
    poses: [
      { ...STANDING, arms: aimLimb(10) },
      { ...HINGED, arms: aimLimb(-3) },
    ],
    props: BAND_UNDER_FEET,
  },
  kettlebellDeadlift: {
    poses: [
      { ...STANDING, arms: WIDE_STANCE.arms },
      { ...HINGED, hip: [-48, 104, 0], pitch: 66, arms: JOINED_ARMS },
    ],
    props: [KETTLEBELL],
  },
  sumoDeadlift: {
    poses: [WIDE_STANCE, { ...WIDE_STANCE, hip: [-40, 88, 0], pitch: 52, nod: -20, arms: JOINED_ARMS }],
    props: [KETTLEBELL],
    camera: FRONT_CAMERA,
  },
  kettlebellSwing: {
    poses: [
      { ...HINGED, hip: [-42, 120, 0], pitch: 62, arms: aimLimb(-34, -40, { spread: [-8, -10] }) },
      { ...STANDING, pitch: -2, arms: aimLimb(82, 86, { spread: [-8, -10] }) },
    ],
    props: [KETTLEBELL],
  },
  gluteBridge: { poses: [SUPINE, BRIDGE], hasMat: true },
  singleLegBridge: {
    poses: [
      { ...SUPINE, legs: [aimLimb(140, 140, { foot: 185 }), LEFT_BRIDGE_FOOT] },
      { ...BRIDGE, legs: [aimLimb(118, 118, { foot: 165 }), LEFT_BRIDGE_FOOT] },
    ],
    hasMat: true,
  },
  weightedBridge: {
    poses: [
      { ...SUPINE, arms: plantHand(-4, { y: 44, z: 14 }) },
      { ...BRIDGE, arms: plantHand(-20, { y: 72, z: 14 }) },
    ],
    props: [SHARED_DUMBBELL],
    hasMat: true,
  },
  hipThrust: {
    poses: [
      {
        ...hangFromShoulders([-72, 70], -52),
        nod: 14,
        arms: plantHand(-6, { y: 54, z: 14 }),
        legs: plantFoot(58),
      },
      {
        ...hangFromShoulders([-76, 68], -91),
        nod: 34,
        arms: plantHand(-10, { y: 96, z: 14 }),
        legs: plantFoot(58),
      },
    ],
    props: [SHARED_DUMBBELL, createBench(-140, -80, 54)],
  },
  donkeyKick: {
    poses: [QUADRUPED, { ...QUADRUPED, legs: [aimLimb(-88, -176, { foot: -100 }), KNEELING_LEGS] }],
    hasMat: true,
  },
  fireHydrant: {
    poses: [
      QUADRUPED,
      { ...QUADRUPED, legs: [aimLimb(0, -62, { spread: [84, -8], foot: -70 }), KNEELING_LEGS] },
    ],
    camera: { yaw: 52, elevation: 12 },
    hasMat: true,
  },
  bandWalk: {
    poses: [
      HALF_SQUAT,
      {
        ...HALF_SQUAT,
        hip: [-24, 110, 20],
        legs: [plantFoot(0, { z: 66, flare: 0.35 }), plantFoot(0, { z: -26, flare: 0.35 })],
      },
    ],
    props: [{ kind: 'band', from: ['right', 'knee'], to: ['left', 'knee'] }],
    camera: FRONT_CAMERA,
    stepHeight: 8,
  },
  standingLegLift: {
    poses: [
      { ...STANDING, arms: HANDS_ON_HIPS, legs: [aimLimb(0, 0, { spread: [9, 9], foot: 80 }), LEFT_FOOT] },
      {
        ...STANDING,
        hip: [2, 138, -5],
        arms: HANDS_ON_HIPS,
        legs: [aimLimb(0, 0, { spread: [38, 38], foot: 80 }), LEFT_FOOT],
      },
    ],
    camera: FRONT_CAMERA,
  },
  standingKickback: {
    poses: [
      { ...STANDING, pitch: 6, arms: HANDS_ON_HIPS, legs: [aimLimb(-4, -14, { foot: 62 }), LEFT_FOOT] },
      { ...STANDING, pitch: 14, arms: HANDS_ON_HIPS, legs: [aimLimb(-38, -40), LEFT_FOOT] },
    ],
  },
  calfRaise: {
    poses: [
      { ...STANDING, arms: HANDS_ON_HIPS },
      { ...TIPTOE, arms: HANDS_ON_HIPS },
    ],
  },
  weightedCalfRaise: { poses: [STANDING, TIPTOE], props: [DUMBBELLS] },
};
