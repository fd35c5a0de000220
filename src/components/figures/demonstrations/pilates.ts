import type { Demonstration, Pose } from '../types';
import {
  aimLimb,
  ANGLED_CAMERA,
  BRIDGE,
  FLOOR_FRONT_CAMERA,
  FRONT_CAMERA,
  HANDS_ON_HIPS,
  leanFrom,
  LONG_SITTING,
  plantFoot,
  plantHand,
  PRONE,
  QUADRUPED,
  STANDING,
  SUPINE,
  TABLETOP_LEGS,
} from './stances';

function pointLeg(angle: number, spread = 1) {
  return aimLimb(angle, angle, { foot: angle + 18, spread: [spread, spread] });
}

/** Kneels with the knees at x = 17 and the thighs at `thighAngle`. */
function createChildsPose(thighAngle: number, pitch: number, curl: number): Pose {
  const { hip } = leanFrom([17, 11], 64, -thighAngle);
  return {
    hip,
    pitch,
    curl,
    nod: curl / -4,
    arms: plantHand(112, { flare: 2 }),
    legs: { at: [-68, 5, 13], foot: -78 },
  };
}

const CURLED_UP: Pose = { ...SUPINE, pitch: -72, curl: 42, nod: 14 };
const TUCKED_LEG = aimLimb(200, 82, { foot: 100 });
const HANDS_AT_SHIN = aimLimb(128, 140);
const RESTING_LEG = pointLeg(86);
const SIDE_LYING: Pose = {
  hip: [0, 25, 0],
  roll: 88,
  bend: -18,
  arms: [aimLimb(180, 180, { spread: [16, 2] }), plantHand(40, { z: 42 })],
  legs: aimLimb(0),
};
const BOTTOM_LEG = aimLimb(14, -10, { spread: [4, 2] });
const CLAM_FEET = [
  { at: [8, 7, -98], foot: 60 },
  { at: [8, 21, -98], foot: 60 },
] as const;
const CROSS_LEGGED: Pose = {
  hip: [0, 19, 0],
  arms: [plantHand(-6, { y: 6, z: 54, flare: 2 }), aimLimb(0, 0, { spread: [70, 80] })],
  legs: [aimLimb(86, 84, { spread: [52, -78], foot: 90 }), aimLimb(86, 84, { spread: [52, -66], foot: 90 })],
};
const ARMS_WIDE = aimLimb(0, 0, { spread: [86, 88] });
const HALF_KNEELING_LEGS = [{ at: [-98, 5, 12], foot: -80 }, plantFoot(70, { z: -14 })] as const;
const RING_BRIDGE_LEGS = plantFoot(62, { z: 24, flare: 0.18 });

export const PILATES: Record<string, Demonstration> = {
  chestLift: {
    poses: [
      { ...SUPINE, arms: plantHand(-108, { y: 10, z: 9, flare: 1.4 }) },
      { ...CURLED_UP, arms: plantHand(-94, { y: 54, z: 9, flare: 1.4 }) },
    ],
    hasMat: true,
  },
  toeTaps: {
    poses: [
      { ...SUPINE, legs: TABLETOP_LEGS },
      { ...SUPINE, legs: [aimLimb(132, 40, { foot: 62 }), TABLETOP_LEGS] },
    ],
    hasMat: true,
  },
  hundred: {
    poses: [
      { ...CURLED_UP, arms: aimLimb(78), legs: pointLeg(135) },
      { ...CURLED_UP, arms: aimLimb(96), legs: pointLeg(135) },
    ],
    hasMat: true,
  },
  halfRollBack: {
    poses: [
      { ...LONG_SITTING, legs: plantFoot(92) },
      { ...LONG_SITTING, pitch: -30, curl: 56, arms: aimLimb(94), legs: plantFoot(92) },
    ],
    hasMat: true,
  },
  rollUp: {
    poses: [
      { ...LONG_SITTING, pitch: -90, arms: aimLimb(190) },
      { ...LONG_SITTING, pitch: -44, curl: 62, nod: 16, arms: aimLimb(100) },
      { ...LONG_SITTING, pitch: 24, curl: 66, nod: 8, arms: aimLimb(84) },
    ],
    hasMat: true,
  },
  singleLegStretch: {
    poses: [
      { ...CURLED_UP, arms: HANDS_AT_SHIN, legs: [pointLeg(116), TUCKED_LEG] },
      { ...CURLED_UP, arms: HANDS_AT_SHIN, legs: [TUCKED_LEG, pointLeg(116)] },
    ],
    hasMat: true,
  },
  doubleLegStretch: {
    poses: [
      { ...CURLED_UP, arms: HANDS_AT_SHIN, legs: TUCKED_LEG },
      { ...CURLED_UP, arms: aimLimb(232), legs: pointLeg(128) },
    ],
    hasMat: true,
  },
  scissors: {
    poses: [
      { ...CURLED_UP, arms: aimLimb(140), legs: [pointLeg(104), pointLeg(182)] },
      { ...CURLED_UP, arms: aimLimb(140), legs: [pointLeg(182), pointLeg(104)] },
    ],
    hasMat: true,
  },
  teaser: {
    poses: [
      { ...SUPINE, arms: aimLimb(200), legs: pointLeg(130) },
      { ...SUPINE, pitch: -60, curl: 50, nod: 12, arms: aimLimb(122), legs: pointLeg(130) },
      { ...SUPINE, pitch: -34, curl: 12, nod: 14, arms: aimLimb(116), legs: pointLeg(134) },
    ],
    hasMat: true,
  },
  legCircles: {
    poses: [
      { ...SUPINE, legs: [pointLeg(176, -16), RESTING_LEG] },
      { ...SUPINE, legs: [pointLeg(146, 2), RESTING_LEG] },
      { ...SUPINE, legs: [pointLeg(174, 20), RESTING_LEG] },
    ],
    camera: { yaw: 30, elevation: 14 },
    isCircular: true,
    hasMat: true,
  },
  clamshell: {
    poses: [
      { ...SIDE_LYING, legs: CLAM_FEET },
      { ...SIDE_LYING, legs: [CLAM_FEET[0], { ...CLAM_FEET[1], flare: 2 }] },
    ],
    camera: FLOOR_FRONT_CAMERA,
    hasMat: true,
  },
  sideLegLift: {
    poses: [
      { ...SIDE_LYING, legs: [BOTTOM_LEG, pointLeg(0, -2)] },
      { ...SIDE_LYING, legs: [BOTTOM_LEG, pointLeg(0, 36)] },
    ],
    camera: FLOOR_FRONT_CAMERA,
    hasMat: true,
  },
  sideKick: {
    poses: [
      { ...SIDE_LYING, legs: [BOTTOM_LEG, pointLeg(58, 10)] },
      { ...SIDE_LYING, legs: [BOTTOM_LEG, pointLeg(-26, 10)] },
    ],
    camera: { yaw: 84, elevation: 32 },
    hasMat: true,
  },
  ringBridge: {
    poses: [
      { ...SUPINE, legs: RING_BRIDGE_LEGS },
      { ...BRIDGE, legs: RING_BRIDGE_LEGS },
    ],
    props: [{ kind: 'kneeRing' }],
    camera: { yaw: 40, elevation: 16 },
    hasMat: true,
  },
  ringSqueeze: {
    poses: [
      { ...STANDING, arms: plantHand(52, { y: 184, z: 28, flare: 2 }) },
      { ...STANDING, arms: plantHand(52, { y: 184, z: 21, flare: 2 }) },
    ],
    props: [{ kind: 'handRing' }],
    camera: FRONT_CAMERA,
  },
  swan: {
    poses: [
      { ...PRONE, nod: -6, arms: plantHand(62, { z: 32 }) },
      { ...PRONE, pitch: 46, curl: -50, arms: plantHand(62, { z: 32 }) },
    ],
    hasMat: true,
  },
  proneRaise: {
    poses: [PRONE, { ...PRONE, pitch: 74, curl: -24, nod: 10, arms: aimLimb(-92) }],
    hasMat: true,
  },
  swimming: {
    poses: [
      {
        ...PRONE,
        pitch: 78,
        curl: -18,
        arms: [aimLimb(88), aimLimb(112)],
        legs: [pointLeg(-106), pointLeg(-90)],
      },
      {
        ...PRONE,
        pitch: 78,
        curl: -18,
        arms: [aimLimb(112), aimLimb(88)],
        legs: [pointLeg(-90), pointLeg(-106)],
      },
    ],
    hasMat: true,
  },
  spineTwist: {
    poses: [
      { ...LONG_SITTING, twist: -20, arms: ARMS_WIDE },
      { ...LONG_SITTING, twist: 48, arms: ARMS_WIDE },
    ],
    camera: ANGLED_CAMERA,
    hasMat: true,
  },
  spineStretch: {
    poses: [LONG_SITTING, { ...LONG_SITTING, pitch: 30, curl: 72, nod: 14, arms: aimLimb(80) }],
    hasMat: true,
  },
  mermaid: {
    poses: [
      CROSS_LEGGED,
      {
        ...CROSS_LEGGED,
        bend: 38,
        arms: [plantHand(-6, { y: 6, z: 54, flare: 2 }), aimLimb(180, 180, { spread: [-16, -56] })],
      },
    ],
    camera: { yaw: 84, elevation: 12 },
    hasMat: true,
  },
  catCow: {
    poses: [
      { ...QUADRUPED, pitch: 72, curl: -40, nod: -10 },
      { ...QUADRUPED, pitch: 75, curl: 60, nod: 24 },
    ],
    hasMat: true,
  },
  childsPose: {
    poses: [createChildsPose(0, 78, 0), createChildsPose(32, 92, 8), createChildsPose(62, 98, 34)],
    hasMat: true,
    isHeld: true,
  },
  hipFlexorStretch: {
    poses: [
      { ...leanFrom([-14, 10], 64, 4), pitch: 0, arms: HANDS_ON_HIPS, legs: HALF_KNEELING_LEGS },
      { ...leanFrom([-14, 10], 64, 26), pitch: -2, arms: HANDS_ON_HIPS, legs: HALF_KNEELING_LEGS },
    ],
    hasMat: true,
    isHeld: true,
  },
};

const SEATED_POSE: Pose = { ...CROSS_LEGGED, arms: plantHand(30, { y: 32, z: 44, flare: 0.6 }) };

/** For the breathwork covers. It is not an exercise of the catalog. */
export const SEATED_BREATHING: Demonstration = {
  poses: [SEATED_POSE, SEATED_POSE],
  camera: { yaw: 90, elevation: 12 },
};
