import type { Demonstration, LimbPair, Pose, Prop } from '../types';
import {
  aimLimb,
  ANGLED_CAMERA,
  BAND_BETWEEN_HANDS,
  BAND_UNDER_FEET,
  createBench,
  DUMBBELLS,
  FRONT_CAMERA,
  HANGING_ARMS,
  HIGH_PLANK,
  HINGED,
  leanFrom,
  LONG_SITTING,
  PLANK_ANKLE,
  plantFoot,
  plantHand,
  SHARED_DUMBBELL,
  STANDING,
  SUPINE,
} from './stances';

/** Builds the poses of a movement in which only the arms change. */
function moveArms(stance: Pose, from: LimbPair, to: LimbPair): [Pose, Pose] {
  return [
    { ...stance, arms: from },
    { ...stance, arms: to },
  ];
}

function createWallPushUp(pitch: number): Pose {
  return {
    ...leanFrom([0, 9], 129, pitch),
    arms: plantHand(122, { y: 188, z: 24, flare: 0.3 }),
    legs: plantFoot(0),
  };
}

function createInclinePushUp(pitch: number): Pose {
  return {
    ...leanFrom([-118, 22], 129, pitch),
    arms: plantHand(52, { y: 61, z: 24, flare: 0.4 }),
    legs: { at: [-108, 4, 13], foot: 30 },
  };
}

function createKneelingPushUp(pitch: number): Pose {
  return {
    ...leanFrom([-64, 11], 64, pitch),
    arms: HIGH_PLANK.arms,
    legs: aimLimb(-pitch, -90, { foot: -80 }),
  };
}

const ELBOWS_BENT = aimLimb(20, 180, { spread: [64, 0] });
const ARMS_OVERHEAD = aimLimb(180, 180, { spread: [16, 2] });
const ARMS_VERTICAL = aimLimb(178, 180, { spread: [2, 0] });
const CURLED_ARMS = aimLimb(8, 140);
const ON_BENCH: Pose = { ...SUPINE, hip: [0, 69, 0], legs: plantFoot(66, { z: 24 }) };
const SEATED: Pose = { ...STANDING, hip: [0, 74, 0], legs: plantFoot(62, { z: 26, flare: 0.2 }) };
const DIP: Pose = {
  hip: [-6, 76, 0],
  pitch: -8,
  nod: 8,
  arms: plantHand(-36, { y: 61 }),
  legs: plantFoot(78),
};
const ROW_STANCE: Pose = {
  ...HINGED,
  hip: [-40, 124, 0],
  pitch: 76,
  legs: [plantFoot(-70), plantFoot(-8, { z: -14 })],
};
const SUPPORTING_HAND = plantHand(58, { y: 61, z: -22 });
const BAR: Prop = { kind: 'bar', x: 12, height: 322 };
const HANG: Pose = {
  hip: [8, 166, 0],
  arms: plantHand(12, { y: 322, z: 38, flare: 1.4 }),
  legs: aimLimb(6, -4),
};
const PULLED_UP: Pose = { ...HANG, hip: [2, 240, 0], pitch: -8, legs: aimLimb(14, 2) };

export const UPPER_BODY: Record<string, Demonstration> = {
  wallPushUp: { poses: [createWallPushUp(10), createWallPushUp(21)], props: [{ kind: 'wall', x: 126 }] },
  inclinePushUp: { poses: [createInclinePushUp(67), createInclinePushUp(51)], props: [createBench(44, 108)] },
  kneelingPushUp: { poses: [createKneelingPushUp(77), createKneelingPushUp(53)], hasMat: true },
  pushUp: { poses: [HIGH_PLANK, { ...HIGH_PLANK, ...leanFrom(PLANK_ANKLE, 129, 84) }], hasMat: true },
  floorPress: {
    poses: moveArms(SUPINE, aimLimb(74, 180, { spread: [45, 0] }), ARMS_VERTICAL),
    props: [DUMBBELLS],
    hasMat: true,
  },
  benchPress: {
    poses: moveArms(ON_BENCH, aimLimb(56, 180, { spread: [45, 0] }), ARMS_VERTICAL),
    props: [DUMBBELLS, createBench(-128, 14, 52)],
  },
  shoulderPress: {
    poses: moveArms(STANDING, ELBOWS_BENT, ARMS_OVERHEAD),
    props: [DUMBBELLS],
    camera: FRONT_CAMERA,
  },
  seatedShoulderPress: {
    poses: moveArms(SEATED, ELBOWS_BENT, ARMS_OVERHEAD),
    props: [DUMBBELLS, createBench(-56, 16)],
    camera: ANGLED_CAMERA,
  },
  lateralRaise: {
    poses: moveArms(STANDING, aimLimb(4, 12, { spread: [14, 12] }), aimLimb(20, 50, { spread: [84, 78] })),
    props: [DUMBBELLS],
    camera: FRONT_CAMERA,
  },
  frontRaise: { poses: moveArms(STANDING, aimLimb(8, 12), aimLimb(86, 90)), props: [DUMBBELLS] },
  tricepsExtension: {
    poses: moveArms(
      STANDING,
      aimLimb(174, 180, { spread: [0, -18] }),
      aimLimb(172, 285, { spread: [0, -18] }),
    ),
    props: [SHARED_DUMBBELL],
  },
  tricepsKickback: { poses: moveArms(HINGED, aimLimb(-80, 0), aimLimb(-80, -82)), props: [DUMBBELLS] },
  benchDip: { poses: [DIP, { ...DIP, hip: [-2, 46, 0], pitch: -4 }], props: [createBench(-100, -32)] },
  oneArmRow: {
    poses: moveArms(ROW_STANCE, [aimLimb(0), SUPPORTING_HAND], [aimLimb(-100, -6), SUPPORTING_HAND]),
    props: [{ kind: 'rightDumbbell' }, { kind: 'bench', fromX: 44, toX: 116, height: 56, z: -22 }],
  },
  bentOverRow: { poses: moveArms(HINGED, aimLimb(0), aimLimb(-92, -4)), props: [DUMBBELLS] },
  seatedBandRow: {
    poses: moveArms(LONG_SITTING, aimLimb(62, 70), aimLimb(-38, 82)),
    props: BAND_UNDER_FEET,
    hasMat: true,
  },
  bandPullApart: {
    poses: moveArms(STANDING, aimLimb(80, 82, { spread: [10, 10] }), aimLimb(60, 70, { spread: [76, 76] })),
    props: [BAND_BETWEEN_HANDS],
    camera: { yaw: 76, elevation: 14 },
  },
  reverseFly: {
    poses: moveArms(
      { ...HINGED, pitch: 60 },
      aimLimb(2, 6, { spread: [8, 0] }),
      aimLimb(0, 10, { spread: [84, 68] }),
    ),
    props: [DUMBBELLS],
    camera: ANGLED_CAMERA,
  },
  hammerCurl: { poses: moveArms(STANDING, HANGING_ARMS, CURLED_ARMS), props: [DUMBBELLS] },
  bandCurl: { poses: moveArms(STANDING, aimLimb(2, 14), CURLED_ARMS), props: BAND_UNDER_FEET },
  pullover: {
    poses: moveArms(
      SUPINE,
      aimLimb(176, 182, { spread: [-6, -12] }),
      aimLimb(236, 252, { spread: [-6, -12] }),
    ),
    props: [SHARED_DUMBBELL],
    hasMat: true,
  },
  bandPulldown: {
    poses: moveArms(
      STANDING,
      aimLimb(172, 172, { spread: [22, 16] }),
      aimLimb(10, 150, { spread: [48, 34] }),
    ),
    props: [BAND_BETWEEN_HANDS],
    camera: FRONT_CAMERA,
  },
  assistedPullUp: {
    poses: [HANG, PULLED_UP],
    props: [BAR, { kind: 'band', from: [12, 322, 0], to: ['right', 'toe'] }],
    camera: FRONT_CAMERA,
  },
  pullUp: { poses: [HANG, PULLED_UP], props: [BAR], camera: FRONT_CAMERA },
  wallAngel: {
    poses: moveArms(STANDING, aimLimb(180, 180, { spread: [30, 18] }), aimLimb(0, 180, { spread: [58, 14] })),
    camera: FRONT_CAMERA,
  },
};
